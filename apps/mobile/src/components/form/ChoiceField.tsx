import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip, ChipGroup } from '../ui/Chip';
import type { Option } from '../ui/OptionSheet';
import { Field, type FieldProps } from './Field';

/** One of a few options, all visible as chips. While `readOnly`, only the selected one is shown. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  readOnly,
  ...fieldProps
}: FieldProps<Values, Output> & { options: Option[] }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const visibleOptions = options.filter(({ id }) => !readOnly || id === field.value);
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <ChipGroup>
        {visibleOptions.map(({ id, label }) => (
          <Chip key={id} label={label} selected={id === field.value} onPress={() => field.onChange(id)} />
        ))}
      </ChipGroup>
    </Field>
  );
}
