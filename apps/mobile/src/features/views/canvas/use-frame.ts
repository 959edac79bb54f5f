import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import type { Size } from './camera';

export type Frame = {
  /** Until the frame has been measured, the most that it can be: the window's. */
  size: Size;
  isMeasured: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
};

export function useFrame(): Frame {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<Size>();
  const { width, height } = measured ?? window;
  return {
    size: useMemo(() => ({ width, height }), [width, height]),
    isMeasured: measured !== undefined,
    onLayout({ nativeEvent: { layout } }) {
      // A screen that another one covers may be given no size at all.
      if (layout.width > 0) setMeasured(layout);
    },
  };
}
