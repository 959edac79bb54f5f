import { byId, inOrder, lookUp, type Schedule } from '../schedule';
import type { Outline } from './schema';

/** A schedule's content by name, with each step's id as its key. */
export function outlineOf(schedule: Schedule): Outline {
  const tracks = byId(schedule.tracks);
  const resources = byId(schedule.resources);
  const steps = inOrder(schedule.steps).map((step) => ({
    key: step.id,
    name: step.name,
    notes: step.notes,
    track: lookUp(tracks, step.trackId).name,
    durationSec: step.durationSec,
    variable: step.variable,
    minSec: step.minSec,
    maxSec: step.maxSec,
    manualStart: step.manualStart,
    after: step.dependencies.map(({ fromStepId, ...waits }) => ({ key: fromStepId, ...waits })),
    uses: step.resources.map(({ resourceId, ...use }) => ({
      resource: lookUp(resources, resourceId).name,
      ...use,
    })),
  }));
  const capacities = schedule.resources.map(({ name, capacity }) => [name, capacity] as const);
  return { steps, capacities: Object.fromEntries(capacities) };
}
