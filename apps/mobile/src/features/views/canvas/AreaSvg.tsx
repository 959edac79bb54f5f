import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import type { Box } from './camera';

/** An SVG of the drawn area alone. Android makes a bitmap of each SVG, and crashes on a huge one. */
export function AreaSvg({ area, children }: { area: Box; children: ReactNode }): ReactNode {
  const { x, y, width, height } = area;
  return (
    <View aria-hidden className="pointer-events-none absolute" style={{ left: x, top: y }}>
      <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}
