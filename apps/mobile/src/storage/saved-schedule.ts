import {
  type Conflict,
  isSame,
  type Merge,
  openConflicts,
  parseSchedule,
  planSchedule,
  type Schedule,
} from '@meanwhile/core';
import type { SavedSchedule } from './records';

/** Tidied as the server would tidy it, so that the server's copy never looks like another's edit. */
export function contentOf(schedule: Schedule): Pick<SavedSchedule, 'schedule' | 'totalSec'> {
  const parsed = parseSchedule(schedule);
  if (!parsed.ok) return { schedule, totalSec: undefined };
  return { schedule: parsed.schedule, totalSec: planSchedule(parsed.schedule).totalSec };
}

/** What the server has at `version`, as far as the device knows. */
export function serverCopyOf({ schedule, queued }: SavedSchedule): Schedule | undefined {
  return queued ? queued.base : schedule;
}

/** In the queue for as long as it differs from the server's copy, or a save awaits its reply. */
export function queuedAgainst(
  base: Schedule | undefined,
  saved: SavedSchedule,
  newConflicts: Conflict[] = []
): SavedSchedule {
  const { sent, conflicts = [] } = saved.queued ?? {};
  if (!sent && isSame(saved.schedule, base)) return { ...saved, queued: undefined };
  const open = base ? openConflicts([...conflicts, ...newConflicts], saved.schedule, base) : [];
  return { ...saved, queued: { base, sent, conflicts: open } };
}

/** With a merge's content, and the news of it. */
export function withMerge(saved: SavedSchedule, { schedule, unlinked }: Merge): SavedSchedule {
  const unread = saved.merged?.unlinked ?? [];
  const merged = { unlinked: [...new Set([...unread, ...unlinked])] };
  return { ...saved, ...contentOf(schedule), merged };
}
