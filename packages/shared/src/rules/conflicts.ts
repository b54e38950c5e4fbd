/** The half-open period in which a load occupies its truck and its driver. */
export interface LoadWindow {
  load_id: string;
  truck_id: string;
  driver_id: string;
  scheduled_at: string;
  window_ends_at: string;
}

/** The window of an assigned or active load. It is the `details` of a conflict error. */
export interface Booking extends LoadWindow {
  order_number: string;
  truck_plate: string;
  driver_name: string;
}

export interface Conflict<Window = Booking> {
  code: 'truck_conflict' | 'driver_conflict';
  booking: Window;
}

type Period = Pick<LoadWindow, 'scheduled_at' | 'window_ends_at'>;

/** A window whose truck or driver may not have been chosen yet. */
interface ProposedWindow extends Period {
  load_id: string;
  truck_id: string | null;
  driver_id: string | null;
}

export function doWindowsOverlap(first: Period, second: Period): boolean {
  return first.scheduled_at < second.window_ends_at && second.scheduled_at < first.window_ends_at;
}

/** The shortest period that contains all of `windows`, which must not be empty. */
export function getCoveringPeriod(windows: Period[]): { from: string; to: string } {
  return {
    from: windows.map((window) => window.scheduled_at).reduce((a, b) => (a < b ? a : b)),
    to: windows.map((window) => window.window_ends_at).reduce((a, b) => (a > b ? a : b)),
  };
}

/** The booking of another load that overlaps `window` on the same truck or, failing that, the same driver. */
export function findConflict<Window extends LoadWindow>(
  window: ProposedWindow,
  bookings: Window[],
): Conflict<Window> | null {
  const overlapping = bookings.filter(
    (booking) => booking.load_id !== window.load_id && doWindowsOverlap(booking, window),
  );
  const truckBooking = overlapping.find((booking) => booking.truck_id === window.truck_id);
  if (truckBooking) return { code: 'truck_conflict', booking: truckBooking };
  const driverBooking = overlapping.find((booking) => booking.driver_id === window.driver_id);
  return driverBooking ? { code: 'driver_conflict', booking: driverBooking } : null;
}
