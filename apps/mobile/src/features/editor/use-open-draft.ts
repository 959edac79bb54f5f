import { router } from 'expo-router';
import { useRuntime } from '../../runtime/use-runtime';
import type { Draft } from '../../storage/records';

/** Opens a new schedule in the Editor, unsaved. "replace" leaves the current screen behind. */
export function useOpenDraft(navigate: 'push' | 'replace' = 'push'): (draft: Draft) => void {
  const { local } = useRuntime();
  return (draft) => {
    void local.drafts.put(draft.schedule.id, draft);
    router[navigate](`/schedule/${draft.schedule.id}`);
  };
}
