import { type RefObject, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import { shallow } from 'zustand/shallow';
import type { Size } from './camera';

export type Frame = {
  /** Until the frame has been measured, the most that it can be: the window's. */
  size: Size;
  isMeasured: boolean;
  /** For the view that is the frame. */
  viewProps: { ref: RefObject<View | null>; onLayout: () => void };
};

export function useFrame(): Frame {
  const ref = useRef<View>(null);
  const [measured, setMeasured] = useState<Size>();
  const measure = useCallback(() => {
    ref.current?.measure((_x, _y, width, height) => {
      const size = { width, height };
      // A screen that another one covers may be given no size at all.
      if (width > 0) setMeasured((known) => (shallow(known, size) ? known : size));
    });
  }, []);
  useLayoutEffect(measure, [measure]);

  const window = useWindowDimensions();
  const { width, height } = measured ?? window;
  return {
    size: useMemo(() => ({ width, height }), [width, height]),
    isMeasured: measured !== undefined,
    viewProps: { ref, onLayout: measure },
  };
}
