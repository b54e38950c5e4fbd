import { passwordResetSchema } from '@pourpace/shared/schemas/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountCodeField, NewPasswordField } from '../../components/accounts/CredentialFields';
import { FormIntroduction } from '../../components/accounts/FormIntroduction';
import { FormScreen } from '../../components/form/FormScreen';
import { useAppForm } from '../../components/form/use-app-form';
import { Button } from '../../components/ui/Button';
import { useResetPassword } from '../../hooks/use-sign-in';
import type { RouteProps } from '../../navigation/routes';

function ResetPasswordForm({ code = '', email }: { code?: string; email?: string }): ReactNode {
  const { t } = useTranslation();
  const resetPassword = useResetPassword();
  const { control, formState, setFocus, createSubmitHandler } = useAppForm(passwordResetSchema, { code, password: '' });
  const submitReset = createSubmitHandler(resetPassword.mutateAsync);
  return (
    <FormScreen
      control={control}
      title={t('accounts.reset.title')}
      footer={<Button label={t('accounts.reset.submit')} loading={formState.isSubmitting} onPress={submitReset} />}
    >
      {email ? (
        <FormIntroduction
          icon="mail-unread"
          title={t('accounts.reset.sentTitle')}
          message={t('accounts.reset.sentMessage', { email })}
        />
      ) : (
        <FormIntroduction
          icon="lock-closed"
          title={t('accounts.chooseNewPassword')}
          message={t('accounts.otherPhonesSignOut')}
        />
      )}
      <AccountCodeField
        control={control}
        name="code"
        label={t('accounts.reset.code')}
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t('accounts.newPassword')}
        onSubmitEditing={submitReset}
      />
    </FormScreen>
  );
}

export function ResetPasswordScreen({ route }: RouteProps<'ResetPassword'>): ReactNode {
  // The mail's link usually arrives while this screen is open; the key restarts the form with its code.
  return <ResetPasswordForm key={route.params?.code} code={route.params?.code} email={route.params?.email} />;
}
