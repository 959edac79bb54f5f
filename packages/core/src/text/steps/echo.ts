import { findLengths } from '../duration/mentions';
import type { Length } from '../duration/read-length';

const LOOKS_BACK = /^(?:after|at|once|when)\b/i;
const LEAD_IN = /^\w+(?: the| those| these| about)?$/;

/**
 * In "Simmer for 2 hours. After 2 hours, add the peas", the second sentence only echoes the first
 * one's length. Gives a sentence without such an opening, so that the time isn't spent twice.
 */
export function withoutEcho(sentence: string, before: Length | undefined): string {
  if (!before || before.guessed || !LOOKS_BACK.test(sentence)) return sentence;
  const [first] = findLengths(sentence);
  if (!first || !LEAD_IN.test(first.before)) return sentence;
  const isOver = first.minSec <= (before.maxSec ?? before.durationSec);
  return isOver ? sentence.slice(first.end) : sentence;
}
