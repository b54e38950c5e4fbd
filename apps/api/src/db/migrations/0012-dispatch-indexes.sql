-- "Need attention" finds short orders through their recent rejections.
create index on loads (company_id, finished_at) where state = 'rejected';
