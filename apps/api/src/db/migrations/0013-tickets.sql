-- The ticket that the load's driver completed.
create table tickets (
  load_id uuid primary key,
  company_id uuid not null references companies,
  driver_id uuid not null,
  water_added numeric(5, 1) not null check (water_added >= 0),
  returned_volume numeric(5, 2) not null check (returned_volume >= 0),
  receiver_name text not null,
  signature_path text,
  unsigned_reason text,
  completed_at timestamptz(3) not null,
  foreign key (company_id, load_id) references loads (company_id, id),
  foreign key (company_id, driver_id) references users (company_id, id),
  check ((signature_path is null) <> (unsigned_reason is null))
);

-- Tickets of drivers who no longer have the load. One moves to `tickets` when a dispatcher overrides its trip.
create table former_driver_tickets (
  like tickets including constraints,
  primary key (load_id, driver_id),
  foreign key (company_id, load_id) references loads (company_id, id),
  foreign key (company_id, driver_id) references users (company_id, id)
);
