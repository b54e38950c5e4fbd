import { findConflict, type Booking } from '@pourpace/shared/rules/conflicts';
import { rankTrucks, type AssignmentError, type LoadDemand } from '@pourpace/shared/rules/truck-choice';
import type { Availability } from '@pourpace/shared/schemas/dispatch';
import { t } from 'i18next';
import { joinDetails, type Formatter } from '../../i18n/formatter';
import { colors } from '../../theme/theme';
import type { Option } from '../ui/OptionSheet';
import { describeAssignmentError, formatCapacity } from './load-texts';

const APPEARANCES = {
  free_truck: { icon: 'bus', iconColor: colors.success },
  free_driver: { icon: 'person', iconColor: colors.success },
  driver_conflict: { icon: 'person', iconColor: colors.warning },
  truck_conflict: { icon: 'time', iconColor: colors.danger },
  capacity_exceeded: { icon: 'ban', iconColor: colors.mutedText },
} as const;

function describeBooking({ order_number, window_ends_at }: Booking, { formatTime }: Formatter): string {
  return t('board.assignment.booked', { number: order_number, time: formatTime(window_ends_at) });
}

function describeTruckError(error: AssignmentError, formatter: Formatter): string {
  if (error.code === 'capacity_exceeded') return t('board.assignment.tooSmall');
  if (error.code === 'truck_conflict') return describeBooking(error.booking, formatter);
  return describeAssignmentError(error, formatter);
}

/** Free trucks first. */
export function buildTruckOptions(load: LoadDemand, availability: Availability, formatter: Formatter): Option[] {
  return rankTrucks(load, availability).map(({ truck, error }) => {
    const driver = availability.drivers.find(({ id }) => id === truck.default_driver_id);
    const status = error
      ? describeTruckError(error, formatter)
      : joinDetails(t('board.assignment.free'), driver?.name ?? t('board.assignment.noDefaultDriver'));
    return {
      id: truck.id,
      label: truck.plate,
      description: joinDetails(formatCapacity(truck, formatter), status),
      ...APPEARANCES[error?.code ?? 'free_truck'],
    };
  });
}

/** Free drivers first. */
export function buildDriverOptions(load: LoadDemand, availability: Availability, formatter: Formatter): Option[] {
  return availability.drivers
    .map((driver) => {
      const window = { ...load, load_id: load.id, truck_id: null, driver_id: driver.id };
      return { driver, conflict: findConflict(window, availability.bookings) };
    })
    .sort((a, b) => Number(a.conflict !== null) - Number(b.conflict !== null))
    .map(({ driver, conflict }) => ({
      id: driver.id,
      label: driver.name,
      description: conflict ? describeBooking(conflict.booking, formatter) : t('board.assignment.free'),
      ...APPEARANCES[conflict?.code ?? 'free_driver'],
    }));
}
