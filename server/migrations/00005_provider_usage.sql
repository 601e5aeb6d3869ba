-- +goose Up
-- The provider calls of all instances, which PROVIDER_DAILY_BUDGET limits.
create table provider_usage (
  utc_date date primary key,
  call_count bigint not null check (call_count > 0)
);

-- +goose Down
drop table provider_usage;
