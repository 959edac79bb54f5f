import type { SaveScheduleReply, SaveScheduleRequest } from '@meanwhile/contracts';
import type { Pool } from 'pg';
import type { Queryable } from '../database/pool';
import { Refusal } from '../http/refusal';
import { type Access, findRole, noSuchSchedule, requireRight, withScheduleLocked } from './access';
import { readSchedule } from './read';
import { writeContent } from './write-content';
import { insertHeader, swapHeader } from './write-header';

/** Only compares and swaps the version. Merging is the phone's job. */
export function saveSchedule(
  database: Pool,
  userId: string,
  { schedule, baseVersion, mutationId }: SaveScheduleRequest
): Promise<SaveScheduleReply> {
  const access = { userId, scheduleId: schedule.id };

  return withScheduleLocked(database, access, async (transaction) => {
    const role = await findRole(transaction, access);
    if (!role && baseVersion === 0) {
      if (!(await insertHeader(transaction, schedule, userId))) throw noSuchSchedule();
    } else {
      requireRight(role, 'edit');
      const firstReply = await findMutation(transaction, access, mutationId);
      if (firstReply) return firstReply;
      if (!(await swapHeader(transaction, schedule, baseVersion))) {
        const current = await readSchedule(transaction, access);
        throw new Refusal('staleVersion', 'The schedule was changed elsewhere.', { current });
      }
    }

    const version = baseVersion + 1;
    await writeContent(transaction, schedule);
    await transaction.query(
      'insert into mutations (schedule_id, user_id, id, version) values ($1, $2, $3, $4)',
      [schedule.id, userId, mutationId, version]
    );
    return { version };
  });
}

async function findMutation(
  transaction: Queryable,
  { scheduleId, userId }: Access,
  mutationId: string
): Promise<SaveScheduleReply | undefined> {
  const { rows } = await transaction.query<SaveScheduleReply>(
    'select version from mutations where schedule_id = $1 and user_id = $2 and id = $3',
    [scheduleId, userId, mutationId]
  );
  return rows[0];
}
