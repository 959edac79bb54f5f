import type { Entry } from '../../catalog/entry';
import { createNameLookup, type FindByName } from '../../catalog/name-lookup';
import { anyOf, pattern } from '../words/pattern';
import { createLooseLookup } from './loose-names';

/** A run of a clause's words, and the entry that it names, if any. */
export type Phrase = {
  words: string;
  entry?: Entry;
  /** What a loose word such as "potatoes" could mean, the likeliest first. */
  choices?: Entry[];
};

export type EntryFinder = {
  entries: Entry[];
  findByName: FindByName;
  phrasesIn(text: string): Phrase[];
};

const LONGEST_NAME_WORDS = 5;

/** No name begins or ends with one of these. */
const JOINER = pattern`^${anyOf('i a an and the of with in on for plus or')}$`;

const AND = pattern`${anyOf('and n with')}|&`;

/** "Turkey and gravy" is not turkey gravy, though "mac and cheese" is macaroni cheese. */
function listsTwoThings(words: string[], { title, otherNames }: Entry): boolean {
  return words.some((word) => AND.test(word)) && !AND.test([title, ...otherNames].join(' '));
}

export function createEntryFinder(entries: Entry[]): EntryFinder {
  const findByName = createNameLookup(entries);
  const choicesFor = createLooseLookup(entries, findByName);

  /** The longest name that these words begin with, or else the first of them. */
  function firstPhrase(words: string[]): Phrase {
    const [first = ''] = words;
    if (JOINER.test(first)) return { words: first };
    for (let name = words.slice(0, LONGEST_NAME_WORDS); name.length > 0; name = name.slice(0, -1)) {
      const entry = JOINER.test(name.at(-1) ?? '') ? undefined : findByName(name.join(' '));
      if (entry && !listsTwoThings(name, entry)) return { words: name.join(' '), entry };
    }
    const choices = choicesFor(first);
    return { words: first, entry: choices[0], choices };
  }

  function phrasesIn(text: string): Phrase[] {
    const words = text.split(/[\s()]+/).filter((word) => /[\p{L}\d]/u.test(word));
    const phrases: Phrase[] = [];
    while (words.length > 0) {
      const phrase = firstPhrase(words);
      phrases.push(phrase);
      words.splice(0, phrase.words.split(' ').length);
    }
    return phrases;
  }

  return { entries, findByName, phrasesIn };
}
