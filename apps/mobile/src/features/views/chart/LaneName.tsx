import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { TrackDot } from '../../../components/TrackDot';
import { nameOf } from '../../../i18n/names';
import { useTheme } from '../../../theme/use-theme';
import { clamp } from '../canvas/camera';
import { CanvasText, useTextScale } from '../canvas/CanvasText';
import type { Viewport } from '../canvas/use-viewport';
import { type Lane, LANE_NAME_HEIGHT } from './lane';

const FULL_WIDTH = { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' } as const;

/** Pinned to the frame's left edge, and to its top for as long as any of the lane is in view. */
export function LaneName({ lane, camera }: { lane: Lane; camera: Viewport['camera'] }): ReactNode {
  const { panel } = useTheme().colors;
  const height = LANE_NAME_HEIGHT * useTextScale();
  const { y, height: laneHeight } = lane;

  const pinned = useAnimatedStyle(() => {
    const top = y - camera.get().y;
    return {
      transform: [{ translateY: clamp(top, 0, top + laneHeight - height) }],
      backgroundColor: top < 0 ? panel : 'transparent',
    };
  });

  return (
    <Animated.View style={[FULL_WIDTH, { top: -1, height }, pinned]}>
      <View className="flex-1 flex-row items-center border-t border-line px-sm">
        <View
          accessible
          role="heading"
          className="shrink flex-row items-center gap-1.5 rounded-full bg-panel px-xs py-px"
        >
          {lane.color !== undefined && <TrackDot color={lane.color} />}
          <CanvasText tone={lane.color === undefined ? 'ink' : 'muted'} className="shrink">
            {nameOf(lane)}
          </CanvasText>
          {lane.detail !== undefined && (
            <CanvasText tone="muted" className="shrink">
              {lane.detail}
            </CanvasText>
          )}
        </View>
      </View>
    </Animated.View>
  );
}
