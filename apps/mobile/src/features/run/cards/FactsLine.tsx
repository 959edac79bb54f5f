import { type Schedule, type Step, trackOf } from '@meanwhile/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { TrackDot } from '../../../components/TrackDot';
import { describeTrackAndUses, joinFacts } from '../../../i18n/wording';
import { describeRange } from '../wording';

type Props = { schedule: Schedule; step: Step };

/** The step's length and track, and what it uses. */
export const FactsLine = memo(function FactsLine({ schedule, step }: Props): ReactNode {
  return (
    <View className="flex-row gap-sm">
      <View className="pt-[5px]">
        <TrackDot color={trackOf(schedule, step).color} />
      </View>
      <Text variant="detail" tone="muted" className="flex-1">
        {joinFacts([describeRange(step), describeTrackAndUses(step, schedule)])}
      </Text>
    </View>
  );
});
