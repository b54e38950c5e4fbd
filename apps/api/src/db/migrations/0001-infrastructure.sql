create extension if not exists btree_gist;
create extension if not exists pg_trgm;

-- The layout that @socket.io/postgres-adapter requires for payloads above the NOTIFY size limit.
create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);

-- The layout that rate-limiter-flexible requires.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
