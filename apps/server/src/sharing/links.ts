import { randomInt } from 'node:crypto';
import type { LinkPreviewReply, LinkRole } from '@meanwhile/contracts';
import type { Pool } from 'pg';
import { onlyRow, type Queryable } from '../database/pool';
import { Refusal } from '../http/refusal';
import { type Access, noSuchSchedule, withRight } from '../schedules/access';
import { readSchedule } from '../schedules/read';

export type Link = {
  id: string;
  scheduleId: string;
  role: LinkRole;
  createdBy: string;
  createdAt: number;
  revoked: boolean;
};

// Letters and digits only: messaging apps cut a final "-" or "_" off a link. 22 make 131 bits.
const ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const ID_CHARS = 22;

const LINK_COLUMNS = `id, schedule_id as "scheduleId", role, created_by as "createdBy",
  epoch_ms(created_at) as "createdAt", revoked`;

export function createLink(database: Pool, access: Access, role: LinkRole): Promise<Link> {
  return withRight(database, access, 'share', async (transaction) => {
    const result = await transaction.query<Link>(
      `insert into share_links (id, schedule_id, role, created_by) values ($1, $2, $3, $4)
       returning ${LINK_COLUMNS}`,
      [newLinkId(), access.scheduleId, role, access.userId]
    );
    return onlyRow(result);
  });
}

export async function listActiveLinks(database: Queryable, scheduleId: string): Promise<Link[]> {
  const { rows } = await database.query<Link>(
    `select ${LINK_COLUMNS} from share_links
     where schedule_id = $1 and not revoked order by created_at`,
    [scheduleId]
  );
  return rows;
}

/** Stops new access. Those who have joined stay. */
export async function revokeLink(database: Pool, userId: string, linkId: string): Promise<void> {
  const link = await findLink(database, linkId);
  if (!link) throw noSuchSchedule();
  await withRight(database, { userId, scheduleId: link.scheduleId }, 'share', (transaction) =>
    transaction.query('update share_links set revoked = true where id = $1', [link.id])
  );
}

/** All that someone with the link may see, or nothing if it is revoked or unknown. */
export async function previewLink(
  database: Queryable,
  linkId: string
): Promise<LinkPreviewReply | undefined> {
  const link = await findActiveLink(database, linkId);
  if (!link) return undefined;
  const { scheduleId, createdBy, role } = link;
  const { schedule } = await readSchedule(database, { userId: createdBy, scheduleId });
  return { schedule, role };
}

export async function findActiveLink(
  database: Queryable,
  linkId: string
): Promise<Link | undefined> {
  const link = await findLink(database, linkId);
  return link?.revoked ? undefined : link;
}

export function linkInactive(): Refusal {
  return new Refusal('linkInactive', 'This link is no longer active');
}

async function findLink(database: Queryable, linkId: string): Promise<Link | undefined> {
  // PostgreSQL throws on text that holds a NUL.
  if (linkId.includes('\0')) return undefined;
  const { rows } = await database.query<Link>(
    `select ${LINK_COLUMNS} from share_links where id = $1`,
    [linkId]
  );
  return rows[0];
}

function newLinkId(): string {
  const randomChar = (): string => ID_ALPHABET.charAt(randomInt(ID_ALPHABET.length));
  return Array.from({ length: ID_CHARS }, randomChar).join('');
}
