import type { ProviderName } from '../auth/identity/provider';
import { inTransaction } from '../database/pool';
import { forgetCounts } from '../http/rate-limit';
import type { Services } from '../services';
import { readUser } from './users';

type Grant = { provider: ProviderName; refreshToken: string };

export async function deleteAccount(services: Services, userId: string): Promise<void> {
  const { database, settings } = services;
  const user = await readUser(database, userId);
  const { rows: grants } = await database.query<Grant>(
    `select provider, refresh_token as "refreshToken" from identities
     where user_id = $1 and refresh_token is not null`,
    [userId]
  );

  await inTransaction(database, async (transaction) => {
    // Every table that refers to a user cascades. These two hold no reference.
    await transaction.query('delete from users where id = $1', [userId]);
    await transaction.query('delete from email_codes where email = $1', [user.email]);
    await forgetCounts(transaction, settings, user);
  });

  await Promise.all(grants.map((grant) => revoke(services, grant)));
}

async function revoke(
  { identityProviders, log }: Services,
  { provider, refreshToken }: Grant
): Promise<void> {
  try {
    await identityProviders[provider]?.refreshTokens?.revoke(refreshToken);
  } catch (err) {
    log.warn({ err, provider }, "A deleted account's token couldn't be revoked");
  }
}
