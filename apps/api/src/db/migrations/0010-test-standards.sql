create table test_standards (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  code text not null,
  specimen text not null check (specimen in ('cylinder', 'cube')),
  -- Ascending, without repeats.
  ages_days integer[] not null check (cardinality(ages_days) > 0),
  acceptance_pct integer not null check (acceptance_pct between 1 and 100),
  active boolean not null default true,
  unique (company_id, id)
);
create unique index test_standards_code_key on test_standards (company_id, lower(code));
