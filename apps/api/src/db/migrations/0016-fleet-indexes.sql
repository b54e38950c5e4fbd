-- The ETA reads each plant's latest trips and each site's latest orders.
create index on loads (plant_id, site_arrived_at);
create index on orders (site_id, requested_at) where state in ('in_progress', 'completed');
