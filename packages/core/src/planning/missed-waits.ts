import { lookUp, type Schedule } from '../schedule';
import { type MissedWait, type TimedStep, timesByStepId } from './plan';

/** The longest waits that these times overrun, whether they are a plan's or a live run's. */
export function findMissedWaits(
  schedule: Schedule,
  timedSteps: readonly TimedStep[]
): MissedWait[] {
  const times = timesByStepId(timedSteps);
  const missed: MissedWait[] = [];
  for (const { id: stepId, dependencies } of schedule.steps) {
    for (const { fromStepId, lagSec, maxWaitSec } of dependencies) {
      if (maxWaitSec === undefined) continue;
      const waitSec = lookUp(times, stepId).startSec - lookUp(times, fromStepId).endSec - lagSec;
      if (waitSec > maxWaitSec) missed.push({ stepId, fromStepId, waitSec, maxWaitSec });
    }
  }
  return missed;
}
