create table share_links (
  id text primary key check (char_length(id) = 22),
  schedule_id uuid not null references schedules on delete cascade,
  role text not null check (role in ('view', 'edit')),
  created_by uuid not null references users on delete cascade,
  revoked boolean not null default false,
  created_at timestamptz not null default now()
);
create index on share_links (schedule_id);
create index on share_links (created_by);

create table collaborators (
  schedule_id uuid not null references schedules on delete cascade,
  user_id uuid not null references users on delete cascade,
  role text not null check (role in ('view', 'edit')),
  added_at timestamptz not null default now(),
  primary key (schedule_id, user_id)
);
create index on collaborators (user_id);

-- Each schedule, once for every user who can open it, with that user's role.
create view user_schedules as
  select owner_id as user_id, 'owner' as role, schedules.*
  from schedules
  union all
  select collaborators.user_id, collaborators.role, schedules.*
  from collaborators join schedules on schedules.id = collaborators.schedule_id;
