import type { StoredSchedule } from '@meanwhile/contracts';
import { createSchedule, mergeSchedules, planSchedule } from '@meanwhile/core';
import type { SavedSchedule } from '../storage/records';
import { queuedAgainst, withMerge } from '../storage/saved-schedule';

/** The server's copy, with the edits that are queued on the device merged into it. */
export function rebase(saved: SavedSchedule | undefined, stored: StoredSchedule): SavedSchedule {
  const { schedule: theirs, version, role, updatedAt } = stored;
  if (!saved?.queued) {
    const { totalSec } = planSchedule(theirs);
    return { schedule: theirs, totalSec, savedAt: updatedAt, role, version, merged: saved?.merged };
  }

  const base = saved.queued.base ?? createSchedule({ id: theirs.id });
  const merge = mergeSchedules({ base, mine: saved.schedule, theirs });
  const merged = withMerge({ ...saved, role, version, gone: false }, merge);
  return queuedAgainst(theirs, merged, merge.conflicts);
}
