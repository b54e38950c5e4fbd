import { MIN_PASSWORD_LENGTH } from '@pourpace/shared/schemas/auth';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../form/Field';
import { PasswordField, TextField } from '../form/TextField';

type CredentialFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  onSubmitEditing(): void;
};

export function AccountCodeField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      icon="key-outline"
      placeholder={t('accounts.codePlaceholder')}
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      enterKeyHint="next"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <PasswordField
      hint={t('accounts.passwordHint', { minimum: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      enterKeyHint="go"
      {...props}
    />
  );
}
