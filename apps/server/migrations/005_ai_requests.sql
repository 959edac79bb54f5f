create table ai_requests (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  prompt text not null,
  status text not null default 'pending' check (status in ('pending', 'ok', 'failed')),
  created_at timestamptz not null default now(),
  -- When it succeeded, which decides the day that it counts against.
  counted_at timestamptz
);
create index on ai_requests (user_id);
