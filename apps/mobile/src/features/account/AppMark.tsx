import { palettes } from '@meanwhile/design-tokens';
import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';

const { panel, primary, done, attention, muted } = palettes.dark;

/** The app's icon, which is dark in both themes. */
export function AppMark({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={240} fill={panel} />
      <Rect x={192} y={288} width={540} height={120} rx={60} fill={primary} />
      <Rect x={452} y={452} width={280} height={120} rx={60} fill={done} />
      <Rect x={322} y={616} width={410} height={120} rx={60} fill={attention} />
      <Rect x={784} y={228} width={48} height={568} rx={24} fill={muted} />
    </Svg>
  );
}
