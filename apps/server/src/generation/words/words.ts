import { anyOf, pattern } from './pattern';
import { FILLER } from './vocabulary';

const PROPER = pattern`^${anyOf(`aperol bradford brussels caesar coomassie french gibson gram greek irish
  moscow thai victoria yorkshire`)}`;

/** Lower-case words without accents: "Jalapeño push-ups" is jalapeno, push, ups. */
export function wordsOf(text: string): string[] {
  const unaccented = text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  return unaccented.replaceAll("'", '').match(/[\p{L}\d]+/gu) ?? [];
}

/** Enough of a word to match its other forms: bake, bakes, baked and baking are all "bak". */
export function stem(word: string): string {
  return word
    .replace(/(?<=..)ie[sd]?$/, 'y')
    .replace(/(?<=.[^s])s$/, '')
    .replace(/(?<=...)(ing|ed|(?<=ris)en)$/, '')
    .replace(/(?<=...)e$|(?<=....[st])ion$/, '')
    .replace(/(?<=..)([a-z])\1$/, '$1');
}

export function isFiller(word: string): boolean {
  return FILLER.test(word) || /^\d+$/.test(word);
}

/** The stems of the words that carry a phrase's meaning. */
export function stemsOf(text: string): string[] {
  return wordsOf(text)
    .filter((word) => !isFiller(word))
    .map(stem);
}

export function countShared(a: string[], b: string[]): number {
  return a.filter((word) => b.includes(word)).length;
}

export function singular(noun: string): string {
  return noun
    .replace(/people$/i, 'person')
    .replace(/\bmice$/i, 'mouse')
    .replace(/(?<=hal|loa|shel)ves$/i, 'f')
    .replace(/(?<=t|r)ies$/i, 'y')
    .replace(/(?<=sh|ch|ss|x)es$|(?<!s)s$/i, '');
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
