import type { Schedule } from '../schedule';
import type { Run } from './schema';
import { fixTurns } from './turns';

/** `at` may be in the future. `dueAt` is when everything should be ready. */
export type RunStart = { id: string; at: number; dueAt?: number };

/** Makes a run of a valid schedule. */
export function startRun(schedule: Schedule, { id, at, dueAt }: RunStart): Run {
  const run: Run = { id, schedule, startedAt: at, dueAt, turns: fixTurns(schedule), actions: [] };
  // The copy shares nothing with the schedule, and is just what storage will give back.
  return JSON.parse(JSON.stringify(run));
}

/** Starts a run that is still counting down. Its `dueAt` and its skips stay. */
export function startEarly(run: Run, now: number): Run {
  return Math.max(now, run.seenAt ?? now) < run.startedAt ? { ...run, startedAt: now } : run;
}
