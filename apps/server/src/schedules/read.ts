import type { ScheduleBatchReply, ScheduleSummary, StoredSchedule } from '@meanwhile/contracts';
import { LIMITS } from '@meanwhile/core';
import type { Queryable } from '../database/pool';
import { type Access, noSuchSchedule } from './access';

const SELECT_STORED = `
  select version, role, epoch_ms(updated_at) as "updatedAt", json_strip_nulls(json_build_object(
    'id', id, 'title', title, 'category', category, 'source', source, 'sourceRef', source_ref,
    'notes', notes, 'timing', timing,
    'anchor', case when anchor_kind is not null then
      json_build_object('kind', anchor_kind, 'time', to_char(anchor_time, 'HH24:MI'))
    end,
    'tracks', array(
      select json_build_object('id', id, 'name', name, 'color', color, 'order', sort_order)
      from tracks where schedule_id = schedule.id order by position
    ),
    'resources', array(
      select json_build_object('id', id, 'name', name, 'capacity', capacity)
      from resources where schedule_id = schedule.id order by position
    ),
    'steps', array(
      select json_build_object(
        'id', id, 'trackId', track_id, 'name', name, 'notes', notes,
        'durationSec', duration_sec, 'variable', variable, 'minSec', min_sec, 'maxSec', max_sec,
        'manualStart', manual_start, 'order', sort_order,
        'dependencies', array(
          select json_build_object(
            'fromStepId', from_step_id, 'lagSec', lag_sec, 'maxWaitSec', max_wait_sec
          )
          from dependencies
          where schedule_id = schedule.id and to_step_id = steps.id order by position
        ),
        'resources', array(
          select json_build_object('resourceId', resource_id, 'amount', amount, 'setting', setting)
          from step_resources
          where schedule_id = schedule.id and step_id = steps.id order by position
        )
      )
      from steps where schedule_id = schedule.id order by position
    )
  )) as schedule
  from user_schedules as schedule`;

/** One statement, so that the content and its version are of the same moment. */
export async function readSchedule(
  database: Queryable,
  { userId, scheduleId }: Access
): Promise<StoredSchedule> {
  const { rows } = await database.query<StoredSchedule>({
    name: 'read-schedule',
    text: `${SELECT_STORED} where user_id = $1 and id = $2`,
    values: [userId, scheduleId],
  });
  if (!rows[0]) throw noSuchSchedule();
  return rows[0];
}

/** Holds back whatever follows the first megabyte, so that a slow connection still gets a reply. */
export async function readBatch(
  database: Queryable,
  userId: string,
  ids: string[]
): Promise<ScheduleBatchReply> {
  const { rows: wanted } = await database.query<{ id: string; fits: boolean }>(
    `select id, sum(size_bytes) over (order by array_position($2, id)) - size_bytes < $3 as fits
     from user_schedules where user_id = $1 and id = any($2::uuid[])`,
    [userId, ids, LIMITS.bytes]
  );
  const { rows: schedules } = await database.query<StoredSchedule>(
    `${SELECT_STORED} where user_id = $1 and id = any($2)`,
    [userId, wanted.filter(({ fits }) => fits).map(({ id }) => id)]
  );
  return { schedules, remainingIds: wanted.filter(({ fits }) => !fits).map(({ id }) => id) };
}

export async function listSchedules(
  database: Queryable,
  userId: string
): Promise<ScheduleSummary[]> {
  const { rows } = await database.query<ScheduleSummary>({
    name: 'list-schedules',
    text: `select id, title, version, role, epoch_ms(updated_at) as "updatedAt"
           from user_schedules where user_id = $1 order by updated_at desc, id`,
    values: [userId],
  });
  return rows;
}
