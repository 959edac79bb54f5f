import type { Review } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { StartRunSheet } from '../../run/StartRunSheet';
import { RepeatSheet } from '../repeat/RepeatSheet';
import { useContent, useEditor, useEditorState } from '../state/use-editor';
import { StepDetailsSheet } from '../step/StepDetailsSheet';
import { StepSheet } from '../step/StepSheet';
import { OptimizeSheet } from '../timing/OptimizeSheet';
import { TimingSheet } from '../timing/TimingSheet';
import { EditorMenu } from './EditorMenu';
import { NotesSheet } from './NotesSheet';
import { ResourcesSheet } from './ResourcesSheet';
import { TrackSheet } from './TrackSheet';

/** The open sheet. One whose step or track was deleted elsewhere goes with it. */
export function EditorSheets({ review }: { review: Review }): ReactNode {
  const { closeSheet } = useEditor();
  const sheet = useEditorState((state) => state.sheet);
  const { schedule, canEdit } = useContent();
  if (!sheet) return null;

  switch (sheet.kind) {
    case 'menu':
      return <EditorMenu />;
    case 'timing':
      return <TimingSheet totalSec={review.plan?.totalSec} />;
    case 'resources':
      return <ResourcesSheet problems={review.problems} />;
    case 'notes':
      return <NotesSheet />;
    case 'optimize':
      return <OptimizeSheet />;
    case 'repeat':
      return <RepeatSheet trackId={sheet.trackId} />;
    case 'startRun':
      return <StartRunSheet schedule={sheet.schedule} onClose={closeSheet} />;
    case 'step': {
      const step = schedule.steps.find(({ id }) => id === sheet.stepId);
      const SheetOfStep = canEdit ? StepSheet : StepDetailsSheet;
      return step && <SheetOfStep step={step} review={review} />;
    }
    case 'track': {
      const track = schedule.tracks.find(({ id }) => id === sheet.trackId);
      return track && <TrackSheet track={track} isNew={sheet.isNew} problems={review.problems} />;
    }
  }
}
