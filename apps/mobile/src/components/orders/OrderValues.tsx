import type { Order, OrderField } from '@pourpace/shared/schemas/orders';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useFormatter } from '../../hooks/use-formatter';
import { NO_VALUE, type Formatter } from '../../i18n/formatter';
import { colors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/Figure';
import { Column } from '../ui/Layout';
import { SectionTitle } from '../ui/SectionTitle';

type DisplayedField = OrderField | 'state';

function formatOrderValues(order: Order, { formatVolume, formatDateTime }: Formatter): Record<DisplayedField, string> {
  return {
    state: t(`orderStates.${order.on_hold ? 'on_hold' : order.state}`),
    customer_id: order.customer_name,
    site_id: order.site_name,
    plant_id: order.plant_name,
    mix_id: order.mix_code,
    volume: formatVolume(order.volume),
    requested_at: order.requested_at ? formatDateTime(order.requested_at) : t('orders.noDate'),
    pour_rate: t('orders.perHour', { amount: formatVolume(order.pour_rate) }),
    load_size: order.load_size ? formatVolume(order.load_size) : NO_VALUE,
    conflict_window_minutes: t('format.minutes', { minutes: order.conflict_window_minutes }),
    purchase_order: order.purchase_order || NO_VALUE,
    notes: order.notes || NO_VALUE,
  };
}

interface OrderValuesProps {
  title: string;
  order: Order;
  fields: DisplayedField[];
}

/** A titled card with the label and value of each of `fields`. */
export function OrderValues({ title, order, fields }: OrderValuesProps): ReactNode {
  const texts = formatOrderValues(order, useFormatter());
  return (
    <>
      <SectionTitle title={title} />
      <Card>
        {fields.map((field) =>
          field === 'notes' ? (
            <Column key={field} gap="xs" accessible>
              <AppText color={colors.secondaryText}>{t('orders.fields.notes')}</AppText>
              <AppText>{texts.notes}</AppText>
            </Column>
          ) : (
            <DetailRow key={field} label={t(`orders.fields.${field}`)} value={texts[field]} />
          ),
        )}
      </Card>
    </>
  );
}
