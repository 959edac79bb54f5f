import { deleteStep } from '../editing/steps';
import {
  dependencyOn,
  inOrder,
  type NewId,
  type ParsedSchedule,
  parseSchedule,
  type Schedule,
  type Step,
} from '../schedule';
import { type CopyIds, copySteps, idsForCopies, onCopy, withCopies } from './copy-steps';
import { NO_STEPS_CHOSEN, repeatCountProblems } from './repeat-count';
import { type Round, roundOf } from './round';

export type RepeatStepsOptions = {
  stepIds: readonly string[];
  /** How many rounds there are afterwards, the original included. */
  times: number;
  /** Leaves out the last step of the last round, unless it is the round's only step. */
  dropLastRest?: boolean;
};

/** Repeats steps as rounds, one after another. What followed the steps follows the last round. */
export function repeatSteps(
  schedule: Schedule,
  { stepIds, times, dropLastRest = false }: RepeatStepsOptions,
  newId: NewId
): ParsedSchedule {
  const chosenIds = new Set(stepIds);
  const chosen = inOrder(schedule.steps).filter((step) => chosenIds.has(step.id));
  const round = roundOf(schedule, chosenIds);
  const rest = dropLastRest && chosen.length > 1 ? round.lastSteps.at(-1) : undefined;
  const addedSteps = chosen.length * (times - 1) - (rest ? 1 : 0);
  const problems = repeatCountProblems(times, schedule.steps.length + addedSteps);
  if (chosen.length === 0) problems.push(NO_STEPS_CHOSEN);
  if (problems.length > 0) return { ok: false, problems };

  const rounds: Step[][] = [];
  let latestIds: CopyIds = new Map();
  for (const ids of idsForCopies(chosen, times, newId)) {
    const copies = copySteps(rounds.length === 0 ? chosen : round.steps, ids, rounds.length + 1);
    rounds.push(rounds.length === 0 ? copies : following(round, latestIds, copies));
    latestIds = ids;
  }

  const others = schedule.steps
    .filter((step) => !chosenIds.has(step.id))
    // A step that the first round waits for can't also wait for the last.
    .map((step) => (round.awaitedIds.has(step.id) ? step : waitingFor(latestIds, step)));
  const repeated = { ...schedule, steps: withCopies(others, rounds) };
  const lastRestId = rest && latestIds.get(rest.id);
  return parseSchedule(lastRestId ? deleteStep(repeated, lastRestId) : repeated);
}

/** Makes the first steps of a copied round wait for the whole of the round before. */
function following(round: Round, previousIds: CopyIds, copies: Step[]): Step[] {
  const dependencies = round.lastSteps.map((step) => onCopy(dependencyOn(step.id), previousIds));
  return copies.map((step) => (step.dependencies.length > 0 ? step : { ...step, dependencies }));
}

function waitingFor(ids: CopyIds, step: Step): Step {
  return { ...step, dependencies: step.dependencies.map((link) => onCopy(link, ids)) };
}
