create table samples (
  id uuid constraint samples_id_key primary key,
  company_id uuid not null references companies,
  order_id uuid not null,
  load_id uuid not null,
  mix_id uuid not null,
  standard_id uuid not null,
  label text not null,
  taken_at timestamptz(3) not null,
  taken_by uuid not null,
  offline boolean not null,
  slump_mm integer not null,
  air_pct numeric(3, 1) not null,
  temp_c numeric(3, 1) not null,
  specimen_count integer not null,
  -- Copies from the standard and the mix, which can be edited later.
  standard_code text not null,
  specimen_shape text not null check (specimen_shape in ('cylinder', 'cube')),
  last_age_days integer not null,
  acceptance_pct integer not null,
  target_strength_mpa numeric(4, 1) not null,
  target_slump_mm integer not null,
  unique (company_id, id),
  foreign key (company_id, order_id) references orders (company_id, id),
  foreign key (company_id, load_id) references loads (company_id, id),
  foreign key (company_id, mix_id) references mix_designs (company_id, id),
  foreign key (company_id, standard_id) references test_standards (company_id, id),
  foreign key (company_id, taken_by) references users (company_id, id)
);
create index on samples (company_id, taken_at, id);
create index on samples (mix_id, taken_at, id);
create index on samples (order_id);
create index on samples (load_id);
create index on samples using gin (label gin_trgm_ops) with (fastupdate = off);

create table specimens (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  sample_id uuid not null,
  label text not null,
  age_days integer not null,
  due_on date not null,
  load_kn numeric(7, 2),
  area_mm2 numeric(8, 2) not null check (area_mm2 > 0),
  strength_mpa numeric(7, 1),
  tested_at timestamptz(3),
  tested_by uuid,
  voided_at timestamptz(3),
  voided_by uuid,
  void_reason text,
  awaiting_test boolean not null generated always as (tested_at is null and voided_at is null) stored,
  unique (company_id, id),
  unique (sample_id, label),
  foreign key (company_id, sample_id) references samples (company_id, id),
  foreign key (company_id, tested_by) references users (company_id, id),
  foreign key (company_id, voided_by) references users (company_id, id),
  check (num_nulls(load_kn, strength_mpa, tested_at, tested_by) in (0, 4)),
  check (num_nulls(voided_at, voided_by, void_reason) in (0, 3)),
  check (tested_at is null or voided_at is null)
);
create index on specimens (company_id, due_on) where awaiting_test;
create index on specimens (company_id, tested_at, id) where tested_at is not null;

-- Each row is a result that a correction replaced.
create table result_corrections (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  sequence bigint generated always as identity,
  specimen_id uuid not null,
  load_kn numeric(7, 2) not null,
  area_mm2 numeric(8, 2) not null,
  strength_mpa numeric(7, 1) not null,
  tested_at timestamptz(3) not null,
  tested_by uuid not null,
  reason text not null,
  corrected_at timestamptz(3) not null,
  corrected_by uuid not null,
  foreign key (company_id, specimen_id) references specimens (company_id, id),
  foreign key (company_id, tested_by) references users (company_id, id),
  foreign key (company_id, corrected_by) references users (company_id, id)
);
create index on result_corrections (specimen_id);

create table certificates (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  order_id uuid not null,
  state text not null default 'pending' check (state in ('pending', 'issued', 'void')),
  number text,
  verdict text check (verdict in ('conforming', 'non_conforming')),
  snapshot jsonb,
  replaces_number text,
  requires_manual_issue boolean not null default false,
  created_at timestamptz(3) not null,
  -- For an automatic change, issued_by and voided_by name the user whose write caused it.
  issued_at timestamptz(3),
  issued_by uuid,
  voided_at timestamptz(3),
  voided_by uuid,
  void_reason text,
  unique (company_id, id),
  unique (company_id, number),
  foreign key (company_id, order_id) references orders (company_id, id),
  foreign key (company_id, issued_by) references users (company_id, id),
  foreign key (company_id, voided_by) references users (company_id, id),
  check (num_nulls(number, snapshot, issued_at) = case state when 'pending' then 3 else 0 end),
  check (num_nulls(voided_at, void_reason) = case state when 'void' then 0 else 2 end)
);
create unique index certificates_order_id_key on certificates (order_id) where state <> 'void';
create index on certificates (order_id);
create index on certificates (company_id, coalesce(issued_at, created_at), id);
create index on certificates (company_id, state, coalesce(issued_at, created_at), id);
create index on certificates (company_id, coalesce(issued_at, created_at), id) where verdict = 'non_conforming';
create index on certificates using gin (number gin_trgm_ops) with (fastupdate = off);

-- The key includes the state, so the PDF of an issued certificate is never served once it is void.
create table certificate_files (
  company_id uuid not null references companies,
  certificate_id uuid not null,
  state text not null check (state in ('issued', 'void')),
  content bytea not null,
  primary key (certificate_id, state),
  foreign key (company_id, certificate_id) references certificates (company_id, id)
);
