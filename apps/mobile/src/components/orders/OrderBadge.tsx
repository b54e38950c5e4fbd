import type { Order, OrderState } from '@pourpace/shared/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme/theme';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';

export const ORDER_STATE_COLORS: Record<OrderState, string> = {
  draft: colors.secondaryText,
  confirmed: colors.info,
  in_progress: colors.accent,
  completed: colors.success,
  cancelled: colors.mutedText,
};

export const ORDER_STATE_ICONS: Record<OrderState, IconName> = {
  draft: 'document-text',
  confirmed: 'calendar',
  in_progress: 'navigate',
  completed: 'checkmark',
  cancelled: 'ban',
};

export function OrderBadge({ order: { state, on_hold } }: { order: Pick<Order, 'state' | 'on_hold'> }): ReactNode {
  const { t } = useTranslation();
  if (on_hold && (state === 'confirmed' || state === 'in_progress')) {
    return <Badge label={t('orderStates.on_hold')} color={colors.warning} />;
  }
  return <Badge label={t(`orderStates.${state}`)} color={ORDER_STATE_COLORS[state]} />;
}
