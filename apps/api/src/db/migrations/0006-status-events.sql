create table status_events (
  id uuid primary key,
  company_id uuid not null references companies,
  -- The order of arrival at the server.
  sequence bigint generated always as identity,
  load_id uuid not null,
  workflow_version integer not null,
  status_id uuid not null,
  state text not null check (state in ('accepted', 'refused', 'reverted')),
  at timestamptz(3) not null,
  received_at timestamptz(3) not null,
  offline boolean not null,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  unverified boolean not null default false,
  distance_m integer,
  "by" uuid not null,
  reason text,
  refusal_reason text,
  awaiting_review boolean not null default false check (state = 'refused' or not awaiting_review),
  overridden_by uuid,
  overridden_at timestamptz(3),
  override_reason text,
  reverted_by uuid,
  reverted_at timestamptz(3),
  revert_reason text,
  foreign key (company_id, load_id) references loads (company_id, id),
  foreign key (company_id, workflow_version, status_id) references trip_statuses (company_id, workflow_version, id),
  foreign key (company_id, "by") references users (company_id, id),
  foreign key (company_id, overridden_by) references users (company_id, id),
  foreign key (company_id, reverted_by) references users (company_id, id)
);
create index on status_events (load_id);
create index on status_events (company_id) where awaiting_review;

-- Set when an override moves a former driver's trip to an extra load. That driver's later writes go to that load.
alter table load_assignments
  add column extra_load_id uuid,
  add foreign key (company_id, extra_load_id) references loads (company_id, id);

create index on loads (driver_id, finished_at, id) where finished_at is not null;
