import { nameKey } from '../compose/names';
import type { Resource, ResourceUse, Schedule, Step } from '../schedule';
import { withChanged, withEntry } from './lists';

/** Letter case and spaces don't matter. */
export function resourceNamed(schedule: Schedule, name: string): Resource | undefined {
  return schedule.resources.find((resource) => nameKey(resource.name) === nameKey(name));
}

/** Adds a resource, or changes the one with its id. */
export function setResource(schedule: Schedule, resource: Resource): Schedule {
  return { ...schedule, resources: withEntry(schedule.resources, resource, 'id') };
}

export function deleteResource(schedule: Schedule, resourceId: string): Schedule {
  return {
    ...schedule,
    resources: schedule.resources.filter((resource) => resource.id !== resourceId),
    steps: schedule.steps.map((step) => withoutUse(step, resourceId)),
  };
}

/** Makes a step use a resource, or changes how it does. */
export function setResourceUse(schedule: Schedule, stepId: string, use: ResourceUse): Schedule {
  const steps = withChanged(schedule.steps, stepId, ({ resources }) => ({
    resources: withEntry(resources, use, 'resourceId'),
  }));
  return { ...schedule, steps };
}

export function removeResourceUse(
  schedule: Schedule,
  stepId: string,
  resourceId: string
): Schedule {
  const steps = withChanged(schedule.steps, stepId, (step) => withoutUse(step, resourceId));
  return { ...schedule, steps };
}

function withoutUse(step: Step, resourceId: string): Step {
  const resources = step.resources.filter((use) => use.resourceId !== resourceId);
  return resources.length === step.resources.length ? step : { ...step, resources };
}
