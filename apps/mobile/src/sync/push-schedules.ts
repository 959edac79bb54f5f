import { hasRight } from '@meanwhile/contracts';
import { isSame, type Schedule } from '@meanwhile/core';
import { ApiError, errorCodeOf } from '../api/api-error';
import type { Removal, SavedSchedule } from '../storage/records';
import { queuedAgainst } from '../storage/saved-schedule';
import type { SyncContext } from './context';
import { rebase } from './rebase';
import { syncStateOf } from './sync-state';

export function needsPush(saved: SavedSchedule): boolean {
  return saved.queued?.sent !== undefined || syncStateOf(saved) === 'queued';
}

/** Sends one save. Edits made while it is under way stay queued for the next. */
export async function pushSchedule({ api, local, newId }: SyncContext, id: string): Promise<void> {
  const { schedules } = local;
  const saved = schedules.get(id);
  if (!saved?.queued || !needsPush(saved)) return;

  const sent = saved.queued.sent ?? { mutationId: newId(), schedule: saved.schedule };
  await schedules.put(id, { ...saved, queued: { ...saved.queued, sent } });
  try {
    const { version } = await api.saveSchedule({ ...sent, baseVersion: saved.version });
    await schedules.update(id, (now) =>
      queuedAgainst(sent.schedule, { ...answered(now), version })
    );
  } catch (error) {
    await schedules.update(id, (now) => afterRefusal(answered(now), sent.schedule, error));
  }
}

function answered(saved: SavedSchedule): SavedSchedule {
  return { ...saved, queued: saved.queued && { ...saved.queued, sent: undefined } };
}

/** Throws again unless the error is the server's last word on this save. */
function afterRefusal(saved: SavedSchedule, sent: Schedule, error: unknown): SavedSchedule {
  if (error instanceof ApiError && error.reply?.current) return rebase(saved, error.reply.current);
  switch (errorCodeOf(error)) {
    case 'notFound':
      return { ...saved, gone: true };
    case 'forbidden':
      return { ...saved, role: 'view' };
    case 'invalidSchedule':
      return isSame(saved.schedule, sent) ? { ...saved, totalSec: undefined } : saved;
    default:
      throw error;
  }
}

export async function pushRemoval(
  { api, local }: SyncContext,
  userId: string,
  { scheduleId, role }: Removal
): Promise<void> {
  try {
    if (hasRight(role, 'delete')) await api.deleteSchedule(scheduleId);
    else await api.removeCollaborator(scheduleId, userId);
  } catch (error) {
    if (errorCodeOf(error) !== 'notFound') throw error;
  }
  await local.removals.remove(scheduleId);
}
