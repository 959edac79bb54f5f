import type { RunStatus } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSecond } from '../../../runtime/clock';
import { useTheme } from '../../../theme/use-theme';
import { clamp } from '../canvas/camera';
import { cursorSec, isOver, isUnderWay, type Slot } from '../timetable';
import type { Bar } from './timeline-layout';

const MILESTONE_SIDE = 12;

/** The hairline of ground that tells two touching bars apart. */
const SEAM = 1;

/** While a run is live only the bars under way are solid, so that they stand out. */
export function isSolid(slot: Slot, live: RunStatus | undefined): boolean {
  return live ? isUnderWay(slot) : slot.phase === undefined || slot.phase === 'done';
}

export function BarShape({ bar, live }: { bar: Bar; live: RunStatus | undefined }): ReactNode {
  const { colors, trackColor } = useTheme();
  const { slot, cell } = bar;
  const color = trackColor(slot.track.color);
  const [tint, outline] = isOver(slot) ? [`${color}1a`, `${color}66`] : [`${color}33`, color];
  const needsTap = slot.phase === 'ready' || slot.phase === 'overdue';

  const width = bar.isMilestone ? MILESTONE_SIDE : bar.width - SEAM;
  const height = bar.isMilestone ? MILESTONE_SIDE : bar.height;
  const borderRadius = bar.isMilestone ? 2 : Math.min(7, width / 3);
  return (
    <View
      className="absolute bg-panel"
      style={{
        left: bar.x - cell.x + (bar.width - width) / 2,
        top: (cell.height - height) / 2,
        width,
        height,
        borderRadius,
        transform: [{ rotate: bar.isMilestone ? '45deg' : '0deg' }],
      }}
    >
      <View
        className="flex-1 overflow-hidden"
        style={{
          borderRadius,
          backgroundColor: isSolid(slot, live) ? color : tint,
          borderColor: needsTap ? colors.attention : outline,
          borderWidth: needsTap ? 2 : 1,
        }}
      >
        {live && isUnderWay(slot) && <Progress slot={slot} live={live} />}
      </View>
    </View>
  );
}

function Progress({ slot, live }: { slot: Slot; live: RunStatus }): ReactNode {
  const elapsedSec = cursorSec(live, useSecond()) - slot.startSec;
  const share = clamp(elapsedSec / Math.max(1, slot.endSec - slot.startSec), 0, 1);
  return <View className="h-full bg-ink opacity-40" style={{ width: `${100 * share}%` }} />;
}
