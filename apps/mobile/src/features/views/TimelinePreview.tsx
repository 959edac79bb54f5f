import { formatLength, type Schedule, type Track } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatList } from '../../i18n/list';
import { useTheme } from '../../theme/use-theme';
import { formatOffset } from './slot-words';
import { packByTime } from './timeline/pack-rows';
import { slotsByTrack } from './timeline/timeline-layout';
import type { Slot } from './timetable';
import { useTimetable } from './use-timetable';

/** The whole plan as a small, still picture that can sit in a scrolling page. */
export function TimelinePreview({ schedule }: { schedule: Schedule }): ReactNode {
  const timetable = useTimetable(schedule);
  if (!timetable || timetable.totalSec === 0) return null;
  const { totalSec } = timetable;
  return (
    <Card className="gap-sm p-md">
      {slotsByTrack(timetable).map(({ track, slots }) => (
        <PreviewLane key={track.id} track={track} slots={slots} totalSec={totalSec} />
      ))}
      <View aria-hidden className="flex-row justify-between border-t border-line pt-sm">
        <Text variant="caption" tone="muted">
          {formatOffset(0)}
        </Text>
        <Text variant="caption" tone="muted">
          {formatLength(totalSec)}
        </Text>
      </View>
    </Card>
  );
}

type LaneProps = { track: Track; slots: Slot[]; totalSec: number };

function PreviewLane({ track, slots, totalSec }: LaneProps): ReactNode {
  const backgroundColor = useTheme().trackColor(track.color);
  const steps = formatList(slots.map((slot) => slot.step.name));
  const shareOf = (lengthSec: number): DimensionValue => `${(100 * lengthSec) / totalSec}%`;
  return (
    <View
      accessible
      role="img"
      aria-label={t('views.timeline.lane', { track: track.name, steps })}
      className="gap-0.5"
    >
      <Text variant="caption" tone="muted">
        {track.name}
      </Text>
      {packByTime(slots).map((row) => (
        <View key={row[0]?.stepId} className="h-3.5 rounded bg-well">
          {row.map(({ stepId, startSec, endSec }) => (
            <View
              key={stepId}
              className="absolute h-full min-w-xs pr-px"
              style={{ left: shareOf(startSec), width: shareOf(endSec - startSec) }}
            >
              <View className="flex-1 rounded" style={{ backgroundColor }} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
