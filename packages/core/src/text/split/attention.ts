import { MINUTE_SEC } from '../../schedule';
import { wordsOf } from '../steps/actions';
import { wordList } from '../word-list';

const WAITING_WORDS = wordList(`
  allow autoclave bake boil braise centrifugation centrifuge chill cool defrost equilibrate ferment freeze
  incubate infuse leave let marinate microwave occasionally parboil poach proof prove refrigerate
  rest rise roast simmer soak spin stand steam steep thaw wait
`);
/** The same words where nobody waits: "the rest of the flour", "carve the roast". */
const AS_NOUNS =
  /\b(?:the|your) (?:rest|roast|steam)\b|\b(?:for|release) steam\b|\b(?:spin|centrifuge) (?:column|tube)|\bstand mixer|\bcool water/g;
const COOKS_BY_ITSELF =
  /\bcover and cook\b|\bcook\b.*\b(?:package|packet|al dente|boiling|covered)\b/;
const NEVER_LEFT = /\b(?:constantly|continuously|continually|all the time|by hand)\b/;

/** Nobody stands over a pan or a tube for this long unless the text says so. */
const LONG_SEC = 20 * MINUTE_SEC;
/** Past this, "stirring constantly" is a machine's job. */
const LONGEST_BY_HAND_SEC = 45 * MINUTE_SEC;

export function isNeverLeft(sentence: string): boolean {
  return NEVER_LEFT.test(sentence);
}

/** Whether a step runs by itself. When unsure it is hands-on, so that one person can keep up. */
export function isWaiting(sentence: string, durationSec: number): boolean {
  if (isNeverLeft(sentence)) return durationSec > LONGEST_BY_HAND_SEC;
  if (durationSec >= LONG_SEC || COOKS_BY_ITSELF.test(sentence)) return true;
  return wordsOf(sentence.replace(AS_NOUNS, '')).some((word) => WAITING_WORDS.has(word));
}
