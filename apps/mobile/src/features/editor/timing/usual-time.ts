import { type Anchor, anchorTarget, offerStart, SECOND_MS } from '@meanwhile/core';

/** When a schedule of this length next starts, if it keeps to its usual time. */
export function usualStartAt(anchor: Anchor, totalSec: number, now: number): number {
  const { dueAt } = offerStart(anchorTarget(anchor, totalSec, now), totalSec, now);
  return dueAt - totalSec * SECOND_MS;
}
