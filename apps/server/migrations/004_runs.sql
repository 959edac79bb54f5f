-- Phones upload a run once it has ended.
create table runs (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  -- Not a reference, because a run outlives its schedule.
  schedule_id uuid not null,
  state text not null check (state in ('finished', 'abandoned')),
  started_at timestamptz not null,
  ended_at timestamptz not null,
  paused_total_sec bigint not null check (paused_total_sec >= 0),
  -- The snapshot and the taps, as phones store them. The times here are worked out from it.
  record json not null,
  size_bytes integer generated always as (octet_length(record::text)) stored,
  -- Counts the user's uploads, so that another device can ask for those it hasn't seen.
  upload_number integer not null,
  primary key (user_id, id),
  unique (user_id, upload_number)
);

create table step_runs (
  user_id uuid not null,
  run_id uuid not null,
  step_id uuid not null,
  state text not null check (state in ('waiting', 'ready', 'running', 'done', 'skipped')),
  planned_start timestamptz not null,
  actual_start timestamptz,
  actual_end timestamptz,
  primary key (user_id, run_id, step_id),
  foreign key (user_id, run_id) references runs on delete cascade
);
