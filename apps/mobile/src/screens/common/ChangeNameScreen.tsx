import { profileChangesSchema } from '@pourpace/shared/schemas/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { Button } from '../../components/ui/Button';
import { showSuccess } from '../../components/ui/Toast';
import { useUpdateProfile } from '../../hooks/use-profile-changes';
import { useProfile } from '../../hooks/use-session';
import type { RouteProps } from '../../navigation/routes';

export function ChangeNameScreen({ navigation }: RouteProps<'ChangeName'>): ReactNode {
  const { t } = useTranslation();
  const { name } = useProfile();
  const updateProfile = useUpdateProfile();
  const { control, formState, createSubmitHandler } = useAppForm(profileChangesSchema, { name });
  const submitName = createSubmitHandler(async (changes) => {
    await updateProfile.mutateAsync(changes);
    showSuccess(t('common.saved'));
    navigation.goBack();
  });
  return (
    <FormScreen
      control={control}
      title={t('accounts.changeName')}
      footer={<Button label={t('common.save')} loading={formState.isSubmitting} onPress={submitName} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('accounts.yourName')}
        hint={t('accounts.nameHint')}
        icon="person-outline"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={submitName}
      />
    </FormScreen>
  );
}
