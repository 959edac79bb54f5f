import { LIMITS, problemsOf, type Review } from '@meanwhile/core';
import { spacing } from '@meanwhile/design-tokens';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { describeProblem } from '../../../i18n/problems';
import { useEditorState } from '../state/use-editor';
import { useStartLabels } from '../timing/use-start-labels';
import { ListFooter } from './ListFooter';
import { Overview } from './Overview';
import { QuickAdd } from './QuickAdd';
import { revealRow } from './reveal-row';
import { type ListRow, listRows } from './rows';
import { stepFacts } from './step-facts';
import { StepLine } from './StepLine';
import { TrackHeading } from './TrackHeading';

/** Rows further off screen are recycled, and a field pushed that far would lose the keyboard. */
const DRAW_DISTANCE = 500;

export function StepList({ review, canEdit }: { review: Review; canEdit: boolean }): ReactNode {
  const { schedule, problems } = review;
  const rows = useMemo(() => listRows(schedule), [schedule]);
  const startOf = useStartLabels(review);
  const isReordering = useEditorState((state) => state.isReordering);

  // Each new step pushes the field down, and the keyboard shortens the list from below.
  const list = useRef<FlashListRef<ListRow>>(null);
  const [typingKey, setTypingKey] = useState<string>();
  const [height, setHeight] = useState(0);
  const index = rows.findIndex((row) => row.key === typingKey);
  const revealField = useCallback(() => {
    if (list.current && index !== -1) revealRow(list.current, index, height);
  }, [index, height]);
  useEffect(revealField, [revealField]);

  function renderRow(row: ListRow): ReactNode {
    switch (row.kind) {
      case 'track':
        return <TrackHeading row={row} canEdit={canEdit} isReordering={isReordering} />;
      case 'step':
        return (
          <StepLine
            step={row.step}
            color={row.track.color}
            facts={stepFacts(row, schedule, startOf(row.step.id))}
            error={problemsOf(problems, row.step.id).map(describeProblem)[0]}
            joinsAbove={row.chainedTo !== undefined}
            joinsBelow={row.chainsOn}
            movableFrom={isReordering ? row : undefined}
          />
        );
      case 'end':
        return (
          <View className="mb-md min-h-5 rounded-b-card border-x border-b border-line bg-card">
            {canEdit && !isReordering && (
              <QuickAdd
                track={row.track}
                isFull={schedule.steps.length >= LIMITS.steps}
                onTyping={(isTyping) => setTypingKey(isTyping ? row.key : undefined)}
                showsExample={row.key === typingKey || schedule.steps.length === 0}
              />
            )}
          </View>
        );
    }
  }

  return (
    <View
      className="w-full max-w-page flex-1 self-center"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => <>{renderRow(item)}</>}
        ListHeaderComponent={<Overview review={review} canEdit={canEdit} />}
        ListFooterComponent={<ListFooter schedule={schedule} canEdit={canEdit} />}
        maintainVisibleContentPosition={{ disabled: true }}
        drawDistance={DRAW_DISTANCE}
        onContentSizeChange={revealField}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.md }}
      />
    </View>
  );
}
