import { hash, randomBytes } from 'node:crypto';
import type { SignInReply, User } from '@meanwhile/contracts';
import type { Queryable } from '../database/pool';

const LIFETIME = '90 days';

function hashOf(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

export async function startSession(database: Queryable, user: User): Promise<SignInReply> {
  const token = randomBytes(32).toString('base64url');
  await database.query(
    'insert into sessions (token_hash, user_id, expires_at) values ($1, $2, now() + $3::interval)',
    [hashOf(token), user.id, LIFETIME]
  );
  return { token, user };
}

/** The id of the token's user. Its expiry slides once a day, so most requests write nothing. */
export async function resumeSession(
  database: Queryable,
  token: string
): Promise<string | undefined> {
  const values = [hashOf(token), LIFETIME];
  const { rows } = await database.query<{ userId: string; renewalDue: boolean }>({
    name: 'find-session',
    text: `select user_id as "userId",
             expires_at < now() + $2::interval - interval '1 day' as "renewalDue"
           from sessions where token_hash = $1 and expires_at > now()`,
    values,
  });
  const [session] = rows;
  if (session?.renewalDue) {
    await database.query(
      'update sessions set expires_at = now() + $2::interval where token_hash = $1',
      values
    );
  }
  return session?.userId;
}

export async function endSession(database: Queryable, token: string): Promise<void> {
  await database.query('delete from sessions where token_hash = $1', [hashOf(token)]);
}

export async function endAllSessions(database: Queryable, userId: string): Promise<void> {
  await database.query('delete from sessions where user_id = $1', [userId]);
}
