import type { ReactNode } from 'react';
import { Line, Path, Rect } from 'react-native-svg';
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
      {[...pathsByColor(lane, bars)].map(([color, path]) => (
        <Path key={color} d={path} fill={trackColor(color)} />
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

/** One shape for each colour, because a busy resource has hundreds of blocks. */
function pathsByColor(lane: UsageLane, bars: UsageBar[]): Map<string, string> {
  const paths = new Map<string, string>();
  for (const block of usageBlocks(lane, bars)) {
    paths.set(block.color, (paths.get(block.color) ?? '') + roundedBlock(block));
  }
  return paths;
}

function roundedBlock(block: Box): string {
  const width = Math.max(THINNEST, block.width - 1);
  const height = Math.max(THINNEST, block.height - 1);
  const radius = Math.min(4, width / 4, height / 2);
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const corner = (x: number, y: number): string =>
    `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
  return [
    `M${block.x + radius} ${block.y + 1}`,
    `h${across}${corner(1, 1)}v${down}${corner(-1, 1)}`,
    `h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`,
  ].join('');
}
