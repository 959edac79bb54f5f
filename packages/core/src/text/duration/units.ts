import { DAY_SEC, HOUR_SEC, MINUTE_SEC } from '../../schedule';
import { wordList } from '../word-list';
import { isAttached, phrase, type Read, textAt, type Token } from './tokens';

const SPELLINGS: [number, string][] = [
  [1, `second seconds sec secs s "`],
  [MINUTE_SEC, `minute minutes minuts minuets mintues min mins mn m '`],
  [HOUR_SEC, 'hour hours hr hrs h hs'],
  [DAY_SEC, 'day days d'],
  [7 * DAY_SEC, 'week weeks wk wks'],
  [30 * DAY_SEC, 'month months'],
  [365 * DAY_SEC, 'year years'],
];

const UNIT_SEC = new Map(
  SPELLINGS.flatMap(([sec, words]) => words.split(' ').map((word) => [word, sec] as const))
);

/** What may stand between a figure and its unit: "10 more minutes", "a 15-min wait". */
const FILLERS = wordList('- + more additional extra further full whole good ish short quick');
const MOST_FILLERS = 2;

const TIMED = /\bfor (?:\S+ ){0,3}\S+$/;
const TRAVEL = /\b(?:run|sprint|swim|row|jog|walk|dash|freestyle|long|wide|deep|away|of)s?\b/;
const AFTER_PRIME_MINUTES = /^(?:$|[.,;:)@]|(?:at|in|on|each|then|with|rt|or until)\b)/;

type Check = (tokens: Token[], index: number) => boolean;

/** One-character units mean other things too, so each has a check that it means time here. */
const MEANS_TIME = new Map<string, Check>([
  // "3 M NaCl", "a 400m run", "6 m/s"
  ['m', (tokens, index) => isLowerCase(tokens, index) && !isDistance(tokens, index)],
  // "16S rRNA"
  ['s', (tokens, index) => isLowerCase(tokens, index) && !namesGene(tokens, index)],
  // "FeCl3·6H2O"
  ['h', (tokens, index) => isLowerCase(tokens, index) || !runsIntoFormula(tokens, index)],
  // "Figure 2d"
  ['d', followsFor],
  // A 10" pan
  ['"', followsFor],
  // "The 3' end"
  ["'", isPrimeForMinutes],
]);

/** The unit that follows a figure, as its seconds. */
export function unitAt(tokens: Token[], from: number): Read<number> | undefined {
  let index = from;
  while (index < from + MOST_FILLERS && FILLERS.has(textAt(tokens, index))) index += 1;
  if (textAt(tokens, index) === 'or' && ['so', 'more'].includes(textAt(tokens, index + 1))) {
    index += 2;
  }
  const word = textAt(tokens, index);
  const value = UNIT_SEC.get(word);
  if (!value || MEANS_TIME.get(word)?.(tokens, index) === false) return undefined;
  return { value, next: index + 1 };
}

function isLowerCase(tokens: Token[], index: number): boolean {
  return tokens[index]?.written === textAt(tokens, index);
}

function followsFor(tokens: Token[], index: number): boolean {
  return TIMED.test(phrase(tokens, index - 5, index));
}

function namesGene(tokens: Token[], index: number): boolean {
  return /^(?:r[dr]na|ribosomal|genes?|primers?|pcr)$/.test(textAt(tokens, index + 1));
}

function isPrimeForMinutes(tokens: Token[], index: number): boolean {
  const endsStrand = /\b5 ' (?:-|to)\W.*3$/.test(phrase(tokens, index - 20, index));
  return !endsStrand && AFTER_PRIME_MINUTES.test(phrase(tokens, index + 1, index + 3));
}

function isDistance(tokens: Token[], index: number): boolean {
  if (phrase(tokens, index + 1, index + 3) === '/ s') return true;
  const figure = Number(textAt(tokens, index - 1));
  if (figure >= 100 && figure % 50 === 0) return true;
  return figure % 25 === 0 && TRAVEL.test(phrase(tokens, index - 2, index + 2));
}

function runsIntoFormula(tokens: Token[], index: number): boolean {
  return isAttached(tokens, index + 1) && textAt(tokens, index + 1).startsWith('2');
}
