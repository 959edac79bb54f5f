import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { SyncNotice } from '../sync/SyncNotice';
import { EditorActions } from './EditorActions';
import { EditorHeader } from './EditorHeader';
import { EditorPanes } from './EditorPanes';
import { EditorSheets } from './sheets/EditorSheets';
import { hasTypedSteps } from './state/typed-steps';
import { useContent, useEditorState } from './state/use-editor';
import { useLeaveGuard } from './state/use-leave-guard';
import { useReview } from './state/use-review';

export function EditorLayout(): ReactNode {
  const { schedule, draft, canEdit } = useContent();
  const hasChanges = useEditorState(hasTypedSteps) || draft !== undefined;
  const review = useReview(schedule);
  useLeaveGuard(hasChanges);

  return (
    <Screen sheets={<EditorSheets review={review} />}>
      <EditorHeader review={review} />
      <SyncNotice scheduleId={schedule.id} />
      <EditorPanes review={review} canEdit={canEdit} />
      <EditorActions hasChanges={hasChanges} />
    </Screen>
  );
}
