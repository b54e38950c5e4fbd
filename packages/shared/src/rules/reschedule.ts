import { Decimal } from 'decimal.js';
import type { Load } from '../schemas/loads.ts';
import type { Order, OrderInput } from '../schemas/orders.ts';
import type { PourChange } from '../schemas/pour-changes.ts';
import { getPourMinutes, planLoads, splitOrderVolume, type PlannedLoad, type PourPlan } from './load-split.ts';
import { hasTripStarted, isLoadUnstarted } from './order-state.ts';
import { getUncoveredVolume, listDispatchedLoads } from './order-volume.ts';
import { addMinutes, getMinutesBetween } from './time.ts';
import { sumVolumes } from './volume.ts';

const ARRIVAL_STEP_MS = 5 * 60_000;

type PourLoad = Pick<Load, 'seq' | 'state' | 'volume' | 'scheduled_at'>;

interface Pour {
  plan: PourPlan;
  loads: PourLoad[];
  /** The earliest time at which a load that is added now can be at the site. */
  earliestArrival: string;
}

interface Schedule {
  orderValues: Partial<OrderInput & Pick<Order, 'on_hold' | 'finished_early'>>;
  /** Replaces the loads that have not started, in order of arrival. */
  remainingLoads: PlannedLoad[];
}

/** `leadMinutes` of loading and driving after `now`, rounded up to five minutes. */
export function getEarliestArrival(now: string, leadMinutes: number): string {
  const arrivalMs = Date.parse(addMinutes(now, leadMinutes));
  return new Date(Math.ceil(arrivalMs / ARRIVAL_STEP_MS) * ARRIVAL_STEP_MS).toISOString();
}

/** The loads that have not started, in order of arrival. */
export function listRemainingLoads<Item extends PourLoad>(loads: Item[]): Item[] {
  return loads
    .filter((load) => isLoadUnstarted(load.state))
    .sort((a, b) => getMinutesBetween(b.scheduled_at, a.scheduled_at) || a.seq - b.seq);
}

/** The first time from `earliestTime` at which all of `loads` have been poured. */
function findFreeTime(loads: PlannedLoad[], pourRate: string, earliestTime: string): string {
  return loads
    .map((load) => addMinutes(load.scheduled_at, getPourMinutes(load.volume, pourRate)))
    .reduce((latestTime, time) => (time > latestTime ? time : latestTime), earliestTime);
}

function shiftRemainingLoads(loads: PourLoad[], minutes: number): PourLoad[] {
  return loads.map((load) =>
    isLoadUnstarted(load.state) ? { ...load, scheduled_at: addMinutes(load.scheduled_at, minutes) } : load,
  );
}

/** Plans `volume` after the last load, and leaves the remaining loads as they are. */
function appendVolume({ plan, loads, earliestArrival }: Pour, volume: Decimal): PlannedLoad[] {
  const remainingLoads = listRemainingLoads(loads);
  const startTime = findFreeTime([...listDispatchedLoads(loads), ...remainingLoads], plan.pour_rate, earliestArrival);
  return [...remainingLoads, ...planLoads({ ...plan, volume: volume.toFixed(2), requested_at: startTime })];
}

/** Plans `volume` from the first load whose size changes, so that earlier loads keep the times set on the board. */
function resplitVolume(pour: Pour, volume: Decimal): PlannedLoad[] {
  const remainingLoads = listRemainingLoads(pour.loads);
  const loadVolumes = splitOrderVolume(volume, new Decimal(pour.plan.load_size));
  const firstResizedLoad = remainingLoads.find((load, index) => !loadVolumes[index]?.equals(load.volume));
  if (!firstResizedLoad) return appendVolume(pour, volume.minus(sumVolumes(remainingLoads)));

  const keptLoads = remainingLoads.slice(0, remainingLoads.indexOf(firstResizedLoad));
  const resplitPlan = {
    ...pour.plan,
    volume: volume.minus(sumVolumes(keptLoads)).toFixed(2),
    requested_at: firstResizedLoad.scheduled_at,
  };
  return [...keptLoads, ...planLoads(resplitPlan)];
}

/** Plans all of `volume` anew. The next load keeps its time, unless the dispatched loads now take longer to pour. */
function respaceVolume({ plan, loads, earliestArrival }: Pour, volume: Decimal): PlannedLoad[] {
  const nextArrival = listRemainingLoads(loads)[0]?.scheduled_at ?? earliestArrival;
  const startTime = findFreeTime(listDispatchedLoads(loads), plan.pour_rate, nextArrival);
  return planLoads({ ...plan, volume: volume.toFixed(2), requested_at: startTime });
}

/** Only a new `volume` changes the volume still to deliver; no other edit replaces a rejected load. */
function editPour({ plan: storedPlan, loads, earliestArrival }: Pour, values: Partial<OrderInput>): Schedule {
  const plan = { ...storedPlan, ...values, requested_at: values.requested_at ?? storedPlan.requested_at };
  const shiftedLoads = shiftRemainingLoads(loads, getMinutesBetween(storedPlan.requested_at, plan.requested_at));
  const pour = { plan, loads: shiftedLoads, earliestArrival };
  const remainingLoads = listRemainingLoads(shiftedLoads);

  const hasNewVolume = plan.volume !== storedPlan.volume;
  const orderValues = hasNewVolume ? { ...values, finished_early: false } : values;
  const volume = hasNewVolume
    ? Decimal.sub(plan.volume, sumVolumes(listDispatchedLoads(loads)))
    : sumVolumes(remainingLoads);

  if (plan.pour_rate !== storedPlan.pour_rate) return { orderValues, remainingLoads: respaceVolume(pour, volume) };
  const needsNewSplit = hasNewVolume || plan.load_size !== storedPlan.load_size;
  return { orderValues, remainingLoads: needsNewSplit ? resplitVolume(pour, volume) : remainingLoads };
}

/** Until a load starts, the requested time moves with the loads. */
function movePour({ plan, loads }: Pour, minutes: number): Schedule {
  const hasStarted = loads.some((load) => hasTripStarted(load.state));
  return {
    orderValues: hasStarted ? {} : { requested_at: addMinutes(plan.requested_at, minutes) },
    remainingLoads: listRemainingLoads(shiftRemainingLoads(loads, minutes)),
  };
}

function resumePour(pour: Pour, nextArrival: string): Schedule {
  const [nextLoad] = listRemainingLoads(pour.loads);
  const schedule = movePour(pour, nextLoad ? getMinutesBetween(nextLoad.scheduled_at, nextArrival) : 0);
  return { ...schedule, orderValues: { ...schedule.orderValues, on_hold: false } };
}

/** The order's changed fields and its remaining loads after `change`. Started loads are never part of the result. */
export function reschedulePour(pour: Pour, change: PourChange): Schedule {
  switch (change.type) {
    case 'edit':
      return editPour(pour, change.values);
    case 'move':
      return movePour(pour, change.minutes);
    case 'hold':
      return { orderValues: { on_hold: true }, remainingLoads: listRemainingLoads(pour.loads) };
    case 'resume':
      return resumePour(pour, change.next_arrival_at);
    case 'finish_early':
      return { orderValues: { finished_early: true, on_hold: false }, remainingLoads: [] };
    case 'replace':
      return {
        orderValues: { finished_early: false },
        remainingLoads: appendVolume(pour, getUncoveredVolume(pour.plan.volume, pour.loads)),
      };
  }
}
