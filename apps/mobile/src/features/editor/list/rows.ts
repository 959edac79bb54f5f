import {
  dependsOn,
  inOrder,
  type Schedule,
  type Step,
  stepsOfTrack,
  type Track,
} from '@meanwhile/core';

export type Place = { isFirst: boolean; isLast: boolean };

export type TrackRow = Place & { kind: 'track'; key: string; track: Track };

export type StepRow = Place & {
  kind: 'step';
  key: string;
  track: Track;
  step: Step;
  /** The step above it, if it waits for that one. */
  chainedTo?: Step;
  /** Whether the step below waits for it. */
  chainsOn: boolean;
};

export type EndRow = { kind: 'end'; key: string; track: Track };

export type ListRow = TrackRow | StepRow | EndRow;

/** Each track as its heading, its steps and its end, all in one flat list. */
export function listRows(schedule: Schedule): ListRow[] {
  return inOrder(schedule.tracks).flatMap((track, index, tracks): ListRow[] => [
    { kind: 'track', key: track.id, track, isFirst: index === 0, isLast: track === tracks.at(-1) },
    ...stepRows(track, stepsOfTrack(schedule, track.id)),
    { kind: 'end', key: `${track.id}/end`, track },
  ]);
}

function stepRows(track: Track, steps: Step[]): StepRow[] {
  return steps.map((step, index) => {
    const above = steps[index - 1];
    const below = steps[index + 1];
    return {
      kind: 'step',
      key: `${track.id}/${step.id}`,
      track,
      step,
      isFirst: !above,
      isLast: !below,
      chainedTo: above && dependsOn(step, above.id) ? above : undefined,
      chainsOn: below !== undefined && dependsOn(below, step.id),
    };
  });
}
