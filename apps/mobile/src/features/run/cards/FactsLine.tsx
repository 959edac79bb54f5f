import { type Schedule, type Step, trackOf } from '@meanwhile/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { TrackDot } from '../../../components/TrackDot';
import { describeUse, joinFacts } from '../../../i18n/wording';
import { describeRange } from '../wording';

type Props = { schedule: Schedule; step: Step };

/** The step's track and length, and what it uses. */
export const FactsLine = memo(function FactsLine({ schedule, step }: Props): ReactNode {
  const track = trackOf(schedule, step);
  const uses = joinFacts(step.resources.map((use) => describeUse(use, schedule.resources)));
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
});
