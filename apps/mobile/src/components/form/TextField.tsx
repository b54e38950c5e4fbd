import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme/theme';
import { IconButton } from '../ui/IconButton';
import { Input, type InputProps } from '../ui/Input';
import { Field, type FieldProps } from './Field';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & InputProps;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  fill,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} fill={fill} error={fieldState.error?.message}>
      <Input
        ref={field.ref}
        aria-label={label}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        invalid={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}

export function EmailField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>): ReactNode {
  return <TextField icon="mail-outline" inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function PasswordField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const visibilityButton = (
    <IconButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={t(isVisible ? 'form.hidePassword' : 'form.showPassword')}
      color={colors.secondaryText}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={visibilityButton}
      {...props}
    />
  );
}
