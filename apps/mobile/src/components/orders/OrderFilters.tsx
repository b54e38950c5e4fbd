import { getDayStart, getLocalDate } from '@pourpace/shared/rules/time';
import { orderStateSchema, type OrderQuery, type OrderState } from '@pourpace/shared/schemas/orders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { useDevice } from '../../hooks/use-runtime';
import { Chip, ChipBar } from '../ui/Chip';
import { OptionSheet, type Option } from '../ui/OptionSheet';
import { ORDER_STATE_COLORS, ORDER_STATE_ICONS } from './OrderBadge';

export type OrderFilter = Pick<OrderQuery, 'state' | 'from' | 'to'>;

interface OrderFiltersProps {
  filter: OrderFilter;
  onChange(filter: OrderFilter): void;
}

function StateFilter({ filter, onChange }: OrderFiltersProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedState = filter.state?.[0];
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
    <>
      <Chip
        label={selectedState ? t(`orderStates.${selectedState}`) : t('orders.list.allStates')}
        selected={selectedState !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('orders.list.state')}
          options={options}
          selectedId={selectedState ?? 'all'}
          onSelect={(state) => onChange({ ...filter, state: state === 'all' ? undefined : [state] })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Pressing the selected chip removes the date filter. */
function DateFilter({ filter: { state, from, to }, onChange }: OrderFiltersProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const { timezone, getToday, formatDate } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = getToday();
  const isToday = to === today;
  const isUpcoming = from !== undefined && to === undefined;

  const clearDates = (): void => onChange({ state });
  const selectDay = (date: string): void => onChange({ state, from: date, to: date });
  const selectUpcomingDays = (): void => onChange({ state, from: getToday() });
  return (
    <>
      {to && !isToday ? (
        <Chip selected label={formatDate(to)} trailingIcon="close" onPress={clearDates} />
      ) : (
        <Chip label={t('orders.list.date')} trailingIcon="chevron-down" onPress={() => setIsPickerOpen(true)} />
      )}
      <Chip label={t('format.today')} selected={isToday} onPress={isToday ? clearDates : () => selectDay(getToday())} />
      <Chip
        label={t('orders.list.upcoming')}
        selected={isUpcoming}
        onPress={isUpcoming ? clearDates : selectUpcomingDays}
      />
      {isPickerOpen && (
        <DateTimePicker
          title={t('orders.list.date')}
          mode="date"
          timezone={timezone}
          value={getDayStart(today, timezone)}
          onSelect={(timestamp) => selectDay(getLocalDate(timestamp, timezone))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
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
