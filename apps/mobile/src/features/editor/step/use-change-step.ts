import { changeStep, type Step } from '@meanwhile/core';
import { useEditor } from '../state/use-editor';

export function useChangeStep(stepId: string): (fields: Partial<Step>) => void {
  const editor = useEditor();
  return (fields) =>
    editor.edit(
      (schedule) => changeStep(schedule, stepId, fields),
      `${stepId}/${Object.keys(fields).join()}`
    );
}
