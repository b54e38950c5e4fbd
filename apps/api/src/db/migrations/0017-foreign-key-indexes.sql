-- Deleting a user, plant, truck or test standard checks these columns. Without an index, each check scans its table.
create index on orders (created_by);
create index on orders (plant_id);
create index on load_assignments (driver_id);
create index on load_assignments (truck_id);
create index on status_events ("by");
create index on status_events (overridden_by) where overridden_by is not null;
create index on status_events (reverted_by) where reverted_by is not null;
create index on messages (sender_id);
create index on tickets (driver_id);
create index on samples (taken_by);
create index on samples (standard_id);
create index on specimens (tested_by);
create index on specimens (voided_by) where voided_by is not null;
create index on certificates (issued_by);
create index on certificates (voided_by) where voided_by is not null;
