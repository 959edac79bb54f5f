import { addTrack, changeTrack, stepsOfTrack } from '../editing';
import { inOrder, type NewId, type ParsedSchedule, type Schedule, trackOf } from '../schedule';
import { NO_STEPS_CHOSEN } from './repeat-count';
import { repeatTrack } from './repeat-track';

export type SideBySideOptions = {
  stepIds: readonly string[];
  /** How many there are afterwards, the original included. */
  times: number;
  /** "Sample" gives the tracks "Sample 1", "Sample 2" and so on. */
  trackName: string;
};

/** Gives chosen steps a track for each sample or tray. The steps around them still happen once. */
export function repeatSideBySide(
  schedule: Schedule,
  { stepIds, times, trackName: name }: SideBySideOptions,
  newId: NewId
): ParsedSchedule {
  const chosenIds = new Set(stepIds);
  const first = inOrder(schedule.steps).find((step) => chosenIds.has(step.id));
  if (!first) return { ok: false, problems: [NO_STEPS_CHOSEN] };

  const home = trackOf(schedule, first);
  const staying = stepsOfTrack(schedule, home.id).find((step) => !chosenIds.has(step.id));
  const trackId = staying ? newId() : home.id;
  const withTrack = staying ? addTrack(schedule, { id: trackId, name }) : schedule;
  // Half a place away, on the side where its steps come. Repeating numbers the tracks afresh.
  const side = staying && staying.order < first.order ? 0.5 : -0.5;
  const order = trackOf(withTrack, first).order + side;
  const placed = changeTrack(withTrack, trackId, { name, order });

  return repeatTrack(gatheredOn(trackId, chosenIds, placed), { trackId, times }, newId);
}

/** Moves steps to one track, and drops the tracks that this empties. */
function gatheredOn(trackId: string, stepIds: ReadonlySet<string>, schedule: Schedule): Schedule {
  const steps = schedule.steps.map((step) => (stepIds.has(step.id) ? { ...step, trackId } : step));
  const wasUsed = new Set(schedule.steps.map((step) => step.trackId));
  const isUsed = new Set(steps.map((step) => step.trackId));
  const tracks = schedule.tracks.filter(({ id }) => isUsed.has(id) || !wasUsed.has(id));
  return { ...schedule, tracks, steps };
}
