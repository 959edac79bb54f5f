import { inOrder, type Schedule } from '../schedule';
import { type Conflict, HEADER_FIELDS } from './conflict';
import { isSame } from './is-same';
import { type Mended, mendLinks, relinkRescued } from './mend-links';
import { mergeList, mergeValue, type Versions } from './merge-list';

export type Merge = Mended & { conflicts: Conflict[] };

/**
 * Keeps both sides' changes, per step, track, resource and header field. Where they conflict, mine
 * stands. The result has no broken link, but may break another rule, such as by having a cycle.
 */
export function mergeSchedules({ base, mine, theirs }: Versions<Schedule>): Merge {
  if (isSame(base, theirs)) return { schedule: mine, conflicts: [], unlinked: [] };
  if (isSame(base, mine) || isSame(mine, theirs)) {
    return { schedule: theirs, conflicts: [], unlinked: [] };
  }

  function versionsOf<Part>(partOf: (schedule: Schedule) => Part): Versions<Part> {
    return { base: partOf(base), mine: partOf(mine), theirs: partOf(theirs) };
  }

  const lists = {
    tracks: mergeList(versionsOf(({ tracks }) => inOrder(tracks))),
    resources: mergeList(versionsOf(({ resources }) => resources)),
    steps: mergeList(versionsOf(({ steps }) => inOrder(steps))),
  };
  const sides = { keptBy: mine, deletedBy: theirs };
  const merged = {
    ...mine,
    tracks: lists.tracks.items,
    resources: lists.resources.items,
    steps: relinkRescued(lists.steps.items, sides, lists.steps.contested),
  };

  const conflicts: Conflict[] = [];
  for (const field of HEADER_FIELDS) {
    const { value, contested } = mergeValue(versionsOf((schedule) => schedule[field]));
    Object.assign(merged, { [field]: value });
    if (contested) conflicts.push({ part: 'header', id: field });
  }
  for (const part of ['tracks', 'resources', 'steps'] as const) {
    conflicts.push(...lists[part].contested.map(({ id, name }) => ({ part, id, name })));
  }
  return { ...mendLinks(merged, [mine, theirs]), conflicts };
}
