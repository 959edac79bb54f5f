import { waitReason } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { TrackDot } from '../../../components/TrackDot';
import { t } from '../../../i18n';
import { formatMoment } from '../../../i18n/time';
import { useMinute } from '../../../runtime/clock';
import { statusOf } from '../../../runtime/runs';
import { describeUse, joinFacts } from '../../editor/wording';
import { trackOf } from '../track-of';
import { describeRange, describeWait } from '../wording';
import type { StepProps } from './card-props';

/** The step's track and length, and what it uses. */
export function FactsLine({ run, stepStatus: { step } }: StepProps): ReactNode {
  const track = trackOf(run, step);
  const uses = joinFacts(step.resources.map((use) => describeUse(use, run.schedule.resources)));
  return (
    <View className="flex-row gap-sm">
      <View className="pt-[5px]">
        <TrackDot color={track.color} />
      </View>
      <Text variant="detail" tone="muted" className="flex-1">
        {joinFacts([track.name, describeRange(step)])}
        {uses !== '' && <Text variant="label">{` · ${uses}`}</Text>}
      </Text>
    </View>
  );
}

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
