import { Fragment, type ReactNode } from 'react';
import { Line, Rect } from 'react-native-svg';
import { useTheme } from '../../../theme/use-theme';
import type { Box } from '../canvas/camera';
import type { UsageBar, UsageLane } from './usage-layout';

export const CAPACITY_DASHES = [4, 4];

const THINNEST = 2;

type Props = { lane: UsageLane; bars: UsageBar[]; area: Box };

/** One resource's bars, in their tracks' colours, against the line of its capacity. */
export function UsagePlot({ lane, bars, area }: Props): ReactNode {
  const { colors, trackColor } = useTheme();
  const { capacity } = lane.usage.resource;
  const capacityY = lane.floorY - capacity * lane.unitHeight;
  return (
    <>
      {bars.map(({ x, y, width, segment, layers }) => {
        const column = { x, width: Math.max(THINNEST, width - 1), rx: Math.min(4, width / 4) };
        return (
          <Fragment key={segment.startSec}>
            {layers.map((layer) => (
              <Rect
                key={layer.color}
                {...column}
                y={layer.y + 1}
                height={Math.max(THINNEST, layer.height - 1)}
                fill={trackColor(layer.color)}
              />
            ))}
            {segment.amount > capacity && (
              <Rect {...column} y={y} height={capacityY - y} fill={colors.danger} />
            )}
          </Fragment>
        );
      })}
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
