import { waitReason } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatMoment } from '../../../i18n/time';
import { joinFacts } from '../../../i18n/wording';
import { useMinute } from '../../../runtime/clock';
import { statusOf } from '../../../runtime/runs';
import { describeWait } from '../wording';
import type { StepProps } from './card-props';

/** When a step under Up next should start, and why it hasn't yet. */
export function WaitLine({ run, stepStatus }: StepProps): ReactNode {
  const now = useMinute();
  const reason = waitReason(statusOf(run), stepStatus);
  const namesItsTime = reason.kind === 'lag' || reason.kind === 'resource';
  return (
    <Text variant="label" tabular numberOfLines={2}>
      {joinFacts([
        !namesItsTime && formatMoment(stepStatus.startAt, now),
        stepStatus.step.manualStart && t('run.step.manual'),
        describeWait(reason, now),
      ])}
    </Text>
  );
}
