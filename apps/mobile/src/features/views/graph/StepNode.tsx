import { cx } from 'class-variance-authority';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { TrackDot } from '../../../components/TrackDot';
import { t } from '../../../i18n';
import { nameOf } from '../../../i18n/names';
import { useTheme } from '../../../theme/use-theme';
import { CanvasButton } from '../canvas/CanvasButton';
import { CanvasText } from '../canvas/CanvasText';
import { markOf } from '../slot-mark';
import { formatSlotLength } from '../slot-words';
import { isCurrent, isOver, type Slot } from '../timetable';
import { EMPHASIS_LOOKS } from './emphasis-look';
import type { GraphNode } from './graph-layout';
import type { Emphasis } from './trace';

type Props = {
  node: GraphNode;
  slot: Slot;
  description: string;
  emphasis: Emphasis;
  /** False when the node is too small to read. */
  hasText: boolean;
  onPress: (stepId: string) => void;
};

export const StepNode = memo(function StepNode(props: Props): ReactNode {
  const { node, slot, description, emphasis, hasText, onPress } = props;
  const { colors, trackColor } = useTheme();
  const color = trackColor(slot.track.color);
  const fill = hasText ? `${color}${isCurrent(slot) ? '33' : '1a'}` : color;
  const look = EMPHASIS_LOOKS[emphasis];
  return (
    <CanvasButton
      box={node}
      label={description}
      selected={emphasis === 'selected'}
      onPress={() => onPress(slot.stepId)}
      className={cx('justify-center gap-0.5 rounded-field', emphasis === 'dimmed' && 'opacity-40')}
      style={{
        paddingHorizontal: 10 - look.width,
        borderWidth: look.width,
        borderColor: look.tone === 'muted' ? `${color}80` : colors[look.tone],
        backgroundColor: isOver(slot) ? colors.panel : fill,
      }}
    >
      {hasText && <NodeText slot={slot} />}
    </CanvasButton>
  );
});

/** Large text enlarges the whole graph, nodes and all, so it must not enlarge this again. */
function NodeText({ slot }: { slot: Slot }): ReactNode {
  const mark = markOf(slot);
  const current = isCurrent(slot) ? slot.phase : undefined;
  return (
    <>
      <CanvasText allowFontScaling={false} numberOfLines={3} tone={isOver(slot) ? 'muted' : 'ink'}>
        {nameOf(slot.step)}
      </CanvasText>
      <View className="flex-row items-center gap-1.5">
        <TrackDot color={slot.track.color} />
        <CanvasText
          allowFontScaling={false}
          tone={current ? mark?.tone : 'muted'}
          className="flex-1"
        >
          {current ? t(`views.phase.${current}`) : formatSlotLength(slot)}
        </CanvasText>
        {mark && <Icon {...mark} size={14} />}
      </View>
    </>
  );
}
