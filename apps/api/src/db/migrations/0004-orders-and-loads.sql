create table number_sequences (
  company_id uuid not null references companies,
  kind text not null check (kind in ('order', 'ticket', 'certificate')),
  year integer not null,
  last_value integer not null,
  primary key (company_id, kind, year)
);

create table orders (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  number text not null,
  state text not null default 'draft' check (state in ('draft', 'confirmed', 'in_progress', 'completed', 'cancelled')),
  version integer not null default 1,
  on_hold boolean not null default false,
  finished_early boolean not null default false,
  customer_id uuid not null,
  site_id uuid not null,
  plant_id uuid not null,
  mix_id uuid not null,
  volume numeric(7, 2) not null check (volume > 0 and volume <= 2000),
  requested_at timestamptz(3),
  pour_rate numeric(6, 2) not null check (pour_rate > 0),
  load_size numeric(5, 2),
  conflict_window_minutes integer not null,
  purchase_order text not null default '',
  -- Stored in lower case, because case conversion dominates the time of an ILIKE scan.
  search_text text generated always as (lower(number || ' ' || purchase_order)) stored,
  notes text not null default '',
  created_by uuid not null,
  created_at timestamptz(3) not null,
  unique (company_id, id),
  unique (company_id, number),
  foreign key (company_id, customer_id) references customers (company_id, id),
  foreign key (company_id, site_id) references sites (company_id, id),
  foreign key (company_id, plant_id) references plants (company_id, id),
  foreign key (company_id, mix_id) references mix_designs (company_id, id),
  foreign key (company_id, created_by) references users (company_id, id),
  check (state in ('draft', 'cancelled') or (requested_at is not null and load_size is not null))
);
create index on orders (company_id, coalesce(requested_at, created_at), id);
create index on orders (company_id, state, coalesce(requested_at, created_at), id);
create index on orders (customer_id, coalesce(requested_at, created_at), id);
create index on orders (site_id, coalesce(requested_at, created_at), id);
create index on orders (mix_id);
create index on orders using gin (search_text gin_trgm_ops) with (fastupdate = off);

create table loads (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  order_id uuid not null,
  plant_id uuid not null,
  seq integer not null,
  volume numeric(5, 2) not null check (volume > 0),
  state text not null default 'planned'
    check (state in ('planned', 'assigned', 'active', 'delivered', 'rejected', 'cancelled')),
  ticket_no text,
  truck_id uuid,
  driver_id uuid,
  scheduled_at timestamptz(3) not null,
  window_ends_at timestamptz(3) not null,
  workflow_version integer,
  status_id uuid,
  started_at timestamptz(3),
  plant_arrived_at timestamptz(3),
  loading_started_at timestamptz(3),
  departed_at timestamptz(3),
  site_arrived_at timestamptz(3),
  pour_started_at timestamptz(3),
  finished_at timestamptz(3),
  -- True while the driver's phone reports that it cannot share its location.
  location_off boolean not null default false,
  notes text not null default '',
  rejection_reason text,
  unique (company_id, id),
  unique (order_id, seq),
  foreign key (company_id, order_id) references orders (company_id, id),
  foreign key (company_id, plant_id) references plants (company_id, id),
  foreign key (company_id, truck_id) references trucks (company_id, id),
  foreign key (company_id, driver_id) references users (company_id, id),
  foreign key (company_id, workflow_version, status_id) references trip_statuses (company_id, workflow_version, id),
  check (state not in ('assigned', 'active', 'delivered') or (truck_id is not null and driver_id is not null)),
  constraint loads_truck_window exclude using gist (truck_id with =, tstzrange(scheduled_at, window_ends_at) with &&)
    where (state = 'assigned') deferrable initially deferred,
  constraint loads_driver_window exclude using gist (driver_id with =, tstzrange(scheduled_at, window_ends_at) with &&)
    where (state = 'assigned') deferrable initially deferred
);
create unique index on loads (company_id, ticket_no) where ticket_no is not null;
create index on loads (company_id, scheduled_at);
create index on loads (company_id, state, scheduled_at) where state in ('planned', 'assigned', 'active');
create index on loads (truck_id, state);
create index on loads (driver_id, state);

-- Every driver and truck that a load was ever assigned to. It authorizes a former driver's offline writes.
create table load_assignments (
  company_id uuid not null references companies,
  load_id uuid not null,
  driver_id uuid not null,
  truck_id uuid not null,
  assigned_at timestamptz(3) not null,
  primary key (load_id, driver_id),
  foreign key (company_id, load_id) references loads (company_id, id),
  foreign key (company_id, driver_id) references users (company_id, id),
  foreign key (company_id, truck_id) references trucks (company_id, id)
);
