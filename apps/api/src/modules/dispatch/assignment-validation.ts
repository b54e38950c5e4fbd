import { findConflict, getCoveringPeriod, type LoadWindow } from '@pourpace/shared/rules/conflicts';
import { canCarryLoad } from '@pourpace/shared/rules/truck-choice';
import type { LoadState } from '@pourpace/shared/schemas/loads';
import { assertRecordActive, getCompanyRecord } from '../../db/company-records.ts';
import type { Database } from '../../db/database.ts';
import type { LoadRow } from '../../db/tables/orders.ts';
import { ApiError, createInvalidStateError } from '../../http/api-error.ts';
import { createConflictError, listBookings } from '../loads/load-conflicts.ts';

export function assertLoadState(load: LoadRow, expectedStates: LoadState[]): void {
  if (expectedStates.includes(load.state)) return;
  const message = `Load ${load.id} is ${load.state}; expected ${expectedStates.join(' or ')}`;
  throw createInvalidStateError('load_state_changed', message);
}

export async function assertTruckCanCarry(db: Database, truckId: string, load: LoadRow): Promise<void> {
  const truck = await getCompanyRecord(db, 'trucks', { company_id: load.company_id, id: truckId });
  assertRecordActive(truck, 'truck_id');
  if (canCarryLoad(truck, load)) return;
  const message = `volume ${load.volume} exceeds capacity ${truck.capacity} of truck ${truck.plate}`;
  const details = { truck_plate: truck.plate, capacity: truck.capacity, volume: load.volume };
  throw new ApiError('capacity_exceeded', message, details);
}

/** Refuses a window that overlaps a stored booking or another of `windows` on the same truck or driver. */
export async function assertWindowsFree(db: Database, companyId: string, windows: LoadWindow[]): Promise<void> {
  const { from, to } = getCoveringPeriod(windows);
  const bookings = await listBookings(db, companyId, from, to);
  for (const window of windows) {
    const storedConflict = findConflict(window, bookings);
    if (storedConflict) throw createConflictError(storedConflict);
    const conflict = findConflict(window, windows);
    if (conflict)
      throw new ApiError(conflict.code, `items: loads ${window.load_id} and ${conflict.booking.load_id} overlap`);
  }
}
