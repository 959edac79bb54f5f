import { byId, renumber, type Schedule } from '../schedule';

export type Mended = {
  schedule: Schedule;
  /** The names of the steps that lost a link to a deleted step or resource. */
  unlinked: string[];
};

/**
 * Makes one schedule of lists that came from two. Links to deleted steps and resources go, but a
 * deleted track comes back from `sources` for as long as a step is on it.
 */
export function mendLinks(schedule: Schedule, sources: Schedule[]): Mended {
  const [stepsById, resourcesById] = [byId(schedule.steps), byId(schedule.resources)];
  const unlinked: string[] = [];
  const steps = schedule.steps.map((step) => {
    const dependencies = step.dependencies.filter(({ fromStepId }) => stepsById.has(fromStepId));
    const resources = step.resources.filter(({ resourceId }) => resourcesById.has(resourceId));
    const links = step.dependencies.length + step.resources.length;
    if (dependencies.length + resources.length === links) return step;
    unlinked.push(step.name);
    return { ...step, dependencies, resources };
  });

  const tracks = byId(schedule.tracks);
  const trackIdsInUse = new Set(steps.map(({ trackId }) => trackId));
  for (const track of sources.flatMap((source) => source.tracks)) {
    if (trackIdsInUse.has(track.id) && !tracks.has(track.id)) tracks.set(track.id, track);
  }

  return {
    schedule: { ...schedule, tracks: renumber([...tracks.values()]), steps: renumber(steps) },
    unlinked,
  };
}
