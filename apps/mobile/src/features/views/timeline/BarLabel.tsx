import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { nameOf } from '../../../i18n/wording';
import { useTheme } from '../../../theme/use-theme';
import { clamp } from '../canvas/camera';
import { CanvasText } from '../canvas/CanvasText';
import { inkOn } from '../canvas/ink-on';
import { LABEL_PADDING } from '../canvas/text-fit';
import type { Viewport } from '../canvas/use-viewport';
import { markOf } from '../slot-mark';
import { formatSlotLength } from '../slot-words';
import { isOver } from '../timetable';
import { isSolid } from './BarShape';
import type { Bar } from './timeline-layout';

type Props = Pick<Viewport, 'camera' | 'zoom'> & { bar: Bar };

/** It slides along a long bar to stay in view, and keeps its shape while a pinch stretches the bar. */
export function BarLabel({ bar, camera, zoom }: Props): ReactNode {
  const { colors, trackColor } = useTheme();
  const { x, slot, label, cell } = bar;
  const isInside = label.side === 'inside';
  const isBefore = label.side === 'before';

  const mostSlide = isInside ? bar.width - label.width : 0;
  const stayReadable = useAnimatedStyle(() => {
    const stretch = camera.get().zoom / zoom;
    const slide = clamp(camera.get().x / stretch - x, 0, mostSlide);
    return { transform: [{ translateX: slide }, { scaleX: 1 / stretch }] };
  });
  const place = {
    position: 'absolute',
    left: label.side === 'after' ? bar.width : 0,
    top: bar.y - cell.y,
    width: label.width,
    height: bar.height,
    paddingHorizontal: LABEL_PADDING,
    alignItems: isBefore ? 'flex-end' : 'flex-start',
    justifyContent: 'center',
    transformOrigin: isBefore ? 'right' : 'left',
  } as const;

  const onBar = isInside && isSolid(slot) ? inkOn(trackColor(slot.track.color)) : undefined;
  const textAlign = isBefore ? 'right' : 'left';
  const mark = markOf(slot);

  return (
    <Animated.View style={[place, stayReadable]}>
      <View
        className={cx(
          'max-w-full items-center gap-xs',
          isBefore ? 'flex-row-reverse' : 'flex-row',
          !isInside && 'bg-panel'
        )}
      >
        {mark && (
          <View>
            <mark.icon size={14} color={onBar ?? colors[mark.tone]} />
          </View>
        )}
        <View className="shrink">
          <CanvasText
            numberOfLines={label.nameLines}
            style={{ textAlign, color: onBar ?? (isOver(slot) ? colors.muted : colors.ink) }}
          >
            {nameOf(slot.step)}
          </CanvasText>
          {label.hasLength && (
            <CanvasText style={{ textAlign, color: onBar ?? colors.muted }}>
              {formatSlotLength(slot)}
            </CanvasText>
          )}
        </View>
      </View>
    </Animated.View>
  );
}
