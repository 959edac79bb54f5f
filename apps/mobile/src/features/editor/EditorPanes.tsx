import type { Review } from '@meanwhile/core';
import { memo, type ReactNode, useCallback } from 'react';
import { t } from '../../i18n';
import { ViewPanes } from '../views/ViewPanes';
import { StepList } from './list/StepList';
import { useEditor } from './state/use-editor';

type Props = { review: Review; canEdit: boolean };

export const EditorPanes = memo(function EditorPanes({ review, canEdit }: Props): ReactNode {
  const { openSheet } = useEditor();
  const openStep = useCallback(
    (stepId: string) => openSheet({ kind: 'step', stepId }),
    [openSheet]
  );
  return (
    <ViewPanes label={t('editor.steps')} schedule={review.schedule} onOpenStep={openStep}>
      <StepList review={review} canEdit={canEdit} />
    </ViewPanes>
  );
});
