import { isNeverLeft } from './attention';
import { startsAfresh, tendsWorkInHand } from './cues';
import type { Direction } from './directions';
import { thingsIn } from './things';

const MEANWHILE = [
  /\b(?:meanwhile|in the mean ?time|(?:while|whilst) (?:you wait|waiting))\b/,
  /^(?:at the same time|in parallel|during (?:this|that|the (?!last)(?:\S+ ){0,2}(?:incubation|spin|wait)))\b/,
];
const SECOND_VESSEL =
  /^in (?:another|a separate|a second) (?:\S+ ){0,2}(?:pan|pot|saucepan|skillet|bowl)\b/;
/** "While the rice cooks" and "as it is cooling", but not "while stirring" or "while still hot". */
const WHILE_IT_RUNS =
  /(?:\bwhile|\bwhilst|^as) ((?:[a-z']+ ){1,4}?)(?:bak|boil|brown|chill|cook|cool|dry|fry|heat|incubat|marinat|preheat|prov|rest|ris|roast|runn?|simmer|soak|spinn?|steam|steep|thaw)(?:e|e?s|ing)?\b/;
const OPENS_WITH_WHILE = /(?:^|: |^(?:and|now|then|next),? )(?:while|whilst|as)\b/;
/** "Chill while you make the icing". */
const LEAVES_RUNNING = /.\b(?:while|whilst) (?:you (?:make|prepare|cook)|making|preparing)\b/;

/** "Boil the pasta. Drain. Meanwhile…" looks back past the draining, but not much further. */
const REACH_STEPS = 3;

/** The earlier step that "meanwhile" or "while the rice cooks" points back to. */
export function runningBeside(
  { sentence }: Direction,
  earlier: Direction[]
): Direction | undefined {
  const last = earlier.at(-1);
  if (!last || tendsWorkInHand(sentence)) return undefined;
  if (LEAVES_RUNNING.test(last.sentence)) return last.isWaiting ? last : undefined;

  const subject = subjectOfWhile(sentence);
  if (!subject && !MEANWHILE.some((cue) => cue.test(sentence))) {
    // A second pan doesn't say that the first can be left alone.
    return last.isWaiting && SECOND_VESSEL.test(sentence) ? last : undefined;
  }

  const latestFirst = [...earlier].reverse();
  const named = latestFirst.find(({ things }) => subject?.some((thing) => things.includes(thing)));
  if (named?.isWaiting && named.isTimed) return named;
  return latestFirst.slice(0, REACH_STEPS).find(canBeLeft);
}

function subjectOfWhile(sentence: string): string[] | undefined {
  const [, subject] = WHILE_IT_RUNS.exec(sentence) ?? [];
  if (!subject || subject.startsWith('you ')) return undefined;
  // Coming last, the clause may only say when: "press the burger down while it cooks".
  return OPENS_WITH_WHILE.test(sentence) || startsAfresh(sentence) ? thingsIn(subject) : undefined;
}

function canBeLeft({ sentence, isWaiting, equipment }: Direction): boolean {
  return isWaiting || (equipment !== undefined && !isNeverLeft(sentence));
}
