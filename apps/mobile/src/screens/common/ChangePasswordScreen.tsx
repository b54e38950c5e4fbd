import { passwordChangeSchema } from '@pourpace/shared/schemas/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '../../components/accounts/CredentialFields';
import { FormIntroduction } from '../../components/accounts/FormIntroduction';
import { FormScreen } from '../../components/form/FormScreen';
import { PasswordField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { Button } from '../../components/ui/Button';
import { showSuccess } from '../../components/ui/Toast';
import { useChangePassword } from '../../hooks/use-profile-changes';
import type { RouteProps } from '../../navigation/routes';

export function ChangePasswordScreen({ navigation }: RouteProps<'ChangePassword'>): ReactNode {
  const { t } = useTranslation();
  const changePassword = useChangePassword();
  const { control, formState, setFocus, createSubmitHandler } = useAppForm(passwordChangeSchema, {
    current_password: '',
    new_password: '',
  });
  const submitChange = createSubmitHandler(async (change) => {
    await changePassword.mutateAsync(change);
    showSuccess(t('accounts.passwordChanged'));
    navigation.goBack();
  });
  return (
    <FormScreen
      control={control}
      title={t('accounts.changePassword')}
      footer={<Button label={t('common.save')} loading={formState.isSubmitting} onPress={submitChange} />}
    >
      <FormIntroduction
        icon="lock-closed"
        title={t('accounts.chooseNewPassword')}
        message={t('accounts.otherPhonesSignOut')}
      />
      <PasswordField
        control={control}
        name="current_password"
        label={t('accounts.currentPassword')}
        autoComplete="current-password"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('new_password')}
      />
      <NewPasswordField
        control={control}
        name="new_password"
        label={t('accounts.newPassword')}
        onSubmitEditing={submitChange}
      />
    </FormScreen>
  );
}
