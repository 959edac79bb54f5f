import { waitReason } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { TrackDot } from '../../../components/TrackDot';
import { t } from '../../../i18n';
import { formatMoment } from '../../../i18n/time';
import { useMinute } from '../../../runtime/clock';
import { statusOf } from '../../../runtime/runs';
import { describeUse } from '../../editor/wording';
import { trackOf } from '../track-of';
import { describeRange, describeWait } from '../wording';
import type { StepProps } from './card-props';

/** The step's track, with whatever stands at the end of that line. */
export function TrackLine({
  run,
  stepStatus,
  children,
}: StepProps & { children?: ReactNode }): ReactNode {
  const track = trackOf(run, stepStatus.step);
  return (
    <View className="flex-row items-center gap-sm">
      <TrackDot color={track.color} />
      <Text variant="label" tone="muted" numberOfLines={1} className="flex-1">
        {track.name}
      </Text>
      {children}
    </View>
  );
}

/** The step's length, and what it uses. */
export function FactsLine({ run, stepStatus }: StepProps): ReactNode {
  const { step } = stepStatus;
  const resources = step.resources.map((use) => describeUse(use, run.schedule.resources));
  return (
    <Text variant="detail" tone="muted">
      {describeRange(step)}
      {resources.length > 0 && <Text variant="label">{` · ${resources.join(' · ')}`}</Text>}
    </Text>
  );
}

/** When a step under Up next should start, and why it hasn't yet. */
export function WaitLine({ run, stepStatus }: StepProps): ReactNode {
  const now = useMinute();
  const { step, startAt } = stepStatus;
  const time = formatMoment(startAt, now);
  return (
    <Text variant="label" tone="primary" tabular>
      {step.manualStart ? t('run.step.manual', { time }) : time}
      {` · ${describeWait(waitReason(statusOf(run), stepStatus), now)}`}
    </Text>
  );
}
