import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useFormatter } from '../../hooks/use-formatter';
import { useDevice } from '../../hooks/use-runtime';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';

interface DateTimeFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** The timestamp that the picker opens on while the field is empty. Defaults to now. */
  initialValue?: string;
}

/** Its form value is a timestamp, shown and picked in the company's time zone. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  readOnly,
  initialValue,
  ...fieldProps
}: DateTimeFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { DateTimePicker } = useDevice();
  const { timezone, formatDateTime } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const value: string | null | undefined = field.value;
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <PickerButton
        label={fieldProps.label}
        valueText={value ? formatDateTime(value) : undefined}
        icon="calendar-outline"
        invalid={fieldState.invalid}
        disabled={readOnly}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          title={fieldProps.label}
          mode="datetime"
          timezone={timezone}
          value={value ?? initialValue ?? new Date().toISOString()}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
