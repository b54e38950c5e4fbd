import { addMinutes, getDayStart, getLocalDate } from '@pourpace/shared/rules/time';
import { useState, type ReactNode } from 'react';
import { useDevice } from '../../hooks/use-runtime';
import { useCompany } from '../../hooks/use-session';
import { Chip } from './Chip';

/** The picker keeps the time of day. Noon exists on every date, which midnight does not. */
const NOON_MINUTES = 12 * 60;

interface DateChipProps {
  title: string;
  label: string;
  /** The local date that the picker opens on. */
  date: string;
  onSelect(date: string): void;
}

export function DateChip({ title, label, date, onSelect }: DateChipProps): ReactNode {
  const { DateTimePicker } = useDevice();
  const { timezone } = useCompany();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip label={label} trailingIcon="chevron-down" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimePicker
          title={title}
          mode="date"
          timezone={timezone}
          value={addMinutes(getDayStart(date, timezone), NOON_MINUTES)}
          onSelect={(timestamp) => onSelect(getLocalDate(timestamp, timezone))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
