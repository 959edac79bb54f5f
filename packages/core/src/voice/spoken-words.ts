import { plainLetters } from '../schedule';
import { NUMBER_WORDS } from '../text/number-words';

const FIGURES = new Map([['zero', 0], ...NUMBER_WORDS]);

/** Words as they sound: no case, accents or punctuation, and "two" the same as "2". */
export function spokenWords(text: string): string[] {
  const words = plainLetters(text).match(/\p{L}+|\d+/gu) ?? [];
  return words.map((word) => String(FIGURES.get(word) ?? word));
}
