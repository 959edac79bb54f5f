import {
  byId,
  inOrder,
  LIMITS,
  lookUp,
  type NewId,
  type ParsedSchedule,
  parseSchedule,
  renumber,
  type Schedule,
  type Track,
  trackColor,
} from '../schedule';
import { copySteps, idsForCopies, onCopy, withCopies, withoutRepeats } from './copy-steps';
import { numbered, withEnding } from './names';
import { repeatCountProblems, tooMany } from './repeat-count';

export type RepeatTrackOptions = {
  trackId: string;
  /** How many there are afterwards, the original included. */
  times: number;
};

/** Puts copies of a track side by side. What waited for one of its steps waits for every copy. */
export function repeatTrack(
  schedule: Schedule,
  { trackId, times }: RepeatTrackOptions,
  newId: NewId
): ParsedSchedule {
  const original = lookUp(byId(schedule.tracks), trackId);
  const ownSteps = inOrder(schedule.steps).filter((step) => step.trackId === trackId);
  const problems = repeatCountProblems(
    times,
    schedule.steps.length + ownSteps.length * (times - 1)
  );
  if (schedule.tracks.length + times - 1 > LIMITS.tracks) problems.push(tooMany('tracks'));
  if (problems.length > 0) return { ok: false, problems };

  const copies = idsForCopies(ownSteps, times, newId).map((ids, index) => {
    const name = numberedTrackName(original.name, index + 1);
    const color = trackColor(schedule.tracks.length + index - 1);
    const track: Track =
      index === 0 ? { ...original, name } : { ...original, name, color, id: newId() };
    const steps = copySteps(ownSteps, ids, index + 1).map((step) => ({
      ...step,
      trackId: track.id,
    }));
    return { ids, track, steps };
  });

  const otherSteps = schedule.steps
    .filter((step) => step.trackId !== trackId)
    .map((step) => ({
      ...step,
      dependencies: withoutRepeats(
        step.dependencies.flatMap((dependency) => copies.map(({ ids }) => onCopy(dependency, ids)))
      ),
    }));
  const tracks = inOrder(schedule.tracks).flatMap((track) =>
    track === original ? copies.map((copy) => copy.track) : track
  );
  const copiedSteps = copies.map((copy) => copy.steps);
  return parseSchedule({
    ...schedule,
    tracks: renumber(tracks),
    steps: withCopies(otherSteps, copiedSteps),
  });
}

/** "Tray" and "Tray 1" both count on as "Tray 2"; "Plate 96" gives "Plate 96 (2)". */
function numberedTrackName(name: string, number: number): string {
  const stem = name.replace(/ 1$/, '');
  return /\d$/.test(stem)
    ? numbered(stem, number, LIMITS.trackNameChars)
    : withEnding(stem, ` ${number}`, LIMITS.trackNameChars);
}
