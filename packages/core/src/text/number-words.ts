import { wordList } from './word-list';

export const BELOW_TWENTY = `one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`;
export const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

export const NUMBER_WORDS: ReadonlyMap<string, number> = new Map([
  ...Array.from(wordList(BELOW_TWENTY), (word, index) => [word, index + 1] as const),
  ...Array.from(wordList(TENS), (word, index) => [word, (index + 2) * 10] as const),
]);
