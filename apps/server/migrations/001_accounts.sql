-- The API gives instants as epoch milliseconds. pg reads a double, unlike a bigint, as a number.
create function epoch_ms(instant timestamptz) returns double precision
  language sql stable
  return floor(date_part('epoch', instant) * 1000);

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  display_name text not null,
  provider text not null check (provider in ('google', 'apple', 'email')),
  password_hash text,
  voice_enabled boolean not null default true,
  notify_enabled boolean not null default true,
  created_at timestamptz not null default now()
);

create table identities (
  provider text not null check (provider in ('google', 'apple')),
  subject text not null,
  user_id uuid not null references users on delete cascade,
  -- Apple's. It is kept only to be revoked, and is useless without our private key.
  refresh_token text,
  primary key (provider, subject)
);
create index on identities (user_id);

create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table email_codes (
  email text primary key,
  code_hmac text not null,
  tries integer not null default 0,
  expires_at timestamptz not null
);

-- The columns, and their order, are rate-limiter-flexible's.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
