import type { Run } from './schema';

/**
 * Shows a live run what the device's clock says now. If the clock has been set back, the run's
 * past moves back with it, so that its timers carry on from where they were last seen.
 */
export function observeClock(run: Run, now: number): Run {
  if (run.seenAt === now) return run;
  if (run.seenAt === undefined || run.seenAt < now) return { ...run, seenAt: now };

  const setBackMs = run.seenAt - now;
  const hasStarted = run.startedAt <= run.seenAt;
  return {
    ...run,
    seenAt: now,
    startedAt: hasStarted ? run.startedAt - setBackMs : run.startedAt,
    actions: run.actions.map((action) => ({ ...action, at: action.at - setBackMs })),
  };
}
