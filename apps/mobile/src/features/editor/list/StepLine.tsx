import { type Direction, moveStep, type Step } from '@meanwhile/core';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { nameOf } from '../../../i18n/names';
import { describeLengthOrRange } from '../../../i18n/wording';
import { useRuntime } from '../../../runtime/use-runtime';
import { useEditor } from '../state/use-editor';
import { MoveButtons } from './MoveButtons';
import { Rail, type RailProps } from './Rail';
import type { Place } from './rows';

type Props = RailProps & {
  step: Step;
  facts: string;
  error?: string;
  /** Its place in the track, while the user is reordering. */
  movableFrom?: Place;
};

export const StepLine = memo(function StepLine({
  step,
  facts,
  error,
  movableFrom,
  ...rail
}: Props): ReactNode {
  const editor = useEditor();
  const { overlays } = useRuntime();

  function move(direction: Direction): void {
    editor.edit((schedule) => {
      const moved = moveStep(schedule, step, direction);
      if (moved.ok) return moved.schedule;
      const names = { earlier: nameOf(moved.earlier), later: nameOf(moved.later) };
      overlays.showToast({ message: t('editor.reorder.refused', names) });
      return schedule;
    });
  }

  return (
    <View className="flex-row items-center border-x border-line bg-card">
      <Pressable
        role="button"
        onPress={() => editor.openSheet({ kind: 'step', stepId: step.id })}
        className="min-h-touch flex-1 flex-row gap-3 px-md active:bg-well"
      >
        <Rail {...rail} />
        <View className="flex-1 py-sm">
          <View className="flex-row items-baseline gap-3">
            <Text numberOfLines={3} className="flex-1">
              {nameOf(step)}
            </Text>
            {!movableFrom && (
              <Text variant="label" tabular>
                {describeLengthOrRange(step)}
              </Text>
            )}
          </View>
          {facts !== '' && (
            <Text variant="detail" tone="muted" numberOfLines={movableFrom ? 1 : 2}>
              {facts}
            </Text>
          )}
          {error !== undefined && (
            <Text variant="detail" tone="danger" numberOfLines={3}>
              {error}
            </Text>
          )}
        </View>
      </Pressable>
      {movableFrom && <MoveButtons name={nameOf(step)} place={movableFrom} onMove={move} />}
    </View>
  );
});
