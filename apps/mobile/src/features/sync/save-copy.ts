import { copySchedule, parseSchedule, type Schedule } from '@meanwhile/core';
import { randomUUID } from 'expo-crypto';
import type { Runtime } from '../../runtime/create-runtime';
import { isStranded } from '../../sync/sync-state';

/** Moves edits that the original can't take to a schedule of the user's own. Resolves to its id. */
export async function saveCopy({ library, local }: Runtime, schedule: Schedule): Promise<string> {
  const copy = copySchedule(schedule, randomUUID);
  // What is wrong with it can only be fixed in the copy, so that may have to be a draft.
  const isStored = await (parseSchedule(copy).ok
    ? library.save(copy)
    : local.drafts.put(copy.id, { schedule: copy }));
  if (!isStored) return copy.id;

  const original = local.schedules.get(schedule.id);
  if (original && isStranded(original)) void library.forget(schedule.id);
  else void local.drafts.remove(schedule.id);
  return copy.id;
}
