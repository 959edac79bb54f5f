import { boundsOf, readParts } from './parts';

export type Duration = { minSec?: number; maxSec?: number };

/** The least and most time that a sentence states, or nothing if it gives no figure. */
export function readDuration(text: string): Duration | undefined {
  const parts = readParts(text).filter((part) => !part.vague);
  return parts.length > 0 ? boundsOf(parts) : undefined;
}
