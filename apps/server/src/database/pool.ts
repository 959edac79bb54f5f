import { Pool, type PoolClient, type QueryResult, type QueryResultRow } from 'pg';
import type { Logger } from 'pino';

/** The pool, or the one connection of a transaction. */
export type Queryable = Pick<Pool, 'query'>;

export function createPool(connectionString: string, log: Logger): Pool {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
    query_timeout: 30_000,
    keepAlive: true,
  });
  // An error event that nobody hears ends the process. The pool replaces a lost connection itself.
  pool.on('error', () => {});
  pool.on('connect', (client) => {
    client.on('error', (err) => log.warn({ err }, 'Lost a database connection'));
  });
  return pool;
}

/** Commits if `work` returns, and rolls back if it throws. */
export async function inTransaction<Result>(
  database: Pool,
  work: (transaction: PoolClient) => Promise<Result>
): Promise<Result> {
  const client = await database.connect();
  let broken = false;
  try {
    await client.query('begin');
    const result = await work(client);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => {
      broken = true;
    });
    throw error;
  } finally {
    client.release(broken);
  }
}

/** The row of a statement that always returns one. */
export function onlyRow<Row extends QueryResultRow>({ rows: [row] }: QueryResult<Row>): Row {
  if (!row) throw new Error('The statement returned no row');
  return row;
}
