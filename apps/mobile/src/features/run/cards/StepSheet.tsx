import { formatLength, hasEnded, type StepAction, stepButtons } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatMoment } from '../../../i18n/time';
import { useMinute } from '../../../runtime/clock';
import { statusOf } from '../../../runtime/runs';
import { Badge } from '../Badge';
import type { RunControls } from '../use-run-controls';
import type { StepProps } from './card-props';
import { FactsLine } from './FactsLine';
import { stateBadge } from './state-badge';
import { StepButtons } from './StepButtons';
import { StepProgress, StepTimer } from './StepClocks';
import { WaitLine } from './WaitLine';

type Props = StepProps & { controls: RunControls; onClose: () => void };

/** Any step's card, with the whole of its notes. */
export function StepSheet({ controls, onClose, ...props }: Props): ReactNode {
  const { run, stepStatus } = props;
  const { step } = stepStatus;

  function tap(kind: StepAction['kind']): void {
    controls.tapStep(kind, step);
    if (kind !== 'extend') onClose();
  }

  const buttons = !hasEnded(statusOf(run)) && stepButtons(stepStatus).length > 0 && (
    <StepButtons stepStatus={stepStatus} calmVariant="primary" onTap={tap} />
  );
  return (
    <Sheet title={t('run.step.title')} onClose={onClose} footer={buttons}>
      <View className="gap-sm">
        <Badge {...stateBadge(statusOf(run), stepStatus)} />
        <Text variant="heading">{step.name}</Text>
        <FactsLine schedule={run.schedule} step={step} />
        <Timing {...props} />
      </View>
      {step.notes ? <Text>{step.notes}</Text> : null}
    </Sheet>
  );
}

function Timing(props: StepProps): ReactNode {
  const now = useMinute();
  const { state, mayStart, elapsedSec, endAt } = props.stepStatus;
  if (state === 'done') {
    const time = formatMoment(endAt, now);
    return <Text>{t('run.step.took', { length: formatLength(elapsedSec), time })}</Text>;
  }
  if (state === 'skipped' || mayStart || hasEnded(statusOf(props.run))) return null;
  if (state !== 'running') return <WaitLine {...props} />;
  return (
    <>
      <StepTimer {...props} variant="countdown" />
      <StepProgress {...props} />
    </>
  );
}
