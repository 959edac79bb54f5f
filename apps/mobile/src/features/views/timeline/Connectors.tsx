import type { ReactNode } from 'react';
import { Line, Path } from 'react-native-svg';
import { useTheme } from '../../../theme/use-theme';
import { AreaSvg } from '../canvas/AreaSvg';
import { type Box, overlaps } from '../canvas/camera';
import { arrowPath, arrowsIn, rangeOf } from './connector-routes';
import type { Bar } from './timeline-layout';

export const RANGE_STROKE = {
  strokeWidth: 2.5,
  strokeDasharray: [0.1, 4.5],
  strokeLinecap: 'round',
} as const;

type Props = { bars: Bar[]; area: Box; pointsPerSec: number };

/** The dependencies' arrows and the variable steps' ranges, under the bars. */
export function Connectors({ bars, area, pointsPerSec }: Props): ReactNode {
  const { colors, trackColor } = useTheme();
  const arrows = arrowsIn(area, bars);
  const tight = arrows.filter((arrow) => arrow.isTight).map(arrowPath);
  const slack = arrows.filter((arrow) => !arrow.isTight).map(arrowPath);
  const stroke = { fill: 'none', stroke: colors.muted, strokeLinejoin: 'round' } as const;

  return (
    <AreaSvg area={area}>
      <Path d={slack.join('')} {...stroke} strokeOpacity={0.25} />
      <Path d={tight.join('')} {...stroke} strokeOpacity={0.6} strokeWidth={1.25} />
      {bars.map((bar) => {
        const range = rangeOf(bar, pointsPerSec);
        if (!range || !overlaps(range, area)) return null;
        return (
          <Line
            key={bar.slot.stepId}
            x1={Math.max(range.x, area.x)}
            x2={Math.min(range.x + range.width, area.x + area.width)}
            y1={range.y}
            y2={range.y}
            stroke={trackColor(bar.slot.track.color)}
            {...RANGE_STROKE}
          />
        );
      })}
    </AreaSvg>
  );
}
