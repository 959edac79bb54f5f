import type { IdentitySignInRequest, SignInReply, User } from '@meanwhile/contracts';
import { findOrCreateUser, readUser } from '../../account/users';
import type { Queryable } from '../../database/pool';
import { Refusal } from '../../http/refusal';
import type { Services } from '../../services';
import { redeemCode } from '../email-codes';
import { startSession } from '../sessions';
import type { Identity, ProviderName } from './provider';

type Attempt = IdentitySignInRequest & { provider: ProviderName; ip: string | undefined };

export async function signInWithIdentity(
  services: Services,
  attempt: Attempt
): Promise<SignInReply> {
  const provider = services.identityProviders[attempt.provider];
  if (!provider) throw new Refusal('notFound', "This way of signing in isn't set up.");

  const identity = await provider.identify(attempt.idToken, attempt.nonce);
  const user =
    (await findUser(services.database, attempt, identity)) ??
    (await linkToEmail(services, attempt, identity));
  await keepRefreshToken(services, attempt, identity);
  return startSession(services.database, user);
}

async function findUser(
  database: Queryable,
  { provider }: Attempt,
  { subject }: Identity
): Promise<User | undefined> {
  const { rows } = await database.query<{ userId: string }>(
    'select user_id as "userId" from identities where provider = $1 and subject = $2',
    [provider, subject]
  );
  return rows[0] && readUser(database, rows[0].userId);
}

async function linkToEmail(
  services: Services,
  { provider, code, ip, displayName }: Attempt,
  { subject, email, vouchesForEmail, name }: Identity
): Promise<User> {
  if (!email) throw new Refusal('badIdentityToken', 'The token holds no email address.');
  if (!vouchesForEmail) {
    if (!code) throw new Refusal('emailCodeNeeded', 'Confirm the address with a code.', { email });
    await redeemCode(services, { email, ip }, code);
  }

  const { database } = services;
  const user = await findOrCreateUser(database, {
    email,
    provider,
    displayName: name ?? displayName,
  });
  await database.query(
    'insert into identities (provider, subject, user_id) values ($1, $2, $3) on conflict do nothing',
    [provider, subject, user.id]
  );
  return user;
}

/** The user is already proven, so a failure here doesn't keep them out. */
async function keepRefreshToken(
  { database, identityProviders, log }: Services,
  { provider, authorizationCode }: Attempt,
  { subject }: Identity
): Promise<void> {
  const refreshTokens = identityProviders[provider]?.refreshTokens;
  if (!refreshTokens || !authorizationCode) return;
  try {
    await database.query(
      'update identities set refresh_token = $3 where provider = $1 and subject = $2',
      [provider, subject, await refreshTokens.obtain(authorizationCode)]
    );
  } catch (err) {
    log.warn({ err, provider }, "A refresh token couldn't be obtained");
  }
}
