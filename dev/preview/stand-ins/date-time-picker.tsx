import { Button } from '@pourpace/mobile/src/components/ui/Button';
import { Sheet } from '@pourpace/mobile/src/components/ui/Sheet';
import type { DateTimePickerProps } from '@pourpace/mobile/src/device/date-time-picker';
import { colors, fonts, radii } from '@pourpace/mobile/src/theme/theme';
import { formatTimestamp } from '@pourpace/shared/rules/time';
import { DateTime } from 'luxon';
import { useState, type FocusEvent, type ReactNode } from 'react';

const inputProps = {
  style: {
    padding: 14,
    border: `1px solid ${colors.strongBorder}`,
    borderRadius: radii.control,
    background: colors.card,
    font: `16px ${fonts.regular}`,
  },
  // `SheetBody` measures the focused field with a React Native method, which a plain DOM input lacks.
  onFocus: (event: FocusEvent) => event.stopPropagation(),
};

export function BrowserDateTimePicker({
  title,
  mode,
  timezone,
  value,
  onSelect,
  onClose,
}: DateTimePickerProps): ReactNode {
  const [date, setDate] = useState(formatTimestamp(value, timezone, 'yyyy-MM-dd'));
  const [time, setTime] = useState(formatTimestamp(value, timezone, 'HH:mm'));
  const selection = DateTime.fromISO(`${date}T${time}`, { zone: timezone });
  const confirmSelection = (): void => {
    onClose();
    onSelect(selection.toJSDate().toISOString());
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Done" disabled={!selection.isValid} onPress={confirmSelection} />}
    >
      <input
        type="date"
        aria-label="Picker date"
        value={date}
        onChange={(event) => setDate(event.target.value)}
        {...inputProps}
      />
      {mode === 'datetime' && (
        <input
          type="time"
          aria-label="Picker time"
          value={time}
          onChange={(event) => setTime(event.target.value)}
          {...inputProps}
        />
      )}
    </Sheet>
  );
}
