import type { Schedule } from '@meanwhile/core';
import type { Queryable } from '../database/pool';

// For each table: the rows that were sent, less those already stored, are upserted, and the rows
// that weren't sent are deleted. So renaming one step of 300 writes one row.
const WRITE_CONTENT = `
  with
  sent_tracks as (select * from json_populate_recordset(null::tracks, $2)),
  changed_tracks as (
    insert into tracks
    select * from sent_tracks except select * from tracks where schedule_id = $1
    on conflict (schedule_id, id) do update set
      position = excluded.position, name = excluded.name, color = excluded.color,
      sort_order = excluded.sort_order
  ),
  deleted_tracks as (
    delete from tracks where schedule_id = $1 and id not in (select id from sent_tracks)
  ),

  sent_resources as (select * from json_populate_recordset(null::resources, $3)),
  changed_resources as (
    insert into resources
    select * from sent_resources except select * from resources where schedule_id = $1
    on conflict (schedule_id, id) do update set
      position = excluded.position, name = excluded.name, capacity = excluded.capacity
  ),
  deleted_resources as (
    delete from resources where schedule_id = $1 and id not in (select id from sent_resources)
  ),

  sent_steps as (select * from json_populate_recordset(null::steps, $4)),
  changed_steps as (
    insert into steps
    select * from sent_steps except select * from steps where schedule_id = $1
    on conflict (schedule_id, id) do update set
      position = excluded.position, track_id = excluded.track_id, name = excluded.name,
      notes = excluded.notes, duration_sec = excluded.duration_sec, variable = excluded.variable,
      min_sec = excluded.min_sec, max_sec = excluded.max_sec,
      manual_start = excluded.manual_start, sort_order = excluded.sort_order
  ),
  deleted_steps as (
    delete from steps where schedule_id = $1 and id not in (select id from sent_steps)
  ),

  sent_dependencies as (select * from json_populate_recordset(null::dependencies, $5)),
  changed_dependencies as (
    insert into dependencies
    select * from sent_dependencies except select * from dependencies where schedule_id = $1
    on conflict (schedule_id, to_step_id, from_step_id) do update set
      position = excluded.position, lag_sec = excluded.lag_sec, max_wait_sec = excluded.max_wait_sec
  ),
  deleted_dependencies as (
    delete from dependencies where schedule_id = $1
      and (to_step_id, from_step_id) not in (select to_step_id, from_step_id from sent_dependencies)
  ),

  sent_uses as (select * from json_populate_recordset(null::step_resources, $6)),
  changed_uses as (
    insert into step_resources
    select * from sent_uses except select * from step_resources where schedule_id = $1
    on conflict (schedule_id, step_id, resource_id) do update set
      position = excluded.position, amount = excluded.amount, setting = excluded.setting
  )
  delete from step_resources where schedule_id = $1
    and (step_id, resource_id) not in (select step_id, resource_id from sent_uses)`;

/** Makes the stored tracks, resources and steps match the schedule's, in one statement. */
export async function writeContent(transaction: Queryable, schedule: Schedule): Promise<void> {
  const tables = [
    trackRows(schedule),
    resourceRows(schedule),
    stepRows(schedule),
    dependencyRows(schedule),
    stepResourceRows(schedule),
  ];
  await transaction.query({
    name: 'write-content',
    text: WRITE_CONTENT,
    values: [schedule.id, ...tables.map((rows) => JSON.stringify(rows))],
  });
}

function trackRows(schedule: Schedule): object[] {
  return schedule.tracks.map((track, position) => ({
    schedule_id: schedule.id,
    id: track.id,
    position,
    name: track.name,
    color: track.color,
    sort_order: track.order,
  }));
}

function resourceRows(schedule: Schedule): object[] {
  return schedule.resources.map((resource, position) => ({
    schedule_id: schedule.id,
    id: resource.id,
    position,
    name: resource.name,
    capacity: resource.capacity,
  }));
}

function stepRows(schedule: Schedule): object[] {
  return schedule.steps.map((step, position) => ({
    schedule_id: schedule.id,
    id: step.id,
    position,
    track_id: step.trackId,
    name: step.name,
    notes: step.notes,
    duration_sec: step.durationSec,
    variable: step.variable,
    min_sec: step.minSec,
    max_sec: step.maxSec,
    manual_start: step.manualStart,
    sort_order: step.order,
  }));
}

function dependencyRows(schedule: Schedule): object[] {
  return schedule.steps.flatMap((step) =>
    step.dependencies.map((dependency, position) => ({
      schedule_id: schedule.id,
      to_step_id: step.id,
      from_step_id: dependency.fromStepId,
      position,
      lag_sec: dependency.lagSec,
      max_wait_sec: dependency.maxWaitSec,
    }))
  );
}

function stepResourceRows(schedule: Schedule): object[] {
  return schedule.steps.flatMap((step) =>
    step.resources.map((use, position) => ({
      schedule_id: schedule.id,
      step_id: step.id,
      resource_id: use.resourceId,
      position,
      amount: use.amount,
      setting: use.setting,
    }))
  );
}
