import type { RunFeedReply } from '@meanwhile/contracts';
import { LIMITS, type Run } from '@meanwhile/core';
import type { Queryable } from '../database/pool';

type Upload = { run: Run; number: number; hasMore: boolean };

/** The runs uploaded since the cursor `after`, holding back whatever follows the first megabyte. */
export async function readRunFeed(
  database: Queryable,
  userId: string,
  after: number
): Promise<RunFeedReply> {
  const { rows } = await database.query<Upload>(
    `select record as run, upload_number as number, upload_number < latest as "hasMore"
     from (
       select record, upload_number, max(upload_number) over () as latest,
         sum(size_bytes) over (order by upload_number) - size_bytes as bytes_before
       from runs where user_id = $1 and upload_number > $2
     ) as unseen
     where bytes_before < $3 order by upload_number`,
    [userId, after, LIMITS.bytes]
  );
  const last = rows.at(-1);
  return {
    runs: rows.map(({ run }) => run),
    cursor: last?.number ?? after,
    hasMore: last?.hasMore ?? false,
  };
}
