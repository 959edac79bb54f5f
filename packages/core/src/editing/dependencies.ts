import type { Dependency, Schedule } from '../schedule';
import { withChanged, withEntry } from './lists';

/** Makes a step wait for another, or changes how it does. */
export function setDependency(schedule: Schedule, stepId: string, link: Dependency): Schedule {
  const steps = withChanged(schedule.steps, stepId, ({ dependencies }) => ({
    dependencies: withEntry(dependencies, link, 'fromStepId'),
  }));
  return { ...schedule, steps };
}

export function removeDependency(schedule: Schedule, stepId: string, fromStepId: string): Schedule {
  const steps = withChanged(schedule.steps, stepId, ({ dependencies }) => ({
    dependencies: dependencies.filter((link) => link.fromStepId !== fromStepId),
  }));
  return { ...schedule, steps };
}
