import { LIMITS, type Schedule, type Step } from '../schedule';
import { replayUntil } from './play-action';
import { type Run, SECOND_MS } from './schema';
import type { RunStatus } from './status';
import type { StepState, StepStatus } from './step-status';

export type StepOutcome = 'done' | 'skipped' | 'unfinished' | 'notStarted';

/** Lengths are whole seconds, without pauses. */
export type StepSummary = {
  step: Step;
  outcome: StepOutcome;
  plannedSec: number;
  actualSec: number;
  /** Actual less planned, for a step that was done. */
  differenceSec: number | undefined;
};

export type RunSummary = {
  plannedSec: number;
  actualSec: number;
  pausedSec: number;
  /** In the order in which they ran. */
  steps: StepSummary[];
};

const OUTCOMES: Record<StepState, StepOutcome> = {
  waiting: 'notStarted',
  ready: 'notStarted',
  running: 'unfinished',
  done: 'done',
  skipped: 'skipped',
};

export function runSummary(status: RunStatus): RunSummary {
  const steps = [...status.steps].sort(
    (a, b) => a.startAt - b.startAt || a.step.order - b.step.order
  );
  return {
    plannedSec: status.plannedSec,
    actualSec: Math.round(status.elapsedSec),
    pausedSec: Math.round(status.pausedSec),
    steps: steps.map(stepSummary),
  };
}

function stepSummary({ step, state, elapsedSec }: StepStatus): StepSummary {
  const actualSec = Math.round(elapsedSec);
  return {
    step,
    outcome: OUTCOMES[state],
    plannedSec: step.durationSec,
    actualSec,
    differenceSec: state === 'done' ? actualSec - step.durationSec : undefined,
  };
}

/** Gives the chosen steps the lengths that they took in an ended run, if they were done in it. */
export function withActualLengths(
  schedule: Schedule,
  run: Run,
  stepIds: readonly string[]
): Schedule {
  const replay = replayUntil(run, run.startedAt);
  replay.playWithoutTaps();
  const chosen = new Set(stepIds);
  const steps = schedule.steps.map((step) => {
    const live = replay.steps.get(step.id);
    if (!chosen.has(step.id) || live?.phase !== 'over' || live.skipped) return step;
    return withLength(step, Math.round((live.endMs - live.startMs) / SECOND_MS));
  });
  return { ...schedule, steps };
}

/** Keeps the step valid: its range widens to hold the length, and it doesn't become a milestone. */
function withLength(step: Step, actualSec: number): Step {
  const leastSec = step.durationSec === 0 ? 0 : 1;
  const durationSec = Math.min(Math.max(actualSec, leastSec), LIMITS.lengthSec);
  const changed = { ...step, durationSec };
  if (step.minSec !== undefined) changed.minSec = Math.min(step.minSec, durationSec);
  if (step.maxSec !== undefined) changed.maxSec = Math.max(step.maxSec, durationSec);
  return changed;
}
