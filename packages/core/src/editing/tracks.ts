import {
  inOrder,
  renumber,
  type Schedule,
  type Track,
  TRACK_COLORS,
  trackColor,
} from '../schedule';
import { type Direction, pairToSwap, withChanged, withSwapped } from './lists';
import { deleteStep, stepsOfTrack } from './steps';

/** Puts a track last, in a colour that no other has for as long as one is left. */
export function addTrack(schedule: Schedule, fields: Pick<Track, 'id' | 'name'>): Schedule {
  const { tracks } = schedule;
  const unused = TRACK_COLORS.find((color) => tracks.every((track) => track.color !== color));
  const track = { ...fields, color: unused ?? trackColor(tracks.length), order: tracks.length };
  return { ...schedule, tracks: renumber([...inOrder(tracks), track]) };
}

export function changeTrack(schedule: Schedule, trackId: string, fields: Partial<Track>): Schedule {
  return { ...schedule, tracks: withChanged(schedule.tracks, trackId, () => fields) };
}

export function moveTrack(schedule: Schedule, trackId: string, direction: Direction): Schedule {
  const pair = pairToSwap(schedule.tracks, trackId, direction);
  return pair ? { ...schedule, tracks: withSwapped(schedule.tracks, pair) } : schedule;
}

/** Deletes the track's steps too, linking the neighbours of each. */
export function deleteTrack(schedule: Schedule, trackId: string): Schedule {
  let rest = schedule;
  for (const step of stepsOfTrack(schedule, trackId)) rest = deleteStep(rest, step.id);
  return { ...rest, tracks: rest.tracks.filter((track) => track.id !== trackId) };
}
