-- Up to 30 days.
create domain seconds as integer check (value between 0 and 2592000);

create table schedules (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  title text not null check (char_length(title) between 1 and 80),
  category text not null check (category in ('cooking', 'lab', 'workout', 'event', 'other')),
  source text not null
    check (source in ('manual', 'ai', 'mealdb', 'drinkdb', 'recipe', 'protocol')),
  source_ref text,
  notes text,
  timing text not null check (timing in ('asap', 'together')),
  anchor_kind text check (anchor_kind in ('start', 'finish')),
  anchor_time time,
  -- Of the schedule as JSON, for deciding how many fit in one reply.
  size_bytes integer not null,
  version integer not null default 1 check (version >= 1),
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now(),
  check ((anchor_kind is null) = (anchor_time is null))
);
create index on schedules (owner_id);

-- In the five tables of a schedule's content:
--   * ids come from phones, so they are unique only within a schedule;
--   * `position` is the row's place in its array, so that a schedule reads back as it was sent;
--   * `sort_order` is the `order` field;
--   * references between them are checked at commit, since a save changes them all at once.

create table tracks (
  schedule_id uuid not null references schedules on delete cascade,
  id uuid not null,
  position integer not null,
  name text not null check (char_length(name) between 1 and 40),
  color text not null check (color ~ '^#[0-9a-f]{6}$'),
  sort_order integer not null,
  primary key (schedule_id, id)
);

create table resources (
  schedule_id uuid not null references schedules on delete cascade,
  id uuid not null,
  position integer not null,
  name text not null check (char_length(name) between 1 and 40),
  capacity integer not null check (capacity >= 1),
  primary key (schedule_id, id)
);

create table steps (
  schedule_id uuid not null references schedules on delete cascade,
  id uuid not null,
  position integer not null,
  track_id uuid not null,
  name text not null check (char_length(name) between 1 and 120),
  notes text check (char_length(notes) <= 2000),
  duration_sec seconds not null,
  variable boolean not null,
  min_sec seconds,
  max_sec seconds,
  manual_start boolean not null,
  sort_order integer not null,
  primary key (schedule_id, id),
  foreign key (schedule_id, track_id) references tracks initially deferred,
  check (not variable or duration_sec between min_sec and max_sec)
);

create table dependencies (
  schedule_id uuid not null references schedules on delete cascade,
  to_step_id uuid not null,
  from_step_id uuid not null check (from_step_id <> to_step_id),
  position integer not null,
  lag_sec seconds not null default 0,
  max_wait_sec seconds,
  primary key (schedule_id, to_step_id, from_step_id),
  foreign key (schedule_id, to_step_id) references steps initially deferred,
  foreign key (schedule_id, from_step_id) references steps initially deferred
);

create table step_resources (
  schedule_id uuid not null references schedules on delete cascade,
  step_id uuid not null,
  resource_id uuid not null,
  position integer not null,
  amount integer not null check (amount >= 1),
  setting text,
  primary key (schedule_id, step_id, resource_id),
  foreign key (schedule_id, step_id) references steps initially deferred,
  foreign key (schedule_id, resource_id) references resources initially deferred
);

-- What each save returned, so that a retry after a lost reply gets the same answer.
create table mutations (
  schedule_id uuid not null references schedules on delete cascade,
  user_id uuid not null references users on delete cascade,
  id text not null,
  version integer not null,
  expires_at timestamptz not null default now() + interval '1 year',
  primary key (schedule_id, user_id, id)
);
create index on mutations (user_id);

-- Keeps a late retry of a schedule's first save from bringing it back.
create table deleted_schedules (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade
);
create index on deleted_schedules (owner_id);
