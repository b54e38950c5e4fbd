import type { TicketEntries } from '@pourpace/shared/schemas/tickets';
import type { Trip } from '@pourpace/shared/schemas/trips';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useTicketEntries } from '../../hooks/use-tickets';
import { colors } from '../../theme/theme';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';

export function describeSignature(entries: TicketEntries | null): string {
  if (!entries) return t('tickets.notCompleted');
  return entries.unsigned_reason === null
    ? t('tickets.signedBy', { name: entries.receiver_name })
    : t('tickets.notSigned', { reason: entries.unsigned_reason });
}

/** Shows whether the trip's ticket is completed, and opens it. */
export function TicketRow({ trip }: { trip: Trip }): ReactNode {
  const navigation = useNavigation();
  const { entries, isPending } = useTicketEntries(trip);
  return (
    <ListRow
      icon="receipt"
      iconColor={entries ? colors.success : colors.accent}
      title={t('tickets.title')}
      subtitle={describeSignature(entries)}
      trailing={isPending ? <Badge label={t('driver.pending')} color={colors.warning} /> : undefined}
      onPress={() => navigation.navigate('Ticket', { loadId: trip.id })}
    />
  );
}
