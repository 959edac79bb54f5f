import { reviewDraft } from '@meanwhile/core';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { Screen } from '../../components/Screen';
import { EditorActions } from './EditorActions';
import { EditorHeader } from './EditorHeader';
import { EditorPanes } from './EditorPanes';
import { EditorSheets } from './sheets/EditorSheets';
import { hasTypedSteps } from './state/typed-steps';
import { useContent, useEditorState } from './state/use-editor';
import { useLeaveGuard } from './state/use-leave-guard';

export function EditorLayout(): ReactNode {
  const { schedule, draft, canEdit } = useContent();
  const hasChanges = useEditorState(hasTypedSteps) || draft !== undefined;
  useLeaveGuard(hasChanges);

  // A field answers first. Checking, planning and redrawing the steps follow when there is time.
  const settled = useDeferredValue(schedule);
  const review = useMemo(() => reviewDraft(settled), [settled]);

  return (
    <Screen sheets={<EditorSheets review={review} />}>
      <EditorHeader review={review} />
      <EditorPanes review={review} canEdit={canEdit} />
      <EditorActions hasChanges={hasChanges} />
    </Screen>
  );
}
