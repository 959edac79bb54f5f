import { byId, dependencyOn, inOrder, reachable, type Schedule, type Step } from '../schedule';
import { withoutRepeats } from './copy-steps';

/** Chosen steps, seen as one round of several. */
export type Round = {
  /** The chosen steps, linked only to each other. A link by way of other steps is made direct. */
  steps: Step[];
  /** Those that no other step of the round waits for. */
  lastSteps: Step[];
  /** Everything that the chosen steps wait for, however indirectly. */
  awaitedIds: Set<string>;
};

export function roundOf(schedule: Schedule, chosenIds: ReadonlySet<string>): Round {
  const stepsById = byId(schedule.steps);
  const awaitedIds = new Set<string>();

  const steps = inOrder(schedule.steps)
    .filter((step) => chosenIds.has(step.id))
    .map((step) => {
      const earlierIds = idsBackTo(chosenIds, step, stepsById);
      for (const id of earlierIds) awaitedIds.add(id);
      const links = withoutRepeats([...step.dependencies, ...earlierIds.map(dependencyOn)]);
      return { ...step, dependencies: links.filter((link) => chosenIds.has(link.fromStepId)) };
    });

  return { steps, lastSteps: steps.filter((step) => !awaitedIds.has(step.id)), awaitedIds };
}

/** Follows a step's dependencies back, stopping at each chosen step. */
function idsBackTo(
  chosenIds: ReadonlySet<string>,
  step: Step,
  stepsById: Map<string, Step>
): string[] {
  const awaitedBy = (id: string): string[] =>
    stepsById.get(id)?.dependencies.map((link) => link.fromStepId) ?? [];
  return [...reachable(awaitedBy(step.id), (id) => (chosenIds.has(id) ? [] : awaitedBy(id)))];
}
