import { SECOND_MS } from './schema';
import type { RunStatus } from './status';
import type { StepStatus } from './step-status';

/** Lengths are whole seconds, and only `behindSec` can be negative. */
export type RunClock = {
  /** The countdown of a scheduled run. */
  startsInSec: number;
  elapsedSec: number;
  remainingSec: number;
  endAt: number;
  /** How far the end is past `dueAt`. Negative when the run is ahead. */
  behindSec: number;
  /** From 0 to 1. */
  progress: number;
};

export type StepClock = {
  elapsedSec: number;
  remainingSec: number;
  /** How long the step has been waiting for its Done or its Start. */
  overdueSec: number;
  /** From 0 to 1. */
  progress: number;
};

/** The run's clocks at `now`. It is a few sums, so a screen can ask every second. */
export function runClock(status: RunStatus, now: number): RunClock {
  const { state, at, startedAt, endSlidesFromAt = Infinity } = status;
  const endAt = status.endAt + Math.max(0, now - endSlidesFromAt);
  const timersAt = timersReadAt(status, now);
  const elapsedSec = status.elapsedSec + secondsBetween(at, timersAt);
  const remainingSec =
    state === 'running'
      ? secondsBetween(timersAt, endAt)
      : secondsBetween(Math.max(at, startedAt), status.endAt);
  // Time that passes while the end comes no closer is no progress.
  const gainedSec = Math.max(0, Math.min(elapsedSec, status.plannedSec - remainingSec));
  return {
    startsInSec: state === 'scheduled' ? Math.ceil(secondsBetween(now, startedAt)) : 0,
    elapsedSec: Math.floor(elapsedSec),
    remainingSec: Math.ceil(remainingSec),
    endAt,
    behindSec: Math.floor((endAt - status.dueAt) / SECOND_MS),
    progress: state === 'finished' ? 1 : share(gainedSec, remainingSec),
  };
}

/** The clocks at `now` of one of the status's steps. */
export function stepClock(status: RunStatus, stepStatus: StepStatus, now: number): StepClock {
  const timersAt = timersReadAt(status, now);
  const { state, step, dueAt = timersAt } = stepStatus;
  const overdueSec = Math.floor(secondsBetween(dueAt, timersAt));
  if (state === 'waiting' || state === 'ready') {
    return { elapsedSec: 0, remainingSec: step.durationSec, overdueSec, progress: 0 };
  }

  const sinceStatusSec = state === 'running' ? secondsBetween(status.at, timersAt) : 0;
  const elapsedSec = stepStatus.elapsedSec + sinceStatusSec;
  const remainingSec = secondsBetween(timersAt, dueAt);
  return {
    elapsedSec: Math.floor(elapsedSec),
    remainingSec: Math.ceil(remainingSec),
    overdueSec,
    progress: remainingSec === 0 ? 1 : share(elapsedSec, remainingSec),
  };
}

/** Timers follow the clock only while the run is running, and never backwards. */
function timersReadAt({ state, at }: RunStatus, now: number): number {
  return state === 'running' ? Math.max(at, now) : at;
}

function secondsBetween(fromAt: number, untilAt: number): number {
  return Math.max(0, untilAt - fromAt) / SECOND_MS;
}

function share(elapsedSec: number, remainingSec: number): number {
  return elapsedSec === 0 ? 0 : elapsedSec / (elapsedSec + remainingSec);
}
