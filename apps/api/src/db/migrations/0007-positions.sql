-- truck_id is copied from the load. It has no foreign key: load_assignments already prevents deleting that truck.
create table positions (
  id bigint generated always as identity,
  company_id uuid not null,
  load_id uuid not null,
  truck_id uuid not null,
  lat double precision not null,
  lng double precision not null,
  speed_kmh double precision,
  heading integer,
  accuracy_m double precision,
  -- The device's time.
  at timestamptz(3) not null,
  received_at timestamptz(3) not null,
  primary key (load_id, at),
  foreign key (company_id, load_id) references loads (company_id, id)
);
create index on positions (received_at);

create table latest_positions (
  load_id uuid primary key,
  company_id uuid not null,
  truck_id uuid not null,
  lat double precision not null,
  lng double precision not null,
  speed_kmh double precision,
  heading integer,
  -- The earlier of the device's and the server's time.
  at timestamptz(3) not null,
  -- The device's time, if it was ahead of the server's.
  future_at timestamptz(3),
  foreign key (company_id, load_id) references loads (company_id, id)
);

-- The load that each truck's marker belongs to: the most recently started of its active loads.
create view tracked_loads as
select loads.id as load_id, loads.company_id, loads.truck_id
from loads
where loads.state = 'active'
  and not exists (
    select from loads later
    where later.truck_id = loads.truck_id
      and later.state = 'active'
      and (later.started_at, later.id) > (loads.started_at, loads.id)
  );
