import { copySchedule, parseSchedule, type Schedule } from '@meanwhile/core';
import { randomUUID } from 'expo-crypto';
import type { Runtime } from '../../runtime/create-runtime';
import { isStranded } from '../../sync/sync-state';

/**
 * Saves a schedule as the user's own, and resolves to the copy's id. Edits that the original can't
 * take move to the copy.
 */
export async function saveCopy({ library, local }: Runtime, schedule: Schedule): Promise<string> {
  const copy = copySchedule(schedule, randomUUID);
  // What is wrong with it can only be fixed in the copy, so that may have to be a draft.
  const isStored = await (parseSchedule(copy).ok
    ? library.save(copy)
    : local.drafts.put(copy.id, { schedule: copy }));

  const original = local.schedules.get(schedule.id);
  // A copy made from a link has none of this device's edits, so those stay where they are.
  const hasTheEdits = (local.drafts.get(schedule.id) ?? original)?.schedule === schedule;
  if (!isStored || !hasTheEdits) return copy.id;

  if (original && isStranded(original)) void library.forget(schedule.id);
  else void local.drafts.remove(schedule.id);
  return copy.id;
}
