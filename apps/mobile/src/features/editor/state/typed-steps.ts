import { addStep, readQuickStep } from '@meanwhile/core';
import { randomUUID } from 'expo-crypto';
import type { Editor, EditorState } from './create-editor';

export function typeStep(editor: Editor, trackId: string, text: string): void {
  editor.setState(({ typedSteps }) => ({ typedSteps: { ...typedSteps, [trackId]: text } }));
}

export function hasTypedSteps({ typedSteps }: EditorState): boolean {
  return Object.values(typedSteps).some((text) => text.trim() !== '');
}

/** Turns what stands in a track's "Add step" field into a step. */
export function addTypedStep(editor: Editor, trackId: string): void {
  const text = editor.getState().typedSteps[trackId]?.trim();
  typeStep(editor, trackId, '');
  editor.edit((schedule) =>
    text && schedule.tracks.some((track) => track.id === trackId)
      ? addStep(schedule, { id: randomUUID(), trackId, ...readQuickStep(text) })
      : schedule
  );
}
