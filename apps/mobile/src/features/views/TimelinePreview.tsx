import { formatLength, type Schedule, type Track } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatList } from '../../i18n/list';
import { useTheme } from '../../theme/use-theme';
import { formatOffset } from './slot-words';
import { slotsByTrack, takeRow } from './timeline/timeline-layout';
import type { Slot } from './timetable';
import { useTimetable } from './use-timetable';

const ROW_HEIGHT = 16;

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
  const { trackColor } = useTheme();
  const rowEnds: number[] = [];
  const bars = slots.map(({ stepId, startSec, endSec }) => (
    <View
      key={stepId}
      className="absolute min-w-xs pb-0.5 pr-px"
      style={{
        left: `${(100 * startSec) / totalSec}%`,
        width: `${(100 * (endSec - startSec)) / totalSec}%`,
        top: takeRow(rowEnds, startSec, endSec) * ROW_HEIGHT,
        height: ROW_HEIGHT,
      }}
    >
      <View className="flex-1 rounded" style={{ backgroundColor: trackColor(track.color) }} />
    </View>
  ));
  const steps = formatList(slots.map((slot) => slot.step.name));

  return (
    <View
      accessible
      role="img"
      aria-label={t('views.timeline.lane', { track: track.name, steps })}
      className="gap-xs"
    >
      <Text variant="caption" tone="muted">
        {track.name}
      </Text>
      <View style={{ height: rowEnds.length * ROW_HEIGHT }}>{bars}</View>
    </View>
  );
}
