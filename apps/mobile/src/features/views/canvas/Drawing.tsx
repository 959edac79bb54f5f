import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Viewport } from './use-viewport';

export const FROM_CORNER = { position: 'absolute', transformOrigin: 'left top' } as const;

/**
 * Carries its children, which are placed in points of the zoomed drawing, with the camera.
 * The inner view undoes the drawn zoom and the outer one applies the camera's. So a pinch stretches
 * what is there, and the stretch ends in the very commit that draws the new zoom, with no flicker.
 */
export function Drawing(props: { viewport: Viewport; children: ReactNode }): ReactNode {
  const { camera, stage, zoom } = props.viewport;
  const { drawing, zooms } = stage;
  const heightZoom = zooms === 'both' ? zoom : 1;

  const followCamera = useAnimatedStyle(() => {
    const live = camera.get();
    return {
      transform: [
        { translateX: -live.x },
        { translateY: -live.y },
        { scaleX: live.zoom },
        { scaleY: zooms === 'both' ? live.zoom : 1 },
      ],
    };
  });
  const undoZoom = {
    width: drawing.width * zoom,
    height: drawing.height * heightZoom,
    transform: [{ scaleX: 1 / zoom }, { scaleY: 1 / heightZoom }],
  };

  return (
    <Animated.View style={[FROM_CORNER, drawing, followCamera]}>
      <View style={[FROM_CORNER, undoZoom]}>{props.children}</View>
    </Animated.View>
  );
}
