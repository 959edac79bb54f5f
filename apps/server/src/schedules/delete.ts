import type { Pool } from 'pg';
import type { Queryable } from '../database/pool';
import { type Access, findRole, noSuchSchedule, requireRight, withScheduleLocked } from './access';

export async function deleteSchedule(database: Pool, access: Access): Promise<void> {
  const wasFound = await withScheduleLocked(database, access, async (transaction) => {
    const role = await findRole(transaction, access);
    if (role) {
      requireRight(role, 'delete');
      await transaction.query('delete from schedules where id = $1', [access.scheduleId]);
    }
    // An unknown id too, since a deletion can overtake a first save that the phone gave up on.
    await retireUnusedId(transaction, access);
    return role !== undefined;
  });
  if (!wasFound) throw noSuchSchedule();
}

async function retireUnusedId(
  transaction: Queryable,
  { scheduleId, userId }: Access
): Promise<void> {
  await transaction.query(
    `insert into deleted_schedules (id, owner_id)
     select $1, $2 where not exists (select from schedules where id = $1)
     on conflict (id) do nothing`,
    [scheduleId, userId]
  );
}
