import { type Outline, outlineOf, rearrange } from '../../outline';
import { inOrder, type NewId, type Schedule } from '../../schedule';
import { arrangeByEntry } from './arrange-by-entry';
import { arrangeByText } from './arrange-by-text';
import { withFinish } from './finish';
import { workplaceOf } from './workplace';

/** What the catalogue knows of the entry that a draft was converted from. */
export type ConvertedEntry = { outline: Outline; timing: Schedule['timing'] };

/** Whether a draft is still as Convert lays it out: one track, each step after the last. */
export function canSplitIntoTracks({ tracks, steps }: Schedule): boolean {
  if (tracks.length !== 1 || steps.length < 2) return false;
  return inOrder(steps).every(
    ({ dependencies }, index, line) =>
      dependencies.length <= 1 && dependencies[0]?.fromStepId === line[index - 1]?.id
  );
}

/**
 * Lets a converted draft's steps run side by side, and gives them their equipment. The entry's own
 * data decides how, for as long as the draft has its steps; otherwise the steps' wording does.
 */
export function splitIntoTracks(draft: Schedule, newId: NewId, entry?: ConvertedEntry): Schedule {
  if (!canSplitIntoTracks(draft)) return draft;
  const { steps } = outlineOf(draft);

  const byEntry = entry && arrangeByEntry(steps, entry.outline);
  if (byEntry) return { ...rearrange(draft, byEntry, newId), timing: entry.timing };

  const workplace = workplaceOf(draft);
  const split = withFinish(rearrange(draft, arrangeByText(steps, workplace), newId), newId);
  // So that no oven is heated, and no sauce made, hours before it is needed.
  return workplace === 'kitchen' ? { ...split, timing: 'together' } : split;
}
