import { hasRight } from '@meanwhile/contracts';
import type { SavedSchedule } from '../storage/records';

/** All but the first two wait for the user. */
export type SyncState = 'synced' | 'queued' | 'conflict' | 'needsFixing' | 'gone' | 'viewOnly';

export function syncStateOf({ gone, queued, role, totalSec }: SavedSchedule): SyncState {
  if (gone) return 'gone';
  if (!queued) return 'synced';
  if (!hasRight(role, 'edit')) return 'viewOnly';
  if (queued.conflicts.length > 0) return 'conflict';
  return totalSec === undefined ? 'needsFixing' : 'queued';
}

/** Whether it has edits that the server will never take. */
export function isStranded(saved: SavedSchedule): boolean {
  return ['gone', 'viewOnly'].includes(syncStateOf(saved));
}
