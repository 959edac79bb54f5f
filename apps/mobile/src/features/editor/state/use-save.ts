import { findProblems, parseSchedule, type Schedule } from '@meanwhile/core';
import { Keyboard } from 'react-native';
import { t } from '../../../i18n';
import { locateProblem } from '../../../i18n/problems';
import { firstFew } from '../../../i18n/wording';
import { useRuntime } from '../../../runtime/use-runtime';
import { addTypedStep } from './typed-steps';
import { useEditor } from './use-editor';

/** Gives all that has been entered as a valid schedule, or else tells the user what to fix. */
export function useValidSchedule(): () => Schedule | undefined {
  const editor = useEditor();
  const { overlays } = useRuntime();

  return () => {
    for (const trackId of Object.keys(editor.getState().typedSteps)) addTypedStep(editor, trackId);
    const content = editor.content();
    if (!content) return undefined;
    const parsed = parseSchedule(content.schedule);
    if (parsed.ok) return parsed.schedule;

    editor.setState({ wasRefused: true });
    const message = firstFew(findProblems(content.schedule), locateProblem);
    void overlays.inform({ title: t('editor.problems.refused'), message });
    return undefined;
  };
}

/** Saves the draft, if there is one. Resolves to nothing if the schedule isn't valid. */
export function useSave(): () => Promise<Schedule | undefined> {
  const editor = useEditor();
  const { library } = useRuntime();
  const validSchedule = useValidSchedule();

  return async () => {
    const schedule = validSchedule();
    const draft = editor.content()?.draft;
    if (!schedule || !draft) return schedule;

    Keyboard.dismiss();
    // After a failed write the draft is the device's only copy, so it stays.
    if (await library.save(schedule, draft.base)) editor.markSaved(draft);
    // Saving may have merged in changes from elsewhere.
    return validSchedule();
  };
}
