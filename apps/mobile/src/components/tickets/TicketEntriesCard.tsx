import { WATER_UNIT_SYMBOLS, type TicketEntries } from '@pourpace/shared/schemas/tickets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { useCompany } from '../../hooks/use-session';
import { formatNumber, NO_VALUE } from '../../i18n/formatter';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/Figure';
import { Notice } from '../ui/Notice';
import { SignatureImage } from './SignatureImage';

export function TicketEntriesCard({ entries }: { entries: TicketEntries }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatVolume } = useFormatter();
  const waterUnit = WATER_UNIT_SYMBOLS[useCompany().volume_unit];
  const { signature_path, unsigned_reason } = entries;
  return (
    <Card>
      <DetailRow label={t('tickets.waterAdded')} value={`${formatNumber(entries.water_added, 1)} ${waterUnit}`} />
      <DetailRow label={t('tickets.returnedVolume')} value={formatVolume(entries.returned_volume)} />
      <DetailRow label={t('tickets.receiverName')} value={entries.receiver_name || NO_VALUE} />
      <DetailRow label={t('tickets.completed')} value={formatDateTime(entries.completed_at)} />
      {signature_path !== null && <SignatureImage path={signature_path} />}
      {unsigned_reason !== null && (
        <Notice tone="warning" title={t('tickets.notSigned', { reason: unsigned_reason })} />
      )}
    </Card>
  );
}
