import type { Entry } from '../../catalog/entry';
import { createNameLookup } from '../../catalog/name-lookup';
import { isSpellingOf, keywords } from '../../catalog/words';
import { FOOD } from '../words/category';
import { anyOf, pattern } from '../words/pattern';
import { ACTIVITY } from '../words/vocabulary';
import { isFiller, stem } from '../words/words';

/** A run of a clause's words, and the entry that it names, if any. */
export type Phrase = {
  words: string;
  entry?: Entry;
  /** What a loose word such as "potatoes" could mean, the likeliest first. */
  choices?: Entry[];
};

export type EntryFinder = { entries: Entry[]; phrasesIn(text: string): Phrase[] };

const LONGEST_NAME_WORDS = 5;
/** No name begins or ends with one of these. */
const JOINER = pattern`^${anyOf('i a an and the of with in on for plus or')}$`;
const LOOSE_NAME = pattern`^(?:${FOOD}|${anyOf('workout run swim stretch party tart pudding sandwich(?:es)? biscuits')})$`;

export function createEntryFinder(entries: Entry[]): EntryFinder {
  const findByName = createNameLookup(entries);
  const nameWords = new Map(
    entries.map((entry) => [entry, [entry.title, ...entry.otherNames].map(keywords)])
  );
  const shortDishNames = [...nameWords].flatMap(([entry, names]) =>
    names.flatMap(([name, second]) => (entry.role && name && !second ? { name, entry } : []))
  );

  function longestName(words: string[]): Phrase | undefined {
    for (let count = Math.min(words.length, LONGEST_NAME_WORDS); count > 0; count -= 1) {
      const name = words.slice(0, count);
      if ([name[0], name.at(-1)].some((end = '') => JOINER.test(end))) continue;
      const entry = findByName(name.join(' '));
      if (entry) return { words: name.join(' '), entry };
    }
    return undefined;
  }

  /** The entries whose names end in a word: its roast, then those with most such names. */
  function endingIn(word: string): Entry[] {
    const wanted = stem(word.toLowerCase().replace(/^veg.*/, 'vegetable'));
    const score = (entry: Entry): number =>
      (nameWords.get(entry) ?? []).filter((name) => stem(name.at(-1) ?? '') === wanted).length;
    const namesakes = entries
      .filter((entry) => score(entry) > 0)
      .sort((a, b) => score(b) - score(a));
    return [findByName(`roast ${word}`) ?? [], namesakes].flat();
  }

  /** "Transfect" is short for "transfect cells". */
  function doneToCells(verb: string): Entry[] {
    const isShortFor = (name: string[]): boolean =>
      name[0] === verb.toLowerCase() && name.at(-1) === 'cell';
    return entries.filter((entry) => nameWords.get(entry)?.some(isShortFor));
  }

  /** "Piza" is too short for the lookup to forgive, but among dishes it can only be one thing. */
  function misspelt(word: string): Entry[] {
    const [typed = ''] = keywords(word);
    if (isFiller(word) || ACTIVITY.test(typed)) return [];
    return shortDishNames.filter(({ name }) => isSpellingOf(typed, name)).map(({ entry }) => entry);
  }

  function phrasesIn(text: string): Phrase[] {
    const words = text.split(/[\s()]+/).filter((word) => /[\p{L}\d]/u.test(word));
    const phrases: Phrase[] = [];
    while (words[0]) {
      const choices = LOOSE_NAME.test(words[0])
        ? endingIn(words[0])
        : [...doneToCells(words[0]), ...misspelt(words[0])];
      const phrase = longestName(words) ?? { words: words[0], entry: choices[0], choices };
      phrases.push(phrase);
      words.splice(0, phrase.words.split(' ').length);
    }
    return phrases;
  }

  return { entries, phrasesIn };
}
