import type { SignInReply } from '@meanwhile/contracts';
import type { Pool } from 'pg';
import { findOrCreateUser, readUser } from '../account/users';
import { inTransaction, type Queryable } from '../database/pool';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { hashPassword, passwordMatches } from './password-hash';
import { endAllSessions, startSession } from './sessions';
import { type Caller, createSignInLimit } from './sign-in-limits';

type StoredPassword = { userId: string; hash: string };

export async function signInWithPassword(
  services: Services,
  caller: Caller,
  password: string
): Promise<SignInReply> {
  const failures = createSignInLimit(services, 'passwordFailures');
  await failures.take(caller);

  const stored = await findPassword(services.database, caller.email);
  // An address with no password takes as long to refuse as a wrong password does.
  if (!stored) await hashPassword(password);
  if (!stored || !(await passwordMatches(password, stored.hash))) throw wrongPassword();
  await failures.giveBack(caller);

  return inTransaction(services.database, async (transaction) => {
    // A reset that came while we were hashing must end this sign-in too.
    const latest = await findPassword(transaction, caller.email);
    if (latest?.hash !== stored.hash) throw wrongPassword();
    return startSession(transaction, await readUser(transaction, stored.userId));
  });
}

/** Call it only once the address is proven to be the caller's. */
export async function setPassword(
  database: Pool,
  email: string,
  password: string
): Promise<SignInReply> {
  const hash = await hashPassword(password);
  return inTransaction(database, async (transaction) => {
    const user = await findOrCreateUser(transaction, { email, provider: 'email' });
    await transaction.query('update users set password_hash = $2 where id = $1', [user.id, hash]);
    await endAllSessions(transaction, user.id);
    return startSession(transaction, user);
  });
}

async function findPassword(
  database: Queryable,
  email: string
): Promise<StoredPassword | undefined> {
  const { rows } = await database.query<StoredPassword>(
    `select id as "userId", password_hash as hash from users
     where email = $1 and password_hash is not null
     for share`,
    [email]
  );
  return rows[0];
}

function wrongPassword(): Refusal {
  return new Refusal('wrongPassword', 'The email address or the password is wrong.');
}
