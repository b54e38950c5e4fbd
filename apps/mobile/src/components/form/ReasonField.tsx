import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip, ChipGroup } from '../ui/Chip';
import type { FieldProps } from './Field';
import { TextField } from './TextField';

/** A text field that each of `commonReasons` fills in with one tap. */
export function ReasonField<Values extends FieldValues, Output>({
  commonReasons,
  ...fieldProps
}: FieldProps<Values, Output> & { commonReasons: readonly string[] }): ReactNode {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  return (
    <>
      <ChipGroup>
        {commonReasons.map((reason) => (
          <Chip key={reason} label={reason} selected={reason === field.value} onPress={() => field.onChange(reason)} />
        ))}
      </ChipGroup>
      <TextField {...fieldProps} multiline />
    </>
  );
}
