import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { colors } from '../../theme/theme';
import type { DateTimePickerProps } from '../date-time-picker';

/** The native pickers keep the seconds of their initial value. */
function truncateToMinute(date: Date): string {
  return new Date(new Date(date).setUTCSeconds(0, 0)).toISOString();
}

/** Resolves to null if the user dismisses the dialog. */
function openAndroidDialog(mode: 'date' | 'time', value: Date, timeZoneName: string): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName,
      is24Hour: true,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
    });
  });
}

/** Android has no combined dialog, so the time follows the date. */
function AndroidPicker({ mode, timezone, value, onSelect, onClose }: DateTimePickerProps): ReactNode {
  const openDialogs = useEffectEvent(async () => {
    const date = await openAndroidDialog('date', new Date(value), timezone);
    const selection = date && mode === 'datetime' ? await openAndroidDialog('time', date, timezone) : date;
    onClose();
    if (selection) onSelect(truncateToMinute(selection));
  });
  useEffect(() => void openDialogs(), []);
  return null;
}

function IosPicker({ title, mode, timezone, value, onSelect, onClose }: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(new Date(value));
  const confirmSelection = (): void => {
    onClose();
    onSelect(truncateToMinute(selection));
  };
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={t('common.done')} onPress={confirmSelection} />}>
      <NativePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        timeZoneName={timezone}
        themeVariant="dark"
        accentColor={colors.accent}
        onValueChange={(_event, date) => setSelection(date)}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
