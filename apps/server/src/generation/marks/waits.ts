import { anyOf, everywhere, pattern, rewrite, type Rewrite } from '../words/pattern';
import { VERB } from '../words/vocabulary';
import { secondsIn } from './lengths';
import { CLAUSE_END, LENGTH } from './marks';

const FORMS: Rewrite[] = [
  // "can't mop until I've vacuumed"
  [
    pattern`${anyOf("can'?t cannot don'?t do-not")}(?: start)? ([a-z ]+) (?:until|till)(?= [a-z])`,
    '$1 after',
  ],
  // "feed 2 hours later"
  [pattern`(?<=[,.] )([a-z ]+)(?<!then|and) (${LENGTH} later)${CLAUSE_END}`, '$2 $1'],
  // "2 hours later"
  [pattern`(${LENGTH}) later\b`, 'wait $1, then'],
  // "leave 30 min", unlike "leave 30 min early"
  [pattern`(?<=[,.] |then )leave(?= ${LENGTH}(?:${CLAUSE_END}| and | then ))`, 'let it sit'],
  // "flip after 10 min"
  [pattern`(?<=[,.] |then )([a-z ]+) after (${LENGTH})${CLAUSE_END}`, 'after $2, $1'],
];

const AFTER_A_WHILE = pattern`(?<=[,.] |then )after (${LENGTH})(?:,|(?= ${VERB}(?: |\.?$)))`;

/** Makes a step of each wait. In "roast 50 min, after 20 min baste" it runs during the roasting. */
export function withWaits(text: string): string {
  const worded = rewrite(text, FORMS);
  return worded.replace(everywhere(AFTER_A_WHILE), (_words, wait: string, at: number) => {
    const previous = worded.slice(0, at).match(everywhere(LENGTH))?.at(-1) ?? '';
    const endsSooner = secondsIn(wait) < secondsIn(previous);
    return `${endsSooner ? 'meanwhile ' : ''}wait ${wait}, then`;
  });
}
