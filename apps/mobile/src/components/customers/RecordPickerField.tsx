import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecord, useRecordCreated } from '../../hooks/use-records';
import { Field, type FieldProps } from '../form/Field';
import { PickerButton } from '../form/PickerButton';
import type { IconName } from '../ui/Icon';
import type { NamedRecord, PickerProps } from './RecordPickerSheet';

export interface RecordFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Called after the user has picked another record. */
  onChange?(id: string): void;
}

interface RecordPickerFieldProps<Values extends FieldValues, Output> extends RecordFieldProps<Values, Output> {
  path: '/customers' | '/sites';
  icon: IconName;
  placeholder?: string;
  renderPicker(props: PickerProps): ReactNode;
}

/** A field whose value is a record's id, and which shows its name. A record added meanwhile becomes the value. */
export function RecordPickerField<Values extends FieldValues, Output>({
  control,
  name,
  readOnly,
  path,
  icon,
  placeholder,
  renderPicker,
  onChange,
  ...fieldProps
}: RecordPickerFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const [pickedRecord, setPickedRecord] = useState<NamedRecord>();
  const selectedQuery = useRecord<NamedRecord>(path, field.value);
  const selectedRecord = [selectedQuery.data, pickedRecord].find((record) => record?.id === field.value);
  const pendingText = t(selectedQuery.error ? 'common.loadFailed' : 'common.loading');

  const selectRecord = (record: NamedRecord): void => {
    setPickedRecord(record);
    if (record.id === field.value) return;
    field.onChange(record.id);
    onChange?.(record.id);
  };
  useRecordCreated<NamedRecord>(path, (record) => {
    if (!readOnly) selectRecord(record);
  });

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <PickerButton
        label={fieldProps.label}
        valueText={selectedRecord?.name}
        placeholder={field.value ? pendingText : placeholder}
        icon={icon}
        invalid={fieldState.invalid}
        disabled={readOnly}
        onPress={() => setIsOpen(true)}
      />
      {isOpen &&
        renderPicker({
          title: fieldProps.label,
          selectedId: field.value,
          onSelect: selectRecord,
          onClose: () => setIsOpen(false),
        })}
    </Field>
  );
}
