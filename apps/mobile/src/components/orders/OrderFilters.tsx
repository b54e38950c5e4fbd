import { orderStateSchema, type OrderQuery, type OrderState } from '@pourpace/shared/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { Chip, ChipBar } from '../ui/Chip';
import { DateChip } from '../ui/DateChip';
import type { Option } from '../ui/OptionSheet';
import { SelectChip } from '../ui/SelectChip';
import { ORDER_STATE_COLORS, ORDER_STATE_ICONS } from './OrderBadge';

export type OrderFilter = Pick<OrderQuery, 'state' | 'from' | 'to'>;

interface OrderFiltersProps {
  filter: OrderFilter;
  onChange(filter: OrderFilter): void;
}

function StateFilter({ filter, onChange }: OrderFiltersProps): ReactNode {
  const { t } = useTranslation();
  const options: Option<OrderState | 'all'>[] = [
    { id: 'all', label: t('orders.list.allStates'), icon: 'list' },
    ...orderStateSchema.options.map((state) => ({
      id: state,
      label: t(`orderStates.${state}`),
      icon: ORDER_STATE_ICONS[state],
      iconColor: ORDER_STATE_COLORS[state],
    })),
  ];
  return (
    <SelectChip
      title={t('orders.list.state')}
      options={options}
      selectedId={filter.state?.[0] ?? 'all'}
      highlighted={filter.state !== undefined}
      onSelect={(state) => onChange({ ...filter, state: state === 'all' ? undefined : [state] })}
    />
  );
}

/** Pressing the selected chip removes the date filter. */
function DateFilter({ filter: { state, from, to }, onChange }: OrderFiltersProps): ReactNode {
  const { t } = useTranslation();
  const { getToday, formatDate } = useFormatter();
  const isToday = to === getToday();
  const isUpcoming = from !== undefined && to === undefined;

  const clearDates = (): void => onChange({ state });
  const selectDay = (date: string): void => onChange({ state, from: date, to: date });
  const selectUpcomingDays = (): void => onChange({ state, from: getToday() });
  return (
    <>
      {to && !isToday ? (
        <Chip selected label={formatDate(to)} trailingIcon="close" onPress={clearDates} />
      ) : (
        <DateChip title={t('orders.list.date')} label={t('orders.list.date')} date={getToday()} onSelect={selectDay} />
      )}
      <Chip label={t('format.today')} selected={isToday} onPress={isToday ? clearDates : () => selectDay(getToday())} />
      <Chip
        label={t('orders.list.upcoming')}
        selected={isUpcoming}
        onPress={isUpcoming ? clearDates : selectUpcomingDays}
      />
    </>
  );
}

export function OrderFilters(props: OrderFiltersProps): ReactNode {
  return (
    <ChipBar>
      <StateFilter {...props} />
      <DateFilter {...props} />
    </ChipBar>
  );
}
