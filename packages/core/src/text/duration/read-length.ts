import { MINUTE_SEC, type Step } from '../../schedule';
import { readDuration } from './read-duration';

export type Length = Pick<Step, 'durationSec' | 'variable' | 'minSec' | 'maxSec'> & {
  /** The text gave no length, so this one is a default. */
  guessed: boolean;
};

export function readLength(text: string): Length {
  const { minSec, maxSec } = readDuration(text) ?? {};
  if (minSec === undefined || maxSec === undefined) {
    return { durationSec: 5 * MINUTE_SEC, variable: true, guessed: true };
  }
  if (minSec === maxSec) {
    return { durationSec: minSec, variable: /\b(about|until)\b/i.test(text), guessed: false };
  }
  const durationSec = Math.round((minSec + maxSec) / 2);
  return { durationSec, variable: true, minSec, maxSec, guessed: false };
}
