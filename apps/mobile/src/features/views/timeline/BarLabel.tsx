import type { RunStatus } from '@meanwhile/core';
import { cx } from 'class-variance-authority';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { nameOf } from '../../../i18n/names';
import { useTheme } from '../../../theme/use-theme';
import { clamp } from '../canvas/camera';
import { CanvasText } from '../canvas/CanvasText';
import { inkOn } from '../canvas/ink-on';
import { LABEL_PADDING } from '../canvas/text-fit';
import type { Viewport } from '../canvas/use-viewport';
import { type Mark, markOf } from '../slot-mark';
import { formatSlotLength } from '../slot-words';
import { isOver } from '../timetable';
import { isSolid } from './BarShape';
import type { Bar } from './timeline-layout';

type Props = Pick<Viewport, 'camera' | 'zoom'> & { bar: Bar; live: RunStatus | undefined };

/** It slides along a long bar to stay in view, and keeps its shape while a pinch stretches the bar. */
export function BarLabel({ bar, live, camera, zoom }: Props): ReactNode {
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

  return (
    <Animated.View style={[place, stayReadable]}>
      <Words
        name={nameOf(slot.step)}
        nameLines={label.nameLines}
        length={label.hasLength ? formatSlotLength(slot) : undefined}
        mark={markOf(slot)}
        side={label.side}
        isPast={isOver(slot)}
        barColor={isInside && isSolid(slot, live) ? slot.track.color : undefined}
      />
    </Animated.View>
  );
}

type WordsProps = Pick<Bar['label'], 'nameLines' | 'side'> & {
  name: string;
  length?: string;
  mark?: Mark;
  isPast: boolean;
  /** Set where the words stand on a solid bar. */
  barColor?: string;
};

/** Every tap in a run moves most bars, but leaves their words as they were. */
const Words = memo(function Words(props: WordsProps): ReactNode {
  const { name, nameLines, length, mark, side, isPast, barColor } = props;
  const { colors, trackColor } = useTheme();
  const onBar = barColor && inkOn(trackColor(barColor));
  const textAlign = side === 'before' ? 'right' : 'left';

  return (
    <View
      className={cx(
        'max-w-full items-center gap-xs',
        side === 'before' ? 'flex-row-reverse' : 'flex-row',
        side !== 'inside' && 'bg-panel'
      )}
    >
      {mark && (
        <View>
          <mark.icon size={14} color={onBar ?? colors[mark.tone]} />
        </View>
      )}
      <View className="shrink">
        <CanvasText
          numberOfLines={nameLines}
          style={{ textAlign, color: onBar ?? (isPast ? colors.muted : colors.ink) }}
        >
          {name}
        </CanvasText>
        {length !== undefined && (
          <CanvasText style={{ textAlign, color: onBar ?? colors.muted }}>{length}</CanvasText>
        )}
      </View>
    </View>
  );
});
