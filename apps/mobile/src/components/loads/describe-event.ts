import type { RefusalReason, StatusEvent } from '@pourpace/shared/schemas/trips';
import { t } from 'i18next';
import { formatDistance, joinDetails, type Formatter } from '../../i18n/formatter';
import { colors } from '../../theme/theme';

interface EventFlag {
  label: string;
  color: string;
}

export function listEventFlags(event: StatusEvent): EventFlag[] {
  const flags = [
    event.offline && { label: t('loads.flags.offline'), color: colors.info },
    event.unverified && { label: t('loads.flags.unverified'), color: colors.warning },
    event.state === 'refused' && { label: t('loads.flags.refused'), color: colors.danger },
    event.awaiting_review && { label: t('loads.flags.waiting'), color: colors.warning },
    event.overridden_by !== null && { label: t('loads.flags.overridden'), color: colors.violet },
    event.state === 'reverted' && { label: t('loads.flags.reverted'), color: colors.secondaryText },
  ];
  return flags.filter((flag) => flag !== false);
}

export function describeRefusalCause(reason: RefusalReason, { distance_m }: StatusEvent): string {
  return t(`loads.refusalCauses.${reason}`, { distance: formatDistance(distance_m ?? 0) });
}

function describeOrigin({ by_name: name, reason, offline, received_at }: StatusEvent, formatter: Formatter): string {
  return joinDetails(
    reason ? t('loads.recordedWithReason', { name, reason }) : t('loads.recordedBy', { name }),
    offline && t('loads.receivedAt', { time: formatter.formatTime(received_at) }),
  );
}

function describePosition(event: StatusEvent): string | null {
  const { unverified, lat, accuracy_m, distance_m, refusal_reason } = event;
  // A step that was refused for another reason can also be outside its geofence.
  if (distance_m !== null && refusal_reason !== 'outside_geofence')
    return describeRefusalCause('outside_geofence', event);
  if (!unverified) return null;
  if (lat === null || accuracy_m === null) return t('loads.noPosition');
  return t('loads.poorAccuracy', { distance: formatDistance(accuracy_m) });
}

function describeRevert(event: StatusEvent): string | null {
  const { reverted_by_name: name, revert_reason: reason } = event;
  if (name === null) return null;
  if (reason === null) return t('loads.undoneBy', { name });
  const wasAccepted = event.refusal_reason === null || event.overridden_by !== null;
  return t(wasAccepted ? 'loads.revertedBy' : 'loads.declinedBy', { name, reason });
}

/** One line for each thing that happened to the event, with who did it and why. */
export function describeEventHistory(event: StatusEvent, formatter: Formatter): string[] {
  const { refusal_reason, overridden_by_name, override_reason } = event;
  const lines = [
    describeOrigin(event, formatter),
    refusal_reason && t('loads.refusedBecause', { cause: describeRefusalCause(refusal_reason, event) }),
    describePosition(event),
    override_reason && t('loads.overriddenBy', { name: overridden_by_name ?? '', reason: override_reason }),
    describeRevert(event),
  ];
  return lines.filter((line) => line !== null);
}
