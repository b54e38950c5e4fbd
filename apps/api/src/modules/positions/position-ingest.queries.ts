import type { Notification } from '@pourpace/shared/schemas/notifications';
import type { PositionBatch, PositionEvent } from '@pourpace/shared/schemas/positions';
import type pg from 'pg';
import type { Database } from '../../db/database.ts';
import type { AccessTokenClaims } from '../auth/access-tokens.ts';

/** The clock that dates the first step, possibly a dispatcher's, can be ahead of the one that dates the positions. */
const CLOCK_TOLERANCE_MINUTES = 15;
const MAX_NOTIFICATION_COUNT = 10;

// $1 user id, $2 token version, $3 load id, $4 positions as JSON, $5 the server's time.
const STORE_BATCH_STATEMENT = `
  with trip as (
    select loads.id as load_id, loads.company_id, loads.truck_id, orders.customer_id,
      loads.started_at, loads.finished_at, assignments.assigned_at,
      loads.driver_id is not distinct from users.id as is_own,
      loads.driver_id is not distinct from users.id and loads.state = 'active' as is_active
    from users
    join load_assignments assignments on assignments.company_id = users.company_id and assignments.driver_id = users.id
    join loads on loads.id = assignments.load_id
    join orders on orders.id = loads.order_id
    where users.id = $1 and users.token_version = $2 and users.active and users.role = 'driver'
      and assignments.load_id = $3
  ),
  new_positions as (
    insert into positions (company_id, load_id, truck_id, lat, lng, speed_kmh, heading, accuracy_m, at, received_at)
    select company_id, load_id, truck_id, lat, lng, speed_kmh, heading, accuracy_m, at, $5
    from trip, json_to_recordset($4)
      as batch (lat float8, lng float8, speed_kmh float8, heading integer, accuracy_m float8, at timestamptz)
    where is_own
      and at >= started_at - interval '${CLOCK_TOLERANCE_MINUTES} minutes'
      and (is_active or at <= finished_at)
    -- One insertion order prevents a deadlock between overlapping batches.
    order by at
    on conflict do nothing
    returning *
  ),
  moved_marker as (
    insert into latest_positions (company_id, load_id, truck_id, lat, lng, speed_kmh, heading, at, future_at)
    select company_id, load_id, truck_id, lat, lng, speed_kmh, heading,
      least(at, received_at), case when at > received_at then at end
    from new_positions
    order by new_positions.at desc
    limit 1
    on conflict (load_id) do update
      set truck_id = excluded.truck_id, lat = excluded.lat, lng = excluded.lng, speed_kmh = excluded.speed_kmh,
        heading = excluded.heading, at = excluded.at, future_at = excluded.future_at
      where excluded.at >= latest_positions.at
        -- Only the device's time identifies the backlog of a clock that is ahead. It counts for one minute,
        -- so that a single wrong time cannot freeze the marker.
        and (excluded.future_at < latest_positions.future_at
          and excluded.at < latest_positions.at + interval '1 minute') is not true
    returning truck_id, load_id, lat, lng, speed_kmh, heading, at
  )
  select company_id, customer_id, is_active,
    (select to_json(moved_marker) from moved_marker join tracked_loads using (load_id)) as marker,
    array(
      select id from notifications
      where notifications.company_id = trip.company_id and user_id = $1 and read_at is null
        and created_at > coalesce(case when is_own then started_at end, assigned_at)
      order by created_at desc
      limit ${MAX_NOTIFICATION_COUNT}
    ) as notification_ids
  from trip`;

interface StoredBatch {
  company_id: string;
  customer_id: string;
  is_active: boolean;
  /** Null unless the batch moved the truck's marker. Its `at` has the database session's UTC offset. */
  marker: PositionEvent | null;
  /** The driver's latest unread notifications since the trip started or, for a former driver, since the assignment. */
  notification_ids: string[];
}

/**
 * Authorizes and stores a batch in one round trip. Resolves to undefined unless `claims` are current and belong to an
 * active driver who has or had the load. It uses the pool directly, because Kysely cannot prepare a statement.
 */
export async function storePositionBatch(
  pool: pg.Pool,
  claims: AccessTokenClaims,
  batch: PositionBatch,
  now: string,
): Promise<StoredBatch | undefined> {
  const { rows } = await pool.query<StoredBatch>({
    name: 'store-position-batch',
    text: STORE_BATCH_STATEMENT,
    values: [claims.sub, claims.token_version, batch.load_id, JSON.stringify(batch.positions), now],
  });
  return rows[0];
}

/** Oldest first. */
export async function listNotificationsById(db: Database, companyId: string, ids: string[]): Promise<Notification[]> {
  if (ids.length === 0) return [];
  return db
    .selectFrom('notifications')
    .selectAll()
    .where('company_id', '=', companyId)
    .where('id', 'in', ids)
    .orderBy('created_at')
    .execute();
}
