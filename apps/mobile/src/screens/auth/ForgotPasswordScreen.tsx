import { emailInputSchema } from '@pourpace/shared/schemas/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormIntroduction } from '../../components/accounts/FormIntroduction';
import { FormScreen } from '../../components/form/FormScreen';
import { EmailField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useFeatures } from '../../hooks/use-features';
import { useRequestPasswordReset } from '../../hooks/use-sign-in';
import type { RouteProps } from '../../navigation/routes';

function ResetMailForm({ route, navigation }: RouteProps<'ForgotPassword'>): ReactNode {
  const { t } = useTranslation();
  const requestReset = useRequestPasswordReset();
  const { control, formState, createSubmitHandler } = useAppForm(emailInputSchema, {
    email: route.params?.email ?? '',
  });
  const submitEmail = createSubmitHandler(async ({ email }) => {
    await requestReset.mutateAsync(email);
    navigation.replace('ResetPassword', { email });
  });
  return (
    <FormScreen
      control={control}
      title={t('accounts.forgot.title')}
      footer={<Button label={t('accounts.forgot.sendCode')} loading={formState.isSubmitting} onPress={submitEmail} />}
    >
      <FormIntroduction icon="mail" title={t('accounts.forgot.mailTitle')} message={t('accounts.forgot.mailMessage')} />
      <EmailField
        control={control}
        name="email"
        label={t('accounts.forgot.email')}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
      <Button
        label={t('accounts.forgot.haveCode')}
        variant="text"
        onPress={() => navigation.navigate('ResetPassword')}
      />
    </FormScreen>
  );
}

function AdminResetInstructions({ navigation }: RouteProps<'ForgotPassword'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('accounts.forgot.title')}
      footer={<Button label={t('accounts.forgot.haveCode')} onPress={() => navigation.navigate('ResetPassword')} />}
    >
      <EmptyState
        icon="key-outline"
        title={t('accounts.forgot.adminTitle')}
        message={t('accounts.forgot.adminMessage')}
      />
    </Screen>
  );
}

export function ForgotPasswordScreen(props: RouteProps<'ForgotPassword'>): ReactNode {
  const isMailMissing = useFeatures().data?.mail === false;
  return isMailMissing ? <AdminResetInstructions {...props} /> : <ResetMailForm {...props} />;
}
