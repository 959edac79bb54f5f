import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/use-runtime';
import type { AlertAccess } from '../../services/notifier';

type Problem = Exclude<AlertAccess, 'granted'> | 'off' | 'failed';

/** What keeps alerts from reaching the user, if anything, and the way to mend it. */
export function useAlertProblem(): { problem: Problem | undefined; mend: () => Promise<void> } {
  const { handsFree, preferences, services } = useRuntime();
  const isWanted = useStore(preferences, ({ notifyEnabled }) => notifyEnabled);
  const problem = useStore(handsFree.alerts, ({ access, failed }): Problem | undefined => {
    if (!isWanted) return 'off';
    if (access !== 'granted') return access;
    return failed ? 'failed' : undefined;
  });

  const mend = useCallback(async () => {
    if (problem === 'off') await preferences.change({ notifyEnabled: true });
    else if (problem && problem !== 'failed') await services.notifier.requestAccess(problem);
    await handsFree.rebuild();
  }, [problem, handsFree, preferences, services]);

  return { problem, mend };
}
