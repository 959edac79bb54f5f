import { plainLetters, stem } from '@meanwhile/core';
import { anyOf, pattern } from './pattern';
import { FILLER } from './vocabulary';

const PROPER = pattern`^${anyOf(`aperol bradford brussels caesar coomassie french gibson gram greek irish
  moscow thai victoria yorkshire`)}`;

/** Forms that no trimming of an ending leads back to their verb. */
const IRREGULAR = new Map(
  Object.entries({
    swept: 'sweep',
    fed: 'feed',
    hung: 'hang',
    spun: 'spin',
    eaten: 'eat',
    mown: 'mow',
    taken: 'take',
    bought: 'buy',
    written: 'write',
    recovery: 'recover',
  })
);

/** Lower-case words without accents: "Jalapeño push-ups" is jalapeno, push, ups. */
export function wordsOf(text: string): string[] {
  return plainLetters(text).match(/[\p{L}\d]+/gu) ?? [];
}

export function isFiller(word: string): boolean {
  return FILLER.test(word) || /^\d+$/.test(word);
}

/** The stems of the words that carry a phrase's meaning. */
export function stemsOf(text: string): string[] {
  return wordsOf(text)
    .filter((word) => !isFiller(word))
    .map((word) => stem(IRREGULAR.get(word) ?? word));
}

export function countShared(a: string[], b: string[]): number {
  return a.filter((word) => b.includes(word)).length;
}

export function inWords(items: string[]): string {
  return new Intl.ListFormat('en-GB').format(items);
}

/** "Roast potatoes" as it is written in the middle of a sentence. */
export function inSentence(name: string): string {
  return PROPER.test(name)
    ? name
    : name.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
}
