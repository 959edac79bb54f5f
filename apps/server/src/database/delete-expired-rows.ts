import type { Queryable } from './pool';

/** Safe to run on several servers at once. */
export async function deleteExpiredRows(database: Queryable): Promise<void> {
  await database.query('delete from sessions where expires_at < now()');
  await database.query('delete from email_codes where expires_at < now()');
  await database.query('delete from mutations where expires_at < now()');
  await database.query('delete from rate_limits where expire < epoch_ms(now())');
  await database.query(`delete from ai_requests where created_at < now() - interval '2 days'`);
}
