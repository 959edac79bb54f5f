import { MAX_BATCH_IDS, type ScheduleSummary, type StoredSchedule } from '@meanwhile/contracts';
import { byId } from '@meanwhile/core';
import type { LocalData } from '../storage/local-data';
import type { SavedSchedule } from '../storage/records';
import type { SyncContext } from './context';
import { rebase } from './rebase';

/** Brings the device in line with the server's list, and fetches what has a new version. */
export async function pullSchedules(
  { api, local }: SyncContext,
  list: ScheduleSummary[]
): Promise<void> {
  const listed = byId(list);
  for (const saved of local.schedules.all()) {
    followAccess(local, saved, listed.get(saved.schedule.id));
  }

  let wantedIds = list.filter(({ id, version }) => isNews(local, id, version)).map(({ id }) => id);
  while (wantedIds.length > 0) {
    const { schedules, remainingIds } = await api.readSchedules(wantedIds.slice(0, MAX_BATCH_IDS));
    // One write at a time, so that taps are answered in between.
    for (const stored of schedules) await receiveSchedule(local, stored);
    wantedIds = [...remainingIds, ...wantedIds.slice(MAX_BATCH_IDS)];
  }
}

export async function receiveSchedule(local: LocalData, stored: StoredSchedule): Promise<void> {
  const { id } = stored.schedule;
  const saved = local.schedules.get(id);
  if (isNews(local, id, stored.version)) await local.schedules.put(id, rebase(saved, stored));
  else if (saved) followAccess(local, saved, stored);
}

// While a save awaits its reply, a new version may be that very save. Repeating it will tell.
function isNews({ schedules, removals }: LocalData, id: string, version: number): boolean {
  const saved = schedules.get(id);
  return !removals.get(id) && !saved?.queued?.sent && version > (saved?.version ?? 0);
}

/** No access means that the schedule was deleted or unshared. */
function followAccess(
  { schedules, drafts }: LocalData,
  saved: SavedSchedule,
  access: Pick<ScheduleSummary, 'role'> | undefined
): void {
  if (saved.version === 0) return;
  const { id } = saved.schedule;

  if (access) {
    const { role } = access;
    if (saved.gone || saved.role !== role) void schedules.put(id, { ...saved, role, gone: false });
  } else if (!saved.queued && !drafts.get(id)) {
    void schedules.remove(id);
  } else if (!saved.gone) {
    void schedules.put(id, { ...saved, gone: true });
  }
}
