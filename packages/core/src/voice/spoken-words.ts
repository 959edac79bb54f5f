import { plainLetters } from '../schedule';

const NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty'.split(
    ' '
  );

const FIGURES = new Map(NUMBER_WORDS.map((word, value) => [word, String(value)]));

/** Words as they sound: no case, accents or punctuation, and "two" the same as "2". */
export function spokenWords(text: string): string[] {
  const words = plainLetters(text).match(/\p{L}+|\d+/gu) ?? [];
  return words.map((word) => FIGURES.get(word) ?? word);
}
