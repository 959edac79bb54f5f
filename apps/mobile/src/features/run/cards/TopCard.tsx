import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { statusOf } from '../../../runtime/runs';
import type { Tone } from '../../../theme/use-theme';
import { Badge } from '../Badge';
import type { CardProps } from './card-props';
import { CardBody } from './CardBody';
import { FactsLine } from './FactsLine';
import { stateBadge } from './state-badge';
import { StepButtons } from './StepButtons';
import { StepProgress, StepTimer } from './StepClocks';

/** A longer name, such as a recipe's whole sentence, is set smaller to keep the buttons in view. */
const TITLE_CHARS = 40;

const FRAMES: Partial<Record<Tone, string>> = {
  primary: 'border-primary bg-primarySoft',
  attention: 'border-attention bg-attentionSoft',
  danger: 'border-danger bg-dangerSoft',
  muted: 'border-line bg-card',
};

/** Answers "what do I do now?". */
export function TopCard({ controls, onOpen, ...props }: CardProps): ReactNode {
  const { run, stepStatus } = props;
  const { step, state } = stepStatus;
  const badge = stateBadge(statusOf(run), stepStatus);
  return (
    <View testID="top-card" className={cx('gap-md rounded-card border p-md', FRAMES[badge.tone])}>
      <CardBody onOpen={onOpen}>
        <Badge {...badge} />
        <Text variant={step.name.length > TITLE_CHARS ? 'heading' : 'title'}>{step.name}</Text>
        <FactsLine schedule={run.schedule} step={step} />
        <StepTimer {...props} variant="countdown" />
        {state === 'running' && <StepProgress {...props} />}
      </CardBody>
      <StepButtons stepStatus={stepStatus} calmVariant="primary" onTap={controls.tapStep} />
      {step.notes ? (
        <CardBody onOpen={onOpen}>
          <Text numberOfLines={4}>{step.notes}</Text>
        </CardBody>
      ) : null}
    </View>
  );
}
