import { findLengths } from '../duration/mentions';
import type { Length } from '../duration/read-length';

const LOOKS_BACK = /^(?:after|at|once|when)\b/i;
const LEAD_IN = /^\w+(?: the| those| these| about| around)?$/;
/** "Stew 2 hours. Stir now and then. After 2 hours…" is an echo still. */
const REACH_STEPS = 3;

/**
 * In "Simmer for 2 hours. After 2 hours, add the peas", the second sentence only echoes the first
 * one's length. Gives a sentence without such an opening, so that the time isn't spent twice.
 */
export function withoutEcho(sentence: string, earlier: Length[]): string {
  if (!LOOKS_BACK.test(sentence)) return sentence;
  const [first] = findLengths(sentence);
  if (!first || !LEAD_IN.test(first.before)) return sentence;
  const last = earlier.at(-1);
  const isOver = last && !last.guessed && first.minSec <= (last.maxSec ?? last.durationSec);
  const isRepeated = earlier
    .slice(-REACH_STEPS)
    .some((length) => !length.guessed && first.minSec === (length.minSec ?? length.durationSec));
  return isOver || isRepeated ? sentence.slice(first.end) : sentence;
}
