import type { Pool } from 'pg';
import { type Access, withRight } from './access';

export function deleteSchedule(database: Pool, access: Access): Promise<void> {
  return withRight(database, access, 'delete', async (transaction) => {
    await transaction.query(
      `with deleted as (delete from schedules where id = $1 returning id, owner_id)
       insert into deleted_schedules (id, owner_id) select id, owner_id from deleted`,
      [access.scheduleId]
    );
  });
}
