create table companies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  country text not null,
  timezone text not null,
  volume_unit text not null check (volume_unit in ('m3', 'yd3')),
  conflict_window_minutes integer not null default 120,
  workflow_version integer not null default 1,
  created_at timestamptz(3) not null
);

create table customers (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  name text not null,
  tax_id text not null default '',
  phone text not null default '',
  email text not null default '',
  active boolean not null default true,
  unique (company_id, id)
);
create index on customers (company_id, name, id);
create index on customers using gin (name gin_trgm_ops, tax_id gin_trgm_ops, email gin_trgm_ops);

create table users (
  id uuid primary key default gen_random_uuid(),
  -- Null for a first admin until Company setup.
  company_id uuid references companies,
  email text not null unique check (email = lower(email)),
  name text not null,
  role text not null check (role in ('admin', 'dispatcher', 'driver', 'quality', 'manager', 'customer')),
  customer_id uuid,
  active boolean not null default true,
  password_hash text,
  auth_subject text,
  push_token text,
  -- Access tokens carry this number; increasing it revokes all of them.
  token_version integer not null default 1,
  joined_at timestamptz(3),
  unique (company_id, id),
  foreign key (company_id, customer_id) references customers (company_id, id),
  check ((role = 'customer') = (customer_id is not null))
);
create index on users (customer_id) where customer_id is not null;

create table refresh_tokens (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  -- Shared by every token that descends from one sign-in.
  session_id uuid not null,
  parent_hash text,
  expires_at timestamptz(3) not null
);
create index on refresh_tokens (session_id);
create index on refresh_tokens (user_id);

create table account_codes (
  code_hash text primary key,
  user_id uuid not null references users on delete cascade,
  purpose text not null check (purpose in ('invitation', 'password_reset')),
  expires_at timestamptz(3) not null
);
create index on account_codes (user_id);
