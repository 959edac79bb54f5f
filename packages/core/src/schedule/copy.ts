import { inOrder, lookUp, renumber } from './lookup';
import type { NewId, Schedule } from './schema';

/** The same content under new ids, so that the copy and its original never collide in sync. */
export function copySchedule(schedule: Schedule, newId: NewId): Schedule {
  const items = [...schedule.tracks, ...schedule.resources, ...schedule.steps];
  const newIds = new Map(items.map((item) => [item.id, newId()]));
  const renamed = (id: string): string => lookUp(newIds, id);

  return {
    ...schedule,
    id: newId(),
    // Ties in `order` go by id, so they are settled before the ids change.
    tracks: renumber(inOrder(schedule.tracks)).map((track) => ({
      ...track,
      id: renamed(track.id),
    })),
    resources: schedule.resources.map((resource) => ({ ...resource, id: renamed(resource.id) })),
    steps: renumber(inOrder(schedule.steps)).map((step) => ({
      ...step,
      id: renamed(step.id),
      trackId: renamed(step.trackId),
      dependencies: step.dependencies.map((dependency) => ({
        ...dependency,
        fromStepId: renamed(dependency.fromStepId),
      })),
      resources: step.resources.map((use) => ({ ...use, resourceId: renamed(use.resourceId) })),
    })),
  };
}
