import { GENERATIONS_PER_DAY } from '@meanwhile/contracts';
import type { Pool } from 'pg';
import { withUserKept } from '../account/users';
import { inTransaction, onlyRow, type Queryable } from '../database/pool';
import { Refusal } from '../http/refusal';

type AiRequest = { userId: string; prompt: string };

/**
 * Runs `generate` as one of the user's generations of the day. A request takes its place only once
 * it has succeeded, so one that fails or is cut off never keeps another out.
 */
export async function withinDailyLimit<Result>(
  database: Pool,
  request: AiRequest,
  generate: () => Promise<Result>
): Promise<Result> {
  await refuseAtLimit(database, request.userId);
  const id = await withUserKept(database, request.userId, (transaction) =>
    insertRequest(transaction, request)
  );
  try {
    const result = await generate();
    await countSuccess(database, request.userId, id);
    return result;
  } catch (error) {
    await database.query(`update ai_requests set status = 'failed' where id = $1`, [id]);
    throw error;
  }
}

async function insertRequest(database: Queryable, { userId, prompt }: AiRequest): Promise<string> {
  const inserted = await database.query<{ id: string }>(
    'insert into ai_requests (user_id, prompt) values ($1, $2) returning id',
    // PostgreSQL can't store NUL, which comes with some pasted text.
    [userId, prompt.replaceAll('\0', '')]
  );
  return onlyRow(inserted).id;
}

function countSuccess(database: Pool, userId: string, id: string): Promise<void> {
  return inTransaction(database, async (transaction) => {
    // The lock makes one user's requests count in turn.
    await transaction.query('select from users where id = $1 for no key update', [userId]);
    await refuseAtLimit(transaction, userId);
    await transaction.query(
      `update ai_requests set status = 'ok', counted_at = now() where id = $1`,
      [id]
    );
  });
}

async function refuseAtLimit(database: Queryable, userId: string): Promise<void> {
  const counted = await database.query<{ used: number; retryAt: number }>(
    `select count(*)::int as used,
            epoch_ms(date_trunc('day', now(), 'UTC') + interval '24 hours') as "retryAt"
     from ai_requests
     where user_id = $1 and counted_at >= date_trunc('day', now(), 'UTC')`,
    [userId]
  );
  const { used, retryAt } = onlyRow(counted);
  if (used >= GENERATIONS_PER_DAY) {
    const message = `The limit of ${GENERATIONS_PER_DAY} a day resets at midnight UTC.`;
    throw new Refusal('dailyLimit', message, { retryAt });
  }
}
