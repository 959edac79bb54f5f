import {
  inOrder,
  matcherFor,
  type Schedule,
  type Step,
  stepsOfTrack,
  type Track,
} from '@meanwhile/core';

/** The steps whose name or track holds every word of the query, each group after its track. */
export function searchSteps(schedule: Schedule, query: string): (Track | Step)[] {
  const matches = matcherFor(query);
  return inOrder(schedule.tracks).flatMap((track) => {
    const found = stepsOfTrack(schedule, track.id).filter((step) =>
      matches(`${step.name} ${track.name}`)
    );
    return found.length > 0 ? [track, ...found] : [];
  });
}
