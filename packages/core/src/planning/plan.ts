/** When a step runs, in seconds from the start. A plan gives these, and so can a live run. */
export type TimedStep = { stepId: string; startSec: number; endSec: number };

/** A step that waits longer after a dependency and its lag than it should. */
export type MissedWait = {
  stepId: string;
  fromStepId: string;
  waitSec: number;
  maxWaitSec: number;
};

export type Plan = {
  totalSec: number;
  /** One for each of the schedule's steps, in the same sequence. */
  steps: TimedStep[];
  missedWaits: MissedWait[];
};

export function timesByStepId<Timed extends TimedStep>(
  timedSteps: readonly Timed[]
): Map<string, Timed> {
  return new Map(timedSteps.map((timed) => [timed.stepId, timed]));
}
