import type { Schedule } from '@meanwhile/core';
import type { Queryable } from '../database/pool';

/** Stores version 1. False if the id is in use, or ever was. */
export async function insertHeader(
  transaction: Queryable,
  schedule: Schedule,
  ownerId: string
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    `insert into schedules (id, title, category, source, source_ref, notes, timing,
       anchor_kind, anchor_time, size_bytes, owner_id)
     select $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11
     where not exists (select from deleted_schedules where id = $1)
     on conflict (id) do nothing`,
    [...headerValues(schedule), ownerId]
  );
  return rowCount === 1;
}

/** Stores the next version. False if the stored one isn't `baseVersion`. */
export async function swapHeader(
  transaction: Queryable,
  schedule: Schedule,
  baseVersion: number
): Promise<boolean> {
  const { rowCount } = await transaction.query({
    name: 'swap-header',
    text: `update schedules
           set title = $2, category = $3, source = $4, source_ref = $5, notes = $6, timing = $7,
             anchor_kind = $8, anchor_time = $9, size_bytes = $10,
             version = version + 1, updated_at = now()
           where id = $1 and version = $11`,
    values: [...headerValues(schedule), baseVersion],
  });
  return rowCount === 1;
}

function headerValues(schedule: Schedule): unknown[] {
  const { id, title, category, source, sourceRef, notes, timing, anchor } = schedule;
  const bytes = Buffer.byteLength(JSON.stringify(schedule));
  return [id, title, category, source, sourceRef, notes, timing, anchor?.kind, anchor?.time, bytes];
}
