import { isSame, mergeSchedules, reloadItems, type Schedule } from '@meanwhile/core';
import type { LocalData } from './local-data';
import type { SavedSchedule } from './records';
import { contentOf, queuedAgainst, serverCopyOf, withMerge } from './saved-schedule';

/** The user's changes to the saved schedules. Each resolves to whether the device has stored it. */
export type Library = {
  /** Takes a valid schedule. Given the one that it was edited from, it keeps what came meanwhile. */
  save: (schedule: Schedule, base?: Schedule) => Promise<boolean>;
  /** Deletes the schedule everywhere, or leaves it if it is another's. */
  remove: (scheduleId: string) => Promise<boolean>;
  /** Drops the device's copy with its edits, and tells the server nothing. */
  forget: (scheduleId: string) => Promise<boolean>;
  settleConflicts: (scheduleId: string, keep: 'mine' | 'theirs') => Promise<boolean>;
  dismissMerge: (scheduleId: string) => Promise<boolean>;
};

export function createLibrary({ schedules, drafts, removals }: LocalData): Library {
  function forget(scheduleId: string): Promise<boolean> {
    void drafts.remove(scheduleId);
    return schedules.remove(scheduleId);
  }

  return {
    save(schedule, base) {
      const saved = schedules.get(schedule.id);
      return schedules.put(
        schedule.id,
        saved ? edited(saved, schedule, base) : added(schedule, base)
      );
    },
    remove(scheduleId) {
      const saved = schedules.get(scheduleId);
      const mayBeOnServer = saved && (saved.version > 0 || saved.queued?.sent);
      if (mayBeOnServer) void removals.put(scheduleId, { scheduleId, role: saved.role });
      return forget(scheduleId);
    },
    forget,
    settleConflicts: (scheduleId, keep) =>
      schedules.update(scheduleId, keep === 'mine' ? withMineKept : withTheirsReloaded),
    dismissMerge: (scheduleId) =>
      schedules.update(scheduleId, (saved) => ({ ...saved, merged: undefined })),
  };
}

function added(schedule: Schedule, base?: Schedule): SavedSchedule {
  return {
    ...contentOf(schedule),
    savedAt: Date.now(),
    role: 'owner',
    version: 0,
    queued: { base, conflicts: [] },
    // It was saved once and has since been deleted, which an edit must not undo.
    gone: base !== undefined,
  };
}

function edited(saved: SavedSchedule, mine: Schedule, base = saved.schedule): SavedSchedule {
  const serverCopy = serverCopyOf(saved);
  const touched = { ...saved, savedAt: Date.now() };
  if (isSame(base, saved.schedule)) {
    return queuedAgainst(serverCopy, { ...touched, ...contentOf(mine), merged: undefined });
  }
  const merge = mergeSchedules({ base, mine: contentOf(mine).schedule, theirs: saved.schedule });
  return queuedAgainst(serverCopy, withMerge(touched, merge), merge.conflicts);
}

function withMineKept(saved: SavedSchedule): SavedSchedule {
  const merged = saved.merged?.unlinked.length ? saved.merged : undefined;
  return { ...saved, merged, queued: saved.queued && { ...saved.queued, conflicts: [] } };
}

function withTheirsReloaded(saved: SavedSchedule): SavedSchedule {
  if (!saved.queued?.base) return saved;
  const { base, conflicts } = saved.queued;
  const { schedule, unlinked } = reloadItems(conflicts, saved.schedule, base);
  const merged = unlinked.length > 0 ? { unlinked } : undefined;
  return queuedAgainst(base, { ...withMineKept(saved), ...contentOf(schedule), merged });
}
