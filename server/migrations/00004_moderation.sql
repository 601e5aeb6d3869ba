-- +goose Up
create table diner_photos (
  id uuid primary key default gen_random_uuid(),
  place_id text not null references places (id),
  user_id uuid not null references users (id) on delete cascade,
  kind text not null check (kind in ('menu', 'certificate')),
  status text not null check (status in ('processing', 'pending', 'approved', 'rejected')),
  -- The SHA-256 of the uploaded file, by which a repeated upload is recognised.
  upload_hash bytea not null,
  -- The original while the status is processing, and afterwards the copy without metadata.
  object_key text,
  created_at timestamptz not null,
  check ((status = 'rejected') = (object_key is null))
);

create index diner_photos_user_id_idx on diner_photos (user_id, created_at);
create index diner_photos_approved_idx on diner_photos (place_id) where status = 'approved';
create index diner_photos_status_idx on diner_photos (status, created_at);

-- Objects that no photo references, and that a job deletes from the bucket once they are due.
create table object_deletions (
  object_key text primary key,
  due_at timestamptz not null
);

-- A trigger, so that the cascade from users also records the objects of the rows that it deletes.
-- +goose StatementBegin
create function update_object_deletions() returns trigger language plpgsql as $$
begin
  if old.object_key is not null then
    insert into object_deletions (object_key, due_at) values (old.object_key, '-infinity');
  end if;
  delete from object_deletions where object_key = new.object_key;
  return null;
end
$$;
-- +goose StatementEnd

create trigger diner_photos_object_trigger
  after insert or delete or update of object_key on diner_photos
  for each row execute function update_object_deletions();

create table blocked_uploaders (
  user_id uuid primary key references users (id) on delete cascade,
  created_at timestamptz not null
);

create table reports (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references users (id) on delete set null,
  place_id text not null references places (id),
  reason text not null check (reason in ('closed', 'wrong_information', 'photo')),
  photo_id uuid references diner_photos (id) on delete cascade,
  -- Empty for no note.
  note text not null check (char_length(note) <= 500),
  created_at timestamptz not null,
  resolved_at timestamptz,
  check ((reason = 'photo') = (photo_id is not null))
);

create index reports_user_id_idx on reports (user_id, created_at);
create index reports_photo_id_idx on reports (photo_id);
create index reports_open_idx on reports (created_at) where resolved_at is null;

create index places_hidden_idx on places (id) where is_hidden;

create table moderators (
  id uuid primary key default gen_random_uuid(),
  -- In lower case.
  email text not null unique,
  password_hash text not null
);

create table moderator_sessions (
  token_hash bytea primary key,
  moderator_id uuid not null references moderators (id) on delete cascade,
  expires_at timestamptz not null
);

-- The outbox: what each moderator has not been mailed yet.
create table notifications (
  id bigint primary key generated always as identity,
  moderator_id uuid not null references moderators (id) on delete cascade,
  title text not null,
  place_id text not null,
  note text not null
);

create index notifications_moderator_id_idx on notifications (moderator_id, id);

-- +goose Down
drop table notifications, moderator_sessions, moderators, reports, blocked_uploaders,
  object_deletions, diner_photos;
drop index places_hidden_idx;
drop function update_object_deletions;
