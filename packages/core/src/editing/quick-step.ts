import type { Step } from '../schedule';
import { findLengths, readLength } from '../text';

export type QuickStep = Pick<Step, 'name' | 'durationSec' | 'variable' | 'minSec' | 'maxSec'>;

/** What joins a name to the length after it: "Boil for about", "Boil –", "Boil (". */
const BEFORE_LENGTH = /(?:[\s,:(~–—-]|\b(?:for|about|around|roughly|at least|up to)\b)+$/i;
/** What joins a length to the name after it: "10 min of stretching". */
const AFTER_LENGTH = /^(?:[\s,:.)–—-]|(?:of|for)\b)+/i;

/** A step from one typed line: "Boil potatoes 20 min" is "Boil potatoes", 20 minutes long. */
export function readQuickStep(line: string): QuickStep {
  const text = line.trim();
  const { guessed, ...length } = readLength(text);
  return { name: guessed ? text : withoutLength(text, length.durationSec), ...length };
}

/** Only a lone length at either end can go without spoiling the sentence. */
function withoutLength(text: string, durationSec: number): string {
  const [mention, ...others] = findLengths(text);
  if (!mention || others.length > 0) return text;
  const before = text.slice(0, mention.start).replace(BEFORE_LENGTH, '');
  const after = text.slice(mention.end).replace(AFTER_LENGTH, '');
  const isAtOneEnd = (before === '') !== (after === '');
  // "Wash 3 x 5 min" lasts 15 minutes, and "Wash 3 x" would be no name.
  const isWholeLength = durationSec <= mention.maxSec;
  return isAtOneEnd && isWholeLength ? before + after : text;
}
