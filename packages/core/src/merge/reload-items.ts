import { byId, inOrder, type NamedItem, type Schedule } from '../schedule';
import type { Conflict } from './conflict';
import { type Mended, mendLinks } from './mend-links';
import { interleave } from './merge-list';
import { relinkRescued } from './relink-rescued';

/** Settles conflicts their way. Every other change of mine stays. */
export function reloadItems(conflicts: Conflict[], mine: Schedule, theirs: Schedule): Mended {
  const contested = (part: Conflict['part']): Conflict[] =>
    conflicts.filter((conflict) => conflict.part === part);

  const steps = reloadList(contested('steps'), inOrder(mine.steps), inOrder(theirs.steps));
  const reloaded = {
    ...mine,
    tracks: reloadList(contested('tracks'), inOrder(mine.tracks), inOrder(theirs.tracks)),
    resources: reloadList(contested('resources'), mine.resources, theirs.resources),
    steps: relinkRescued(steps, { keptBy: theirs, deletedBy: mine }, conflicts),
  };
  for (const { part, id } of conflicts) {
    if (part === 'header') Object.assign(reloaded, { [id]: theirs[id] });
  }
  return mendLinks(reloaded, [mine, theirs]);
}

function reloadList<Item extends NamedItem>(
  conflicts: Conflict[],
  mine: Item[],
  theirs: Item[]
): Item[] {
  const [contested, mineById, theirsById] = [byId(conflicts), byId(mine), byId(theirs)];
  return interleave(mine, theirs).flatMap(
    ({ id }) => (contested.has(id) ? theirsById : mineById).get(id) ?? []
  );
}
