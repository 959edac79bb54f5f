import { anyOf, everywhere, pattern } from '../words/pattern';
import { secondsIn } from './lengths';
import { CLAUSE_END, LENGTH, mark, markAll, unmark } from './marks';

const FOR_LENGTH = /\{for_[^}]*\}/;

const EVERY_FOR = pattern`\bevery (${LENGTH})([^,.{\n]*),? (${FOR_LENGTH})`;
/** "Study 2 h with a 10 min break every 30 min". Stirring is only a detail. */
const INTERRUPTED = pattern`(${LENGTH})([^,.{\n]*?)(?:,? and|,? with|,) (?!stir|\w+ing )
  ((?:(?:take )?(?:an? )?${LENGTH})?[^,.{\n]+) every (${LENGTH})(?: \( (${LENGTH}) \))?${CLAUSE_END}`;
const NO_TIME = mark('length', '0 sec');
const ASIDES = pattern`(?<=\b(?:every|(?:the|at) (?:last|first)) )${LENGTH}`;

const SPANS = [
  pattern`${anyOf('repeat(?:ed|ing)? alternat(?:e|ing)')}(?: that| this| them)? ${FOR_LENGTH}`,
  pattern`${LENGTH}(?: of)?(?= alternating)`,
  pattern`(?<=${LENGTH}[^.\n]*${LENGTH}(?: (?!and|then)[a-z]+){0,2},? )(?<!\{for_[^{]*)${FOR_LENGTH}(?: total)?(?:${CLAUSE_END}|(?= then))`,
  pattern`(?<=${FOR_LENGTH},? )${FOR_LENGTH}`,
];

/** Marks as counts the lengths that say how long to keep repeating: "… for 20 minutes". */
export function markSpans(text: string): string {
  const counted = withInterruptions(text).replace(
    everywhere(EVERY_FOR),
    (_words, each: string, between: string, span: string) => {
      const times = Math.floor(secondsIn(span) / Math.max(secondsIn(each), 1));
      return `${mark('count', `${times} x`)} ${each}${between}`;
    }
  );
  return markAll(counted, 'count', SPANS).replace(everywhere(ASIDES), unmark);
}

/** Cuts a long step into spells, with what is done every so often between them. */
function withInterruptions(text: string): string {
  return text.replace(
    everywhere(INTERRUPTED),
    (
      words,
      whole: string,
      detail: string,
      interruption: string,
      spell: string,
      takes: string = NO_TIME
    ) => {
      const times = secondsIn(whole) / secondsIn(spell);
      if (!Number.isInteger(times) || times < 2) return words;
      const length = LENGTH.test(interruption) ? '' : ` ${takes}`;
      return `${spell}${detail} ${mark('count', `${times} x each`)}, ${interruption}${length} between`;
    }
  );
}
