import { anyOf, everywhere, pattern } from '../words/pattern';
import { lengthIn } from './lengths';
import { CLAUSE_END, LENGTH, mark, markAll, unmark } from './marks';

const FOR_LENGTH = /\{for_[^}]*\}/;

const EVERY_FOR = pattern`\bevery (${LENGTH})([^,.{\n]*),? (${FOR_LENGTH})`;
const LATER = pattern`(${LENGTH}) later\b`;
const AFTER_A_WAIT = pattern`(?<=[,.] |then )([a-z ]+) after (${LENGTH})${CLAUSE_END}`;
const ASIDES = pattern`(?<=\b(?:every|(?:the|at) (?:last|first)) )${LENGTH}`;

const SPANS = [
  pattern`${anyOf('repeat(?:ed|ing)? alternat(?:e|ing)')}(?: that| this| them)? ${FOR_LENGTH}`,
  pattern`${LENGTH}(?: of)?(?= alternating)`,
  pattern`(?<=${LENGTH}[^.\n]*${LENGTH}(?: (?!and|then)[a-z]+){0,2},? )(?<!\{for_[^{]*)${FOR_LENGTH}(?: total)?(?:${CLAUSE_END}|(?= then))`,
  pattern`(?<=${FOR_LENGTH},? )${FOR_LENGTH}`,
];

/** Marks as counts the lengths that say how long to keep repeating: "… for 20 minutes". */
export function markSpans(text: string): string {
  const counted = text.replace(
    everywhere(EVERY_FOR),
    (_words, each: string, between: string, span: string) => {
      const times = Math.floor(seconds(span) / Math.max(seconds(each), 1));
      return `${mark('count', `${times} x`)} ${each}${between}`;
    }
  );
  return markAll(counted, 'count', SPANS)
    .replace(everywhere(LATER), 'wait $1, then')
    .replace(everywhere(AFTER_A_WAIT), 'wait $2, then $1')
    .replace(everywhere(ASIDES), unmark);
}

function seconds(lengthMark: string): number {
  return lengthIn(lengthMark)?.durationSec ?? 0;
}
