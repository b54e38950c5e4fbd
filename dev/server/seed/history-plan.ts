import { randomUUID } from 'node:crypto';
import { planLoads } from '@pourpace/shared/rules/load-split';
import { getLoadingDueTime } from '@pourpace/shared/rules/loading-time';
import { addDays, addMinutes, getDayStart } from '@pourpace/shared/rules/time';
import type { MixDesign } from '@pourpace/shared/schemas/mix-designs';
import type { Plant } from '@pourpace/shared/schemas/plants';
import type { Site } from '@pourpace/shared/schemas/sites';
import type { Truck } from '@pourpace/shared/schemas/trucks';
import type { LoadRow, OrderRow } from '../../../apps/api/src/db/tables/orders.ts';

const DAY_COUNT = 42;
const VOLUMES = ['8', '12', '14.5', '16', '19', '22', '24', '30', '32'];
const REJECTION_REASONS = ['Slump out of range', 'Over the time limit', 'Site not ready', 'Slump out of range'];

export interface HistoryRecords {
  timezone: string;
  plants: Plant[];
  sites: Site[];
  mixes: MixDesign[];
  trucks: Truck[];
}

export type PastLoad = Pick<
  LoadRow,
  'id' | 'seq' | 'volume' | 'state' | 'truck_id' | 'driver_id' | 'scheduled_at' | 'rejection_reason'
> &
  Record<'plant_arrived_at' | 'loading_started_at' | 'departed_at' | 'site_arrived_at' | 'finished_at', string> &
  Pick<LoadRow, 'pour_started_at'>;

export interface PastOrder {
  order: Pick<
    OrderRow,
    'customer_id' | 'site_id' | 'plant_id' | 'mix_id' | 'volume' | 'pour_rate' | 'load_size' | 'purchase_order'
  > & { requested_at: string };
  loads: PastLoad[];
}

let randomState = 1;

/** A repeatable sequence (Park–Miller) of integers from `minimum` to `maximum`, inclusive. */
function drawInteger(minimum: number, maximum: number): number {
  randomState = (randomState * 48_271) % 2_147_483_647;
  return minimum + (randomState % (maximum - minimum + 1));
}

function drawItem<Item>(items: Item[]): Item {
  return items[drawInteger(0, items.length - 1)] as Item;
}

function planOrder(
  { plants, sites, mixes, trucks }: HistoryRecords,
  plantIndex: number,
  requested_at: string,
): PastOrder {
  const plant = plants[plantIndex] as Plant;
  const plantTrucks = trucks.filter((truck) => truck.plant_id === plant.id && Number(truck.capacity) >= 8);
  const site = drawItem(sites);
  const volume = drawItem(VOLUMES.filter((candidate) => Number(candidate) <= plantTrucks.length * 8));
  const plan = { volume, requested_at, load_size: '8', pour_rate: drawItem(['16', '20', '24']) };
  const firstTruckIndex = drawInteger(0, plantTrucks.length - 1);

  const loads = planLoads(plan).map((load, index): PastLoad => {
    const truck = plantTrucks[(firstTruckIndex + index) % plantTrucks.length] as Truck;
    const isRejected = drawInteger(1, 45) === 1;
    const loading_started_at = addMinutes(getLoadingDueTime(load.scheduled_at, plant, site), drawInteger(-6, 0));
    const site_arrived_at = addMinutes(
      load.scheduled_at,
      drawInteger(1, 10) === 1 ? drawInteger(16, 28) : drawInteger(-5, 9),
    );
    const pourStartedAt = addMinutes(site_arrived_at, drawInteger(3, 16));
    return {
      ...load,
      id: randomUUID(),
      seq: index + 1,
      state: isRejected ? 'rejected' : 'delivered',
      rejection_reason: isRejected ? drawItem(REJECTION_REASONS) : null,
      truck_id: truck.id,
      driver_id: truck.default_driver_id,
      plant_arrived_at: addMinutes(loading_started_at, -drawInteger(3, 11)),
      loading_started_at,
      departed_at: addMinutes(loading_started_at, drawInteger(7, 11)),
      site_arrived_at,
      pour_started_at: isRejected ? null : pourStartedAt,
      finished_at: addMinutes(pourStartedAt, isRejected ? 0 : drawInteger(14, 26)),
    };
  });
  const references = {
    customer_id: site.customer_id,
    site_id: site.id,
    plant_id: plant.id,
    mix_id: drawItem(mixes).id,
  };
  return { order: { ...plan, ...references, purchase_order: `PO-${drawInteger(1000, 9999)}` }, loads };
}

/** Six weeks of orders up to the day before `today`, oldest first. Sundays are free and Saturdays short. */
export function planHistory(records: HistoryRecords, today: string): PastOrder[] {
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addDays(today, index - DAY_COUNT));
  return dates.flatMap((date) => {
    const weekday = new Date(date).getUTCDay();
    if (weekday === 0) return [];
    const startHours = weekday === 6 ? [8] : [7, 10.5, 14];
    const dayStart = getDayStart(date, records.timezone);
    return startHours.flatMap((hour) =>
      [...records.plants.keys()]
        .filter((plantIndex) => drawInteger(1, 10) > 1 + 4 * plantIndex)
        .map((plantIndex) => planOrder(records, plantIndex, addMinutes(dayStart, hour * 60 + 15 * drawInteger(0, 2)))),
    );
  });
}
