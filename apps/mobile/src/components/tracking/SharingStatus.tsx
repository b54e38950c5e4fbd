import type { ReactNode } from 'react';
import type { DriverTrip } from '../../offline/trip-projection';

// TODO: the line below the next-status button of an active trip
export function SharingStatus({ trip }: { trip: DriverTrip }): ReactNode {
  void trip;
  return null;
}
