create index on loads (company_id, finished_at, id) where finished_at is not null;
create index on loads (company_id, site_arrived_at) include (order_id) where site_arrived_at is not null;
