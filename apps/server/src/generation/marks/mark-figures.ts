import type { Category } from '@meanwhile/core';
import { markClocks } from './clocks';
import { markCountedNouns, markCounts } from './counts';
import { markLengths } from './lengths';
import { expandShorthand } from './shorthand';
import { markSpans } from './spans';

/** Marks the times of day, counts and lengths of a tidied prompt. */
export function markFigures(text: string, category: Category): string {
  const stages = [markClocks, markCounts, markLengths, markCountedNouns, markSpans];
  return stages.reduce((marked, stage) => stage(marked), expandShorthand(text, category));
}
