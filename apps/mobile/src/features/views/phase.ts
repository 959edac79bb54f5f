import { hasEnded, type RunStatus, type StepStatus } from '@meanwhile/core';

/** Where a step stands in a run, as its card and the views tell it. */
export type Phase =
  | 'waiting'
  | 'ready'
  | 'running'
  | 'paused'
  | 'overdue'
  | 'done'
  | 'skipped'
  | 'unfinished'
  | 'notStarted';

export function phaseOf({ state, overdue, mayStart }: StepStatus, run: RunStatus): Phase {
  if (state === 'done' || state === 'skipped') return state;
  if (hasEnded(run)) return state === 'running' ? 'unfinished' : 'notStarted';
  if (state !== 'running') return mayStart ? 'ready' : 'waiting';
  if (run.state === 'paused') return 'paused';
  return overdue ? 'overdue' : 'running';
}
