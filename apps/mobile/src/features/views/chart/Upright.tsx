import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Viewport } from '../canvas/use-viewport';

const FULL_HEIGHT = { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' } as const;

type Props = { viewport: Viewport; x: number; children: ReactNode };

/** Stays at one time of a chart, from top to bottom, and isn't stretched by a pinch. */
export function Upright({ viewport: { camera, zoom }, x, children }: Props): ReactNode {
  const followCamera = useAnimatedStyle(() => ({
    transform: [{ translateX: (x * camera.get().zoom) / zoom - camera.get().x }],
  }));
  return <Animated.View style={[FULL_HEIGHT, followCamera]}>{children}</Animated.View>;
}
