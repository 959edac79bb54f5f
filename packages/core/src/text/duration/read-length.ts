import { LIMITS, MINUTE_SEC, type Step } from '../../schedule';
import { boundsOf, readParts } from './parts';

export type Length = Pick<Step, 'durationSec' | 'variable' | 'minSec' | 'maxSec'> & {
  /** The text gave no figure, so this length is a guess. */
  guessed: boolean;
};

/** The length of a step whose text gives none. */
export const USUAL_GUESS_SEC = 5 * MINUTE_SEC;
const UNTIL = /\b(?:untill?|till?)\b/i;

/** The length of the step that a sentence describes. */
export function readLength(text: string): Length {
  const parts = readParts(text);
  const durationSec = parts.reduce((sum, part) => sum + part.estimateSec, 0);
  if (parts.length === 0 || durationSec > LIMITS.lengthSec) {
    return { durationSec: USUAL_GUESS_SEC, variable: true, guessed: true };
  }
  if (parts.some((part) => part.vague)) return { durationSec, variable: true, guessed: true };

  const bounds = boundsOf(parts);
  if (bounds.minSec !== bounds.maxSec) {
    return { durationSec, variable: true, ...bounds, guessed: false };
  }
  const variable = parts.some((part) => part.rough) || UNTIL.test(text);
  return { durationSec, variable, guessed: false };
}
