import type { Entry } from '../../catalog/entry';
import type { FindByName } from '../../catalog/name-lookup';
import { isSpellingOf, keywords } from '../../catalog/words';
import { FOOD } from '../words/food';
import { anyOf, pattern } from '../words/pattern';
import { ACTIVITY } from '../words/vocabulary';
import { isFiller } from '../words/words';

const LOOSE_NAME = pattern`^(?:${FOOD}|${anyOf('workout run swim stretch tart pudding sandwich(?:es)? biscuits')})$`;

/** Finds what one word could mean when it is no entry's whole name, the likeliest first. */
export function createLooseLookup(
  entries: Entry[],
  findByName: FindByName
): (word: string) => Entry[] {
  const names = entries.flatMap((entry) =>
    [entry.title, ...entry.otherNames].map((name) => ({ entry, words: keywords(name) }))
  );

  const oneWordDishes = names.filter(({ entry, words }) => entry.role && words.length === 1);

  /** Those with the most such names come first. */
  function withNames(fits: (words: string[]) => boolean): Entry[] {
    const counts = new Map<Entry, number>();
    for (const { entry, words } of names) {
      if (fits(words)) counts.set(entry, (counts.get(entry) ?? 0) + 1);
    }
    return [...counts].sort(([, a], [, b]) => b - a).map(([entry]) => entry);
  }

  return (word) => {
    const [typed = ''] = keywords(word);
    if (LOOSE_NAME.test(word)) {
      return [
        findByName(`roast ${word}`) ?? [],
        withNames((words) => words.at(-1) === typed),
      ].flat();
    }
    if (isFiller(word)) return [];
    // "Transfect" is short for "transfect cells".
    const protocols = withNames((words) => words[0] === typed && words.at(-1) === 'cell');
    if (protocols.length > 0 || ACTIVITY.test(typed)) return protocols;
    // "Piza" is too short for `findByName` to forgive, but among dishes it can only be one thing.
    return oneWordDishes
      .filter(({ words }) => isSpellingOf(typed, words.join('')))
      .map(({ entry }) => entry);
  };
}
