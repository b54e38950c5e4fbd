import { parseTypedNumber, type SeparatorMeaning, type TypedNumber } from '@pourpace/shared/rules/typed-number';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { Input } from '../ui/Input';
import { Field, type FieldProps } from './Field';

/** iOS's decimal pad has no minus key. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface NumberFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  unit?: string;
  placeholder?: string;
  autoFocus?: boolean;
  /** Offers a keyboard with a minus key. */
  signed?: boolean;
  separatorMeaning?: SeparatorMeaning;
}

function getFormValue(typedNumber: TypedNumber): number | null {
  if (typedNumber.kind === 'empty') return null;
  return typedNumber.kind === 'number' ? typedNumber.value : NaN;
}

function describeTypingError(typedNumber: TypedNumber): string | undefined {
  if (typedNumber.kind === 'ambiguous') return t('form.ambiguousNumber', typedNumber);
  return typedNumber.kind === 'invalid' ? t('form.invalidNumber') : undefined;
}

/** Its form value is a number, null while the field is empty, or NaN, which no schema accepts, for unreadable text. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  fill,
  signed,
  separatorMeaning,
  ...inputProps
}: NumberFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [typedText, setTypedText] = useState('');
  const typedNumber = parseTypedNumber(typedText, separatorMeaning);
  const isValueTyped = Object.is(getFormValue(typedNumber), field.value);
  const presetValue: unknown = field.value ?? '';
  const presetText = presetValue === '' ? '' : String(Number(presetValue));
  const typingError = isValueTyped ? describeTypingError(typedNumber) : undefined;

  const changeText = (text: string): void => {
    setTypedText(text);
    field.onChange(getFormValue(parseTypedNumber(text, separatorMeaning)));
  };
  return (
    <Field label={label} hint={hint} fill={fill} error={fieldState.error && (typingError ?? fieldState.error.message)}>
      <Input
        ref={field.ref}
        aria-label={label}
        keyboardType={signed ? SIGNED_KEYBOARD : 'decimal-pad'}
        value={isValueTyped ? typedText : presetText}
        onChangeText={changeText}
        onBlur={field.onBlur}
        invalid={fieldState.invalid}
        maxLength={20}
        selectTextOnFocus
        {...inputProps}
      />
    </Field>
  );
}
