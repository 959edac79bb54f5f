import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/use-runtime';

/** Opens the run whose alert or activity was tapped, once there is a stack to open it in. */
export function useOpenTappedRun(hasStack: boolean): void {
  const { runToOpen } = useRuntime().handsFree;
  const runId = useStore(runToOpen, (state) => state.runId);

  useEffect(() => {
    if (!hasStack || runId === undefined) return;
    runToOpen.setState({ runId: undefined });
    router.navigate(`/run/${runId}`);
  }, [hasStack, runId, runToOpen]);
}
