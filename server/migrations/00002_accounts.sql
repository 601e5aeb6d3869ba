-- +goose Up
-- Deleting a row deletes the account: each reference below cascades or is set to null.
create table users (
  id uuid primary key default gen_random_uuid(),
  auth_provider text not null check (auth_provider in ('apple', 'google')),
  -- The provider's identifier of the person. No name or email address is stored.
  subject text not null check (subject <> ''),
  created_at timestamptz not null,
  -- What account deletion revokes at Apple.
  apple_client_id text,
  encrypted_apple_token bytea,
  unique (auth_provider, subject),
  check ((apple_client_id is null) = (encrypted_apple_token is null))
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users (id) on delete cascade,
  -- The expiry of the session's latest token.
  expires_at timestamptz not null
);

create index sessions_user_id_idx on sessions (user_id);
create index sessions_expires_at_idx on sessions (expires_at);

create table used_nonces (
  nonce_hash text primary key,
  -- The expiry of the identity token that carried the nonce.
  expires_at timestamptz not null
);

create index used_nonces_expires_at_idx on used_nonces (expires_at);

create table preferences (
  user_id uuid primary key references users (id) on delete cascade,
  diets text[] not null,
  diets_updated_at timestamptz not null,
  -- Empty for every cuisine.
  cuisine_filter text not null,
  units text not null check (units in ('km', 'mi')),
  updated_at timestamptz not null
);

create table favorites (
  user_id uuid not null references users (id) on delete cascade,
  place_id text not null references places (id),
  -- Empty for no label. The collation breaks ties by code point, whatever the database's locale.
  trip_label text collate "C" not null check (char_length(trip_label) <= 40),
  created_at timestamptz not null,
  updated_at timestamptz not null,
  is_deleted boolean not null,
  primary key (user_id, place_id)
);

-- A purchase outlives its account, so that replaying its receipt never starts a new period.
create table purchases (
  id text primary key check (id <> ''),
  user_id uuid references users (id) on delete set null,
  expires_at timestamptz not null
);

create index purchases_user_id_idx on purchases (user_id, expires_at);

-- +goose Down
drop table purchases, favorites, preferences, used_nonces, sessions, users;
