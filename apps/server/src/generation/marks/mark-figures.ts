import type { Category } from '@meanwhile/core';
import { markClocks } from './clocks';
import { markCountedNouns, markCounts, unmarkSamplesHandledAtOnce } from './counts';
import { markLengths } from './lengths';
import { expandShorthand } from './shorthand';
import { markSpans } from './spans';
import { withTimePoints } from './time-points';
import { withWaits } from './waits';

/** Marks the times of day, counts and lengths of a tidied prompt. */
export function markFigures(text: string, category: Category): string {
  const stages = [markClocks, markCounts, markLengths, markCountedNouns, markSpans, withWaits];
  const labStages = category === 'lab' ? [unmarkSamplesHandledAtOnce, withTimePoints] : [];
  return [...stages, ...labStages].reduce(
    (marked, stage) => stage(marked),
    expandShorthand(text, category)
  );
}
