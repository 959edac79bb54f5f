import { FIRST_TRACK } from '../outline';
import { inOrder, LIMITS, type Schedule, type Track, trackColor } from '../schedule';
import { nameKey, numbered, withEnding } from './names';

const MAX_CHARS = LIMITS.trackNameChars;

/** Every schedule's tracks in one list, named and coloured so that they can be told apart. */
export function combineTracks(parts: Schedule[]): Track[] {
  const allTracks = parts.flatMap((part) => part.tracks);
  const titled = parts.flatMap((part) =>
    inOrder(part.tracks).map((track) => {
      const isVague = track.name === FIRST_TRACK || namesakes(track, allTracks).length > 1;
      return isVague ? { ...track, name: titledName(track, part) } : track;
    })
  );

  return titled.map((track, order) => {
    const twins = namesakes(track, titled);
    const name =
      twins.length > 1 ? numbered(track.name, twins.indexOf(track) + 1, MAX_CHARS) : track.name;
    return { ...track, name, order, color: trackColor(order) };
  });
}

function namesakes(track: Track, tracks: Track[]): Track[] {
  return tracks.filter((other) => nameKey(other.name) === nameKey(track.name));
}

/** "Gravy" for a schedule's main or only track, and "Gravy: Prep" for any other. */
function titledName(track: Track, { title, tracks }: Schedule): string {
  const isMain = tracks.length === 1 || track.name === FIRST_TRACK;
  const ending = isMain ? '' : `: ${withEnding(track.name, '', MAX_CHARS / 2)}`;
  return withEnding(title, ending, MAX_CHARS);
}
