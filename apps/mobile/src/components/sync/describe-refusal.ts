import { t } from 'i18next';
import { describeErrorBody } from '../../i18n/describe-error';
import { formatNumber } from '../../i18n/formatter';
import type { QueueItem } from '../../offline/queue-item';

export function describeDistance(geofence: unknown, meters: number): string {
  return t(geofence === 'plant' ? 'driver.distanceFromPlant' : 'driver.distanceFromSite', {
    distance: formatNumber(meters),
  });
}

/** Why the server refused `item`, and whether the dispatcher can still accept it. */
export function describeRefusal({ refusal }: QueueItem): string {
  if (!refusal) return '';
  const { geofence, distance_m, awaiting_review } = refusal.details;
  const cause =
    refusal.code === 'outside_geofence'
      ? `${describeDistance(geofence, Number(distance_m))}.`
      : describeErrorBody(refusal);
  return awaiting_review ? `${cause} ${t('driver.dispatcherWillReview')}` : cause;
}
