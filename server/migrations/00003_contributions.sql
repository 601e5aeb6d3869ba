-- +goose Up
alter table places
  add column is_hidden boolean not null default false,
  add column diner_star_sum integer not null default 0,
  add column diner_rating_count integer not null default 0,
  -- Increases with each recount of the place's votes or ratings.
  add column revision bigint not null default 0;

-- Account deletion clears user_id and both timestamps, and the vote keeps counting. The reference
-- has no delete action, so a user cannot be deleted without that step.
create table votes (
  -- Random, because consecutive ids would link the votes of a deleted account.
  id uuid primary key default gen_random_uuid(),
  user_id uuid references users (id),
  place_id text not null references places (id),
  diet text not null,
  vote text not null check (vote in ('confirm', 'reject')),
  -- Null when the diner did not answer.
  is_whole_menu boolean check (is_whole_menu is null or vote = 'confirm'),
  -- By the device's clock and by the server's.
  created_at timestamptz,
  received_at timestamptz,
  voted_on date generated always as ((least(created_at, received_at) at time zone 'UTC')::date) stored,
  unique (user_id, place_id, diet),
  check (num_nulls(user_id, created_at, received_at) in (0, 3))
);

create index votes_place_id_idx on votes (place_id, diet);

-- The reference has no delete action, because deleting a rating needs a recount.
create table ratings (
  user_id uuid not null references users (id),
  place_id text not null references places (id),
  stars integer not null check (stars between 1 and 5),
  created_at timestamptz not null,
  received_at timestamptz not null,
  primary key (user_id, place_id)
);

create index ratings_place_id_idx on ratings (place_id);

-- The recount of each diet's votes at a place.
create table diet_tags (
  place_id text not null references places (id),
  diet text not null,
  confirm_count integer not null check (confirm_count >= 0),
  reject_count integer not null check (reject_count >= 0),
  whole_menu_count integer not null check (whole_menu_count >= 0),
  partial_menu_count integer not null check (partial_menu_count >= 0),
  last_confirmed_on date,
  -- The value that last_confirmed_on had when the account of that confirmation was deleted.
  retained_confirmed_on date,
  primary key (place_id, diet)
);

alter table place_contents
  -- The name in the form that name searches compare.
  add column folded_name text,
  -- business_status differs from this while the place is hidden.
  add column provider_status text,
  -- The diet of the provider's primary type: vegan, vegetarian or empty.
  add column primary_diet text not null default '',
  -- Holds every instant at which the place is open, and those that were not computed.
  add column possible_open_times tstzmultirange not null default '{(,)}',
  -- A copy of the place's recounts, so that a card is one row.
  add column diner_summary json not null default '{}',
  -- Derived from the tags, like matching_diets.
  add column verified_diets text[] not null default '{}',
  add column dedicated_diets text[] not null default '{}',
  add column is_diner_tagged boolean not null default false;

update place_contents set folded_name = lower(name), provider_status = business_status;

alter table place_contents
  alter column folded_name set not null,
  alter column provider_status set not null;

create index place_contents_verified_idx on place_contents using gist (position)
  where verified_diets <> '{}';
create index place_contents_dedicated_idx on place_contents using gist (position)
  where dedicated_diets <> '{}';
create index place_contents_diner_tagged_idx on place_contents using gist (position)
  where is_diner_tagged;

-- +goose Down
-- The cached rows reflect votes and hidden places.
truncate place_contents, coverage_circles;
alter table place_contents
  drop column folded_name, drop column provider_status, drop column primary_diet,
  drop column possible_open_times, drop column diner_summary, drop column verified_diets,
  drop column dedicated_diets, drop column is_diner_tagged;
drop table diet_tags, ratings, votes;
alter table places
  drop column is_hidden, drop column diner_star_sum, drop column diner_rating_count, drop column revision;
