import type { FormerDriverTicket } from '@pourpace/shared/schemas/tickets';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme/theme';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { TicketEntriesCard } from './TicketEntriesCard';
import { describeSignature } from './TicketRow';

export function FormerDriverTicketRow({ ticket }: { ticket: FormerDriverTicket }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('tickets.formerDriverTitle', { name: ticket.driver_name });
  return (
    <>
      <ListRow
        icon="receipt"
        iconColor={colors.warning}
        title={title}
        subtitle={describeSignature(ticket)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} subtitle={t('tickets.formerDriverHint')} onClose={() => setIsOpen(false)}>
          <TicketEntriesCard entries={ticket} />
        </Sheet>
      )}
    </>
  );
}
