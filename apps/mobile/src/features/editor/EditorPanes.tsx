import type { Review } from '@meanwhile/core';
import { memo, type ReactNode } from 'react';
import { StepList } from './list/StepList';

type Props = { review: Review; canEdit: boolean };

export const EditorPanes = memo(function EditorPanes({ review, canEdit }: Props): ReactNode {
  return <StepList review={review} canEdit={canEdit} />;
});
