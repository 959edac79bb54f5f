import { isVerb, wordsOf } from '../steps/actions';
import { singular } from '../word-forms';
import { wordList } from '../word-list';

const SMALL_WORDS = wordList(`
  about after again all also and another any are aside before but down each few for from half has
  have hour into its just least little meantime meanwhile min minute more not off once one onto other out
  over per sec second should some than that the their them then they this three through time
  together too two under until very well when while will with you your
`);

const DESCRIPTIONS = wordList(`
  big black cold done extra fresh golden good high hot large low medium olive ready small smooth
  soft tender thick thin
`);

/** Every part of a job has its own, so naming one again ties nothing together. */
const STAPLES = wordList(`
  bowl cup flour gram lid oil pan pepper piece pinch pot saucepan side skillet sugar tablespoon tbsp
  teaspoon temperature tsp water
`);

/** What things get called later on: the spaghetti is "the pasta", the batter becomes "the cake". */
export const GENERAL_NAMES = wordList(`
  batter bird bread cake cookie crust dough fish loaf meat noodle pasta pastry sample veg vegetable
`);

/** What a sentence works on, in the singular: "potato" and "garlic", but not "salt" or "pan". */
export function thingsIn(sentence: string): string[] {
  return wordsOf(sentence)
    .filter((word, index, words) => words[index - 1] === 'the' || !isAction(word))
    .filter((word) => !SMALL_WORDS.has(word) && !/..(?:ed|ly)$/.test(word))
    .map(singular)
    .filter((word) => word.length > 2 && !isCommonplace(word));
}

function isAction(word: string): boolean {
  return isVerb(word) || word.endsWith('ing');
}

function isCommonplace(word: string): boolean {
  return SMALL_WORDS.has(word) || DESCRIPTIONS.has(word) || STAPLES.has(word);
}
