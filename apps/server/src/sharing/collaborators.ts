import type { Collaborator, RemoveCollaboratorReply, StoredSchedule } from '@meanwhile/contracts';
import type { Pool } from 'pg';
import type { Queryable } from '../database/pool';
import { type Access, findRole, withRight, withScheduleLocked } from '../schedules/access';
import { readSchedule } from '../schedules/read';
import { findActiveLink, linkInactive } from './links';

/** Gives the user the link's role, unless they already have a higher one. */
export async function joinByLink(
  database: Pool,
  userId: string,
  linkId: string
): Promise<StoredSchedule> {
  const link = await findActiveLink(database, linkId);
  if (!link) throw linkInactive();
  const access = { userId, scheduleId: link.scheduleId };

  return withScheduleLocked(database, access, async (transaction) => {
    // Deleting the owner's account locks the schedule's row, and not its id.
    await transaction.query('select from schedules where id = $1 for key share', [link.scheduleId]);
    // The link may have ended while we waited for either lock.
    if (!(await findActiveLink(transaction, link.id))) throw linkInactive();
    const role = await findRole(transaction, access);
    if (!role || role === 'view') {
      await transaction.query(
        `insert into collaborators (schedule_id, user_id, role) values ($1, $2, $3)
         on conflict (schedule_id, user_id) do update set role = excluded.role`,
        [link.scheduleId, userId, link.role]
      );
    }
    return readSchedule(transaction, access);
  });
}

export async function listCollaborators(
  database: Queryable,
  scheduleId: string
): Promise<Collaborator[]> {
  const { rows } = await database.query<Collaborator>(
    `select user_id as "userId", email, display_name as "displayName", role,
       epoch_ms(added_at) as "addedAt"
     from collaborators join users on users.id = user_id
     where schedule_id = $1 order by added_at`,
    [scheduleId]
  );
  return rows;
}

/** Also revokes every active link, since we can't know which of them the collaborator holds. */
export function removeCollaborator(
  database: Pool,
  access: Access,
  collaboratorId: string
): Promise<RemoveCollaboratorReply> {
  return withRight(database, access, 'share', async (transaction) => {
    const removed = await deleteCollaborator(transaction, { ...access, userId: collaboratorId });
    if (!removed) return { revokedLinkIds: [] };
    const { rows } = await transaction.query<{ id: string }>(
      'update share_links set revoked = true where schedule_id = $1 and not revoked returning id',
      [access.scheduleId]
    );
    return { revokedLinkIds: rows.map(({ id }) => id) };
  });
}

export async function leaveSchedule(
  database: Pool,
  access: Access
): Promise<RemoveCollaboratorReply> {
  await withRight(database, access, 'leave', (transaction) =>
    deleteCollaborator(transaction, access)
  );
  return { revokedLinkIds: [] };
}

async function deleteCollaborator(
  transaction: Queryable,
  { scheduleId, userId }: Access
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    'delete from collaborators where schedule_id = $1 and user_id = $2',
    [scheduleId, userId]
  );
  return rowCount === 1;
}
