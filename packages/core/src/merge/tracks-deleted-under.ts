import { byId, type NamedItem, type Schedule, type Track } from '../schedule';
import { isSameItem } from './is-same';
import type { Versions } from './merge-list';

/** A track that one side deleted and the other left alone is contested if a step on it is. */
export function tracksDeletedUnder(
  contestedSteps: NamedItem[],
  { base, mine, theirs }: Versions<Schedule>
): Track[] {
  const [contested, baseTracks] = [byId(contestedSteps), byId(base.tracks)];

  function keptOnlyBy(keeper: Schedule, deleter: Schedule): Track[] {
    const remaining = byId(deleter.tracks);
    const steps = keeper.steps.filter(({ id }) => contested.has(id));
    return keeper.tracks
      .filter((track) => !remaining.has(track.id) && isSameItem(track, baseTracks.get(track.id)))
      .filter((track) => steps.some(({ trackId }) => trackId === track.id));
  }

  return [...keptOnlyBy(mine, theirs), ...keptOnlyBy(theirs, mine)];
}
