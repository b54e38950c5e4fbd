import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { EmailField, TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { Button } from '../../components/ui/Button';
import { RoleFields, userFormSchema } from '../../components/users/RoleFields';
import { useInviteUser } from '../../hooks/use-users';
import type { RouteProps } from '../../navigation/routes';

export function InviteUserScreen({ route, navigation }: RouteProps<'InviteUser'>): ReactNode {
  const { t } = useTranslation();
  const inviteUser = useInviteUser();
  const { control, formState, createSubmitHandler } = useAppForm(userFormSchema, {
    name: '',
    email: '',
    role: route.params?.role ?? 'driver',
    customer_id: null,
  });
  const submitInvitation = createSubmitHandler(async (invitation) => {
    const { name, email, invitation_code } = await inviteUser.mutateAsync(invitation);
    navigation.replace('AccountCode', { purpose: 'invitation', code: invitation_code, name, email });
  });
  return (
    <FormScreen
      control={control}
      title={t('users.invite')}
      footer={
        <Button label={t('users.createInvitation')} loading={formState.isSubmitting} onPress={submitInvitation} />
      }
    >
      <TextField control={control} name="name" label={t('users.name')} icon="person-outline" autoCapitalize="words" />
      <EmailField control={control} name="email" label={t('accounts.email')} hint={t('users.emailHint')} />
      <RoleFields control={control} />
    </FormScreen>
  );
}
