import {
  inOrder,
  plainLetters,
  type Schedule,
  type Step,
  stepsOfTrack,
  type Track,
} from '@meanwhile/core';

/** The steps whose name or track holds every word of the query, each group after its track. */
export function searchSteps(schedule: Schedule, query: string): (Track | Step)[] {
  const words = plainLetters(query).split(/\s+/);
  return inOrder(schedule.tracks).flatMap((track) => {
    const found = stepsOfTrack(schedule, track.id).filter((step) => {
      const text = plainLetters(`${step.name} ${track.name}`);
      return words.every((word) => text.includes(word));
    });
    return found.length > 0 ? [track, ...found] : [];
  });
}
