import { hasEnded, lookUp, type Run, type RunStatus, runStatus, SECOND_MS } from '@meanwhile/core';
import type { Pool } from 'pg';
import { withUserKept } from '../account/users';
import type { Queryable } from '../database/pool';
import { Refusal } from '../http/refusal';

// Not the server's clock: a phone whose clock is ahead sees its last timer end before we would.
const FAR_FUTURE_AT = Date.UTC(9999, 0);

/** Replaces an earlier upload of the run, since an Undo can reopen it to end differently. */
export async function saveRun(database: Pool, userId: string, run: Run): Promise<void> {
  const status = runStatus(run, FAR_FUTURE_AT);
  if (!hasEnded(status)) throw new Refusal('invalidRun', "The run hasn't ended.");

  await withUserKept(database, userId, async (transaction) => {
    // A user's uploads take turns, so that their numbers become visible in order.
    await transaction.query('select from users where id = $1 for no key update', [userId]);
    await writeRun(transaction, userId, run, status);
    await writeSteps(transaction, userId, run, status);
  });
}

async function writeRun(
  transaction: Queryable,
  userId: string,
  run: Run,
  { state, endAt, pausedSec }: RunStatus
): Promise<void> {
  const times = [new Date(run.startedAt), new Date(endAt), Math.round(pausedSec)];
  await transaction.query(
    `insert into runs (user_id, id, schedule_id, record, state,
       started_at, ended_at, paused_total_sec, upload_number)
     values ($1, $2, $3, $4, $5, $6, $7, $8,
       (select coalesce(max(upload_number), 0) + 1 from runs where user_id = $1))
     on conflict (user_id, id) do update set
       schedule_id = excluded.schedule_id, record = excluded.record, state = excluded.state,
       started_at = excluded.started_at, ended_at = excluded.ended_at,
       paused_total_sec = excluded.paused_total_sec, upload_number = excluded.upload_number`,
    [userId, run.id, run.schedule.id, run, state, ...times]
  );
}

async function writeSteps(
  transaction: Queryable,
  userId: string,
  run: Run,
  { steps }: RunStatus
): Promise<void> {
  const plannedSec = new Map(run.turns.map(({ stepId, startSec }) => [stepId, startSec]));
  const rows = steps.map(({ stepId, state, startAt, endAt }) => {
    const isOver = state === 'done' || state === 'skipped';
    return {
      user_id: userId,
      run_id: run.id,
      step_id: stepId,
      state,
      planned_start: new Date(run.startedAt + lookUp(plannedSec, stepId) * SECOND_MS),
      actual_start: isOver || state === 'running' ? new Date(startAt) : null,
      actual_end: isOver ? new Date(endAt) : null,
    };
  });

  await transaction.query('delete from step_runs where user_id = $1 and run_id = $2', [
    userId,
    run.id,
  ]);
  await transaction.query(
    'insert into step_runs select * from json_populate_recordset(null::step_runs, $1)',
    [JSON.stringify(rows)]
  );
}
