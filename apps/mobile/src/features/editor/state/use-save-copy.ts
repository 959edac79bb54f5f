import { copySchedule, parseSchedule } from '@meanwhile/core';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { t } from '../../../i18n';
import { useRuntime } from '../../../runtime/use-runtime';
import { useContent, useEditor } from './use-editor';

/** Makes what is on screen the user's own schedule, and carries on in that. */
export function useSaveCopy(): () => Promise<void> {
  const editor = useEditor();
  const { schedule } = useContent();
  const { library, local, overlays } = useRuntime();

  return async () => {
    const copy = copySchedule(schedule, randomUUID);
    const parsed = parseSchedule(copy);
    // What is wrong with a read-only draft can only be fixed in its copy.
    await (parsed.ok
      ? library.save(parsed.schedule)
      : local.drafts.put(copy.id, { schedule: copy }));
    editor.dropDraft();
    router.replace(`/schedule/${copy.id}`);
    overlays.showToast({ message: t('editor.copySaved') });
  };
}
