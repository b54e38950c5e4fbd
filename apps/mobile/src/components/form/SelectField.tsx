import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { IconName } from '../ui/Icon';
import { OptionSheet, type Option } from '../ui/OptionSheet';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';

const NULL_OPTION_ID = '';

interface SelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: Option[];
  icon?: IconName;
  placeholder?: string;
  emptyMessage?: string;
  /** Adds a first option with this label, which sets the value to null. */
  nullLabel?: string;
  /** Called after the user has picked a value. */
  onChange?(id: string | null): void;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  fill,
  readOnly,
  options,
  icon,
  placeholder,
  emptyMessage,
  nullLabel,
  onChange,
}: SelectFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const allOptions = nullLabel ? [{ id: NULL_OPTION_ID, label: nullLabel }, ...options] : options;
  const selectedId: string = field.value ?? NULL_OPTION_ID;

  const selectOption = (id: string): void => {
    const value = id === NULL_OPTION_ID ? null : id;
    field.onChange(value);
    onChange?.(value);
  };
  return (
    <Field label={label} hint={hint} fill={fill} error={fieldState.error?.message}>
      <PickerButton
        label={label}
        valueText={allOptions.find((option) => option.id === selectedId)?.label}
        placeholder={placeholder}
        icon={icon}
        invalid={fieldState.invalid}
        disabled={readOnly}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={allOptions}
          selectedId={selectedId}
          emptyMessage={emptyMessage}
          onSelect={selectOption}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
