import type { FleetLoad } from '@pourpace/shared/schemas/fleet';
import { t } from 'i18next';
import type { LiveTruck } from '../../hooks/use-live-positions';
import { formatDuration } from '../../i18n/formatter';

interface Arrival {
  kind: 'arrived' | 'estimate' | 'stale_estimate' | 'planned';
  at: string;
}

/** "Live", "Last seen 4 min ago", "Location off" or "No position yet". */
export function describeSignal({ signal, ageMinutes }: LiveTruck): string {
  return t(`tracking.signals.${signal}`, { age: formatDuration(ageMinutes) });
}

/** The best-known time of the load's arrival at its site. */
export function getArrival({ site_arrived_at, eta, scheduled_at }: FleetLoad, { signal }: LiveTruck): Arrival {
  if (site_arrived_at) return { kind: 'arrived', at: site_arrived_at };
  if (!eta) return { kind: 'planned', at: scheduled_at };
  return { kind: eta.is_stale || signal !== 'live' ? 'stale_estimate' : 'estimate', at: eta.arrives_at };
}
