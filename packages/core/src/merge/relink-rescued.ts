import { byId, dependsOn, type NamedItem, type Schedule, type Step } from '../schedule';
import type { Conflict } from './conflict';

type Sides = { keptBy: Schedule; deletedBy: Schedule };

/** Deleting a step or a resource cut the links to it. If it stays after all, so do they. */
export function relinkRescued(
  steps: Step[],
  { keptBy, deletedBy }: Sides,
  conflicts: Conflict[]
): Step[] {
  const keptSteps = byId(keptBy.steps);
  const remaining = byId<NamedItem>([...deletedBy.steps, ...deletedBy.resources]);
  const rescuedIds = new Set(conflicts.map(({ id }) => id).filter((id) => !remaining.has(id)));

  return steps.map((step) => {
    const kept = keptSteps.get(step.id);
    return kept ? withLinksTo(rescuedIds, step, kept) : step;
  });
}

function withLinksTo(ids: Set<string>, step: Step, kept: Step): Step {
  const dependencies = kept.dependencies
    .filter(({ fromStepId }) => ids.has(fromStepId))
    .filter(({ fromStepId }) => !dependsOn(step, fromStepId));
  const uses = kept.resources
    .filter(({ resourceId }) => ids.has(resourceId))
    .filter(({ resourceId }) => !step.resources.some((own) => own.resourceId === resourceId));
  if (dependencies.length + uses.length === 0) return step;
  return {
    ...step,
    dependencies: [...step.dependencies, ...dependencies],
    resources: [...step.resources, ...uses],
  };
}
