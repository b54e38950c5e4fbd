import { addMinutes } from '../../src/rules/time.ts';

export const DATE = '2027-03-01';

/** `time` (HH:mm) on `DATE`, in UTC. */
export function getTimeOnDate(time) {
  return `${DATE}T${time}:00.000Z`;
}

/** By default an 8 m³ truck of plant "north", whose default driver is "driver of PLATE". Its id is its plate. */
export function buildTruck(plate, values = {}) {
  return {
    id: plate,
    plate,
    capacity: '8.00',
    plant_id: 'north',
    default_driver_id: `driver of ${plate}`,
    active: true,
    ...values,
  };
}

/** By default a planned 8 m³ load of plant "north" with a 120-minute window. Its id is `time`. */
export function buildLoad(time, { scheduled_at = getTimeOnDate(time), ...values } = {}) {
  return {
    id: time,
    order_id: 'order',
    order_number: '2027-0001',
    site_name: 'Harbor Tower',
    plant_id: 'north',
    seq: 1,
    volume: '8.00',
    state: 'planned',
    on_hold: false,
    truck_id: null,
    driver_id: null,
    scheduled_at,
    loading_due_at: addMinutes(scheduled_at, -30),
    window_ends_at: addMinutes(scheduled_at, 120),
    ...values,
  };
}

/** A load that is assigned to `truck` and its default driver. It also has the fields of a booking. */
export function buildAssignedLoad(time, truck, values = {}) {
  const driver = { driver_id: truck.default_driver_id, driver_name: truck.default_driver_id };
  const load = buildLoad(time, {
    state: 'assigned',
    truck_id: truck.id,
    truck_plate: truck.plate,
    ...driver,
    ...values,
  });
  return { ...load, load_id: load.id };
}

export function buildAvailability(trucks, bookings = []) {
  const driverIds = trucks.flatMap((truck) => truck.default_driver_id ?? []);
  return { trucks, drivers: driverIds.map((id) => ({ id, name: id })), bookings };
}
