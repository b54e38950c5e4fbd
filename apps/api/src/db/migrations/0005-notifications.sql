create table notifications (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  user_id uuid not null,
  type text not null,
  title text not null,
  body text not null,
  subject_type text not null,
  subject_id uuid not null,
  created_at timestamptz(3) not null,
  read_at timestamptz(3),
  foreign key (company_id, user_id) references users (company_id, id) on delete cascade
);
create index on notifications (user_id, created_at, id);
create index on notifications (user_id, subject_id) where read_at is null;
