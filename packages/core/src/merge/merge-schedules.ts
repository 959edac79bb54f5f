import { inOrder, type Schedule } from '../schedule';
import { type Conflict, HEADER_FIELDS } from './conflict';
import { isSame } from './is-same';
import { type Mended, mendLinks } from './mend-links';
import { mergeList, mergeValue, type Versions } from './merge-list';
import { relinkRescued } from './relink-rescued';
import { tracksDeletedUnder } from './tracks-deleted-under';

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
  lists.tracks.contested.push(...tracksDeletedUnder(lists.steps.contested, { base, mine, theirs }));
  const merged = { ...mine, tracks: lists.tracks.items, resources: lists.resources.items };

  const conflicts: Conflict[] = [];
  for (const field of HEADER_FIELDS) {
    const { value, contested } = mergeValue(versionsOf((schedule) => schedule[field]));
    Object.assign(merged, { [field]: value });
    if (contested) conflicts.push({ part: 'header', id: field });
  }
  for (const part of ['tracks', 'resources', 'steps'] as const) {
    conflicts.push(...lists[part].contested.map(({ id, name }) => ({ part, id, name })));
  }
  merged.steps = relinkRescued(lists.steps.items, { keptBy: mine, deletedBy: theirs }, conflicts);
  return { ...mendLinks(merged, [mine, theirs]), conflicts };
}
