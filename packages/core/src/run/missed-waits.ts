import { findMissedWaits, type MissedWait } from '../planning';
import type { Schedule } from '../schedule';
import { SECOND_MS } from './schema';
import type { RunStatus } from './status';

/** Nobody taps Start in the very instant that a step is offered. */
const TAP_ALLOWANCE_SEC = 10;

/** The longest waits that a live run overruns, or is going to, for steps that aren't over yet. */
export function runMissedWaits(schedule: Schedule, { steps }: RunStatus): MissedWait[] {
  const states = new Map(steps.map(({ stepId, state }) => [stepId, state]));
  const times = steps.map(({ stepId, startAt, endAt }) => ({
    stepId,
    startSec: startAt / SECOND_MS,
    endSec: endAt / SECOND_MS,
  }));
  return findMissedWaits(schedule, times).filter(({ stepId, fromStepId, waitSec, maxWaitSec }) => {
    const state = states.get(stepId);
    const matters = state !== 'done' && state !== 'skipped' && states.get(fromStepId) !== 'skipped';
    return matters && waitSec - maxWaitSec > TAP_ALLOWANCE_SEC;
  });
}
