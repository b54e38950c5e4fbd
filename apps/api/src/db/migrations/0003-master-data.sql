create table plants (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  name text not null,
  address text not null default '',
  lat double precision not null,
  lng double precision not null,
  geofence_m integer not null default 200 check (geofence_m between 50 and 2000),
  active boolean not null default true,
  unique (company_id, id)
);

create table trucks (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  plate text not null,
  capacity numeric(5, 2) not null check (capacity > 0),
  plant_id uuid,
  default_driver_id uuid,
  active boolean not null default true,
  unique (company_id, id),
  foreign key (company_id, plant_id) references plants (company_id, id),
  foreign key (company_id, default_driver_id) references users (company_id, id)
);
create unique index trucks_plate_key on trucks (company_id, lower(plate));

create table sites (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  customer_id uuid not null,
  name text not null,
  address text not null default '',
  lat double precision not null,
  lng double precision not null,
  geofence_m integer not null default 200 check (geofence_m between 50 and 2000),
  instructions text not null default '',
  contact_name text not null default '',
  contact_phone text not null default '',
  active boolean not null default true,
  unique (company_id, id),
  foreign key (company_id, customer_id) references customers (company_id, id)
);
create index on sites (customer_id, name, id);
create index on sites (company_id, name, id);
create index on sites using gin (name gin_trgm_ops, address gin_trgm_ops);

create table mix_designs (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  code text not null,
  target_strength_mpa numeric(4, 1) not null,
  slump_mm integer not null,
  max_aggregate_mm integer not null,
  discharge_limit_minutes integer not null default 90,
  active boolean not null default true,
  unique (company_id, id)
);
create unique index mix_designs_code_key on mix_designs (company_id, lower(code));

-- Each saved list is a complete set of rows with a new workflow_version. A status keeps its id across versions.
create table trip_statuses (
  id uuid not null default gen_random_uuid(),
  company_id uuid not null references companies,
  workflow_version integer not null,
  position integer not null,
  name text not null,
  color text not null,
  kind text not null check (kind in ('plant_arrival', 'loading', 'departure', 'site_arrival', 'pour_start', 'custom')),
  requires_geofence text not null check (requires_geofence in ('none', 'plant', 'site')),
  is_terminal boolean not null,
  active boolean not null default true,
  primary key (company_id, workflow_version, id),
  unique (company_id, workflow_version, position)
);
