import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../../theme/use-theme';
import { CanvasButton } from '../canvas/CanvasButton';
import { CanvasText, useTextScale } from '../canvas/CanvasText';
import { inkOn } from '../canvas/ink-on';
import { LABEL_PADDING, labelWidths, LINE_HEIGHT } from '../canvas/text-fit';
import type { UsageBar, UsageLane } from './usage-layout';

type Props = {
  lane: UsageLane;
  bar: UsageBar;
  description: string;
  selected: boolean;
  onPress: () => void;
};

/** Lies over a drawn bar to take its tap, and names its step if it has just one and there is room. */
export function UsageBarButton({ lane, bar, description, selected, onPress }: Props): ReactNode {
  const { trackColor } = useTheme();
  const textScale = useTextScale();
  const only = bar.holders.length === 1 ? bar.holders[0] : undefined;
  const hasRoom = (name: string): boolean =>
    labelWidths(name).twoLines * textScale + 2 * LABEL_PADDING <= bar.width &&
    2 * LINE_HEIGHT * textScale <= bar.height;

  return (
    <CanvasButton
      box={{
        x: bar.x,
        y: lane.floorY - lane.plotHeight,
        width: bar.width,
        height: lane.plotHeight,
      }}
      label={description}
      selected={selected}
      onPress={onPress}
      className="justify-end"
    >
      {only && hasRoom(only.step.name) && (
        <View
          className="justify-center"
          style={{ height: bar.height, paddingHorizontal: LABEL_PADDING }}
        >
          <CanvasText numberOfLines={2} style={{ color: inkOn(trackColor(only.track.color)) }}>
            {only.step.name}
          </CanvasText>
        </View>
      )}
      {selected && <View className="absolute -bottom-1.5 h-[3px] w-full rounded-full bg-ink" />}
    </CanvasButton>
  );
}
