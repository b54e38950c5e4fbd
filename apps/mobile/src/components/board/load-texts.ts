import type { AssignmentError } from '@pourpace/shared/rules/truck-choice';
import type { AssignableLoad } from '@pourpace/shared/schemas/dispatch';
import type { Load } from '@pourpace/shared/schemas/loads';
import type { Truck } from '@pourpace/shared/schemas/trucks';
import { t } from 'i18next';
import { joinDetails, type Formatter } from '../../i18n/formatter';
import { showSuccess } from '../ui/Toast';

/** "09:40 · Harbor Tower" */
export function formatLoadTitle({ scheduled_at, site_name }: AssignableLoad, { formatTime }: Formatter): string {
  return joinDetails(formatTime(scheduled_at), site_name);
}

/** "2027-0132 · load 3 · 3.00 m³" */
export function describeLoad({ order_number, seq, volume }: AssignableLoad, { formatVolume }: Formatter): string {
  return joinDetails(t('board.loadReference', { number: order_number, seq }), formatVolume(volume));
}

/** "8 m³" or "7.6 m³". */
export function formatCapacity({ capacity }: Truck, { volumeUnit }: Formatter): string {
  return `${Number(capacity)} ${volumeUnit}`;
}

/** "MX-204 is on order 2027-0132 until 11:00" */
export function describeAssignmentError(error: AssignmentError, formatter: Formatter): string {
  if (error.code === 'capacity_exceeded') {
    const { truck } = error;
    return t('board.assignment.capacityExceeded', { plate: truck.plate, capacity: formatCapacity(truck, formatter) });
  }
  const { truck_plate, driver_name, order_number, window_ends_at } = error.booking;
  const name = error.code === 'truck_conflict' ? truck_plate : driver_name;
  return t('board.assignment.conflict', { name, number: order_number, time: formatter.formatTime(window_ends_at) });
}

export function showAssignmentResult({ truck_plate }: Load): void {
  showSuccess(truck_plate ? t('board.assignment.assigned', { plate: truck_plate }) : t('board.assignment.unassigned'));
}
