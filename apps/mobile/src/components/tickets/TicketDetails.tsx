import type { DeliveryTicket } from '@pourpace/shared/schemas/tickets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { NO_VALUE } from '../../i18n/formatter';
import { LoadHeadline } from '../loads/LoadHeadline';
import { Card, HeroCard } from '../ui/Card';
import { DetailRow, Figure } from '../ui/Figure';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { SectionTitle } from '../ui/SectionTitle';
import { TicketEntriesCard } from './TicketEntriesCard';

interface TicketProps {
  ticket: DeliveryTicket;
}

function SummaryCard({ ticket }: TicketProps): ReactNode {
  const { t } = useTranslation();
  const { formatVolume } = useFormatter();
  return (
    <HeroCard>
      <LoadHeadline
        load={ticket}
        caption={t('tickets.orderAndLoad', { number: ticket.order_number, seq: ticket.seq })}
      />
      <Row align="flex-start">
        <Figure label={t('tickets.thisLoad')} value={formatVolume(ticket.volume)} />
        <Figure label={t('tickets.cumulative')} value={formatVolume(ticket.cumulative_volume)} />
        <Figure label={t('tickets.ordered')} value={formatVolume(ticket.order_volume)} />
      </Row>
    </HeroCard>
  );
}

function DeliveryCard({ ticket }: TicketProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <DetailRow label={t('tickets.customer')} value={ticket.customer_name} />
      <DetailRow label={t('tickets.siteAddress')} value={ticket.site_address || NO_VALUE} />
      <DetailRow label={t('tickets.purchaseOrder')} value={ticket.purchase_order || NO_VALUE} />
      <DetailRow label={t('tickets.plant')} value={ticket.plant_name} />
      <DetailRow label={t('tickets.truck')} value={ticket.truck_plate ?? NO_VALUE} />
    </Card>
  );
}

function ConcreteCard({ ticket: { mix, discharge_due_at } }: TicketProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  return (
    <Card>
      <DetailRow label={t('tickets.mix')} value={mix.code} />
      <DetailRow label={t('tickets.strength')} value={t('tickets.megapascals', { value: mix.target_strength_mpa })} />
      <DetailRow label={t('tickets.slump')} value={t('tickets.millimeters', { value: mix.slump_mm })} />
      <DetailRow label={t('tickets.aggregate')} value={t('tickets.millimeters', { value: mix.max_aggregate_mm })} />
      <DetailRow
        label={t('tickets.timeLimit')}
        value={t('tickets.minutesFromLoading', { minutes: mix.discharge_limit_minutes })}
      />
      {discharge_due_at && <DetailRow label={t('tickets.pourBy')} value={formatDateTime(discharge_due_at)} />}
    </Card>
  );
}

function StepTimesSection({ ticket: { steps } }: TicketProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  if (steps.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('tickets.times')} />
      <Card>
        {steps.map(({ name, at }) => (
          <DetailRow key={name} label={name} value={formatDateTime(at)} />
        ))}
      </Card>
    </>
  );
}

export function TicketDetails({ ticket }: TicketProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SummaryCard ticket={ticket} />
      {ticket.rejection_reason && (
        <Notice tone="danger" title={t('loadStates.rejected')} message={ticket.rejection_reason} />
      )}
      <SectionTitle title={t('tickets.receipt')} />
      {ticket.entries ? (
        <TicketEntriesCard entries={ticket.entries} />
      ) : (
        <Notice tone="info" title={t('tickets.notCompleted')} message={t('tickets.notCompletedHint')} />
      )}
      <SectionTitle title={t('tickets.concrete')} />
      <ConcreteCard ticket={ticket} />
      <SectionTitle title={t('tickets.delivery')} />
      <DeliveryCard ticket={ticket} />
      <StepTimesSection ticket={ticket} />
    </>
  );
}
