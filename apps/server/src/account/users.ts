import type { AccountChange, User } from '@meanwhile/contracts';
import type { Pool, QueryResult } from 'pg';
import { inTransaction, onlyRow, type Queryable } from '../database/pool';
import { Refusal } from '../http/refusal';

type NewUser = Pick<User, 'email' | 'provider'> & { displayName?: string };

const USER_COLUMNS = `id, email, display_name as "displayName", provider,
  epoch_ms(created_at) as "createdAt",
  voice_enabled as "voiceEnabled", notify_enabled as "notifyEnabled"`;

/** Call it only once the address is proven to be the caller's. */
export async function findOrCreateUser(
  database: Queryable,
  { email, provider, displayName }: NewUser
): Promise<User> {
  // The update changes nothing; it makes the statement return the row that was already there.
  const result = await database.query<User>(
    `insert into users (email, provider, display_name) values ($1, $2, $3)
     on conflict (email) do update set provider = users.provider
     returning ${USER_COLUMNS}`,
    [email, provider, displayName || email.split('@')[0]]
  );
  return onlyRow(result);
}

export async function readUser(database: Queryable, userId: string): Promise<User> {
  return existing(
    await database.query<User>(`select ${USER_COLUMNS} from users where id = $1`, [userId])
  );
}

export async function changeUser(
  database: Queryable,
  userId: string,
  { voiceEnabled, notifyEnabled }: AccountChange
): Promise<User> {
  const result = await database.query<User>(
    `update users
     set voice_enabled = coalesce($2, voice_enabled), notify_enabled = coalesce($3, notify_enabled)
     where id = $1
     returning ${USER_COLUMNS}`,
    [userId, voiceEnabled, notifyEnabled]
  );
  return existing(result);
}

/** A transaction that ends before the user's account can be deleted, or else never begins. */
export function withUserKept<Result>(
  database: Pool,
  userId: string,
  work: (transaction: Queryable) => Promise<Result>
): Promise<Result> {
  return inTransaction(database, async (transaction) => {
    const { rowCount } = await transaction.query({
      name: 'keep-user',
      text: 'select from users where id = $1 for key share',
      values: [userId],
    });
    if (rowCount === 0) throw accountDeleted();
    return work(transaction);
  });
}

function existing({ rows: [user] }: QueryResult<User>): User {
  if (!user) throw accountDeleted();
  return user;
}

/** For a request whose token was checked just before the deletion. */
function accountDeleted(): Refusal {
  return new Refusal('signInNeeded', 'The account has been deleted.');
}
