import { router } from 'expo-router';
import { useRuntime } from '../../runtime/use-runtime';
import type { Draft } from '../../storage/records';

/** Opens a new schedule in the Editor, unsaved. */
export function useOpenDraft(): (draft: Draft) => void {
  const { local } = useRuntime();
  return (draft) => {
    void local.drafts.put(draft.schedule.id, draft);
    router.push(`/schedule/${draft.schedule.id}`);
  };
}
