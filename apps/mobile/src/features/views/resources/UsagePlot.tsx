import type { ReactNode } from 'react';
import { Line, Rect } from 'react-native-svg';
import { useTheme } from '../../../theme/use-theme';
import type { Box } from '../canvas/camera';
import { type UsageBar, usageBlocks, type UsageLane } from './usage-layout';

export const CAPACITY_DASHES = [4, 4];

const THINNEST = 2;

type Props = { lane: UsageLane; bars: UsageBar[]; area: Box };

/** One resource's bars, in their tracks' colours, against the line of its capacity. */
export function UsagePlot({ lane, bars, area }: Props): ReactNode {
  const { colors, trackColor } = useTheme();
  const { capacity } = lane.usage.resource;
  const capacityY = lane.floorY - capacity * lane.unitHeight;
  const overbooked = bars.filter((bar) => bar.segment.amount > capacity);
  return (
    <>
      {usageBlocks(lane, bars).map(({ x, y, width, height, color }) => (
        <Rect
          key={`${x} ${y}`}
          x={x}
          y={y + 1}
          width={Math.max(THINNEST, width - 1)}
          height={Math.max(THINNEST, height - 1)}
          rx={Math.min(4, width / 4)}
          fill={trackColor(color)}
        />
      ))}
      {overbooked.map(({ x, y, width }) => (
        <Rect key={x} x={x} y={y} width={width} height={capacityY - y} fill={colors.danger} />
      ))}
      <Line
        x1={area.x}
        x2={area.x + area.width}
        y1={capacityY - 1}
        y2={capacityY - 1}
        stroke={colors.muted}
        strokeOpacity={0.7}
        strokeDasharray={CAPACITY_DASHES}
      />
    </>
  );
}
