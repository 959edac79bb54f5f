import { hasEnded, type RunStatus } from '@meanwhile/core';
import type { SavedRun } from './records';

export function outcomeOf(status: RunStatus): SavedRun['outcome'] {
  if (!hasEnded(status)) return undefined;
  const { state, endAt, elapsedSec, plannedSec } = status;
  return { finished: state === 'finished', endAt, elapsedSec, plannedSec };
}
