import type { User } from '@pourpace/shared/schemas/users';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { showSuccess } from '../../components/ui/Toast';
import { RoleFields, userFormSchema } from '../../components/users/RoleFields';
import { UserAccessActions } from '../../components/users/UserAccessActions';
import { UserIdentity } from '../../components/users/UserIdentity';
import { useProfile } from '../../hooks/use-session';
import { useUpdateUser, useUsers } from '../../hooks/use-users';
import type { RouteProps } from '../../navigation/routes';

function AccessNotice({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  if (!user.active) return <Notice tone="danger" icon="lock-closed-outline" title={t('users.deactivatedNotice')} />;
  return user.joined_at ? null : <Notice tone="warning" icon="time-outline" title={t('users.invitedNotice')} />;
}

function UserForm({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCurrentUser = useProfile().id === user.id;
  const updateUser = useUpdateUser(user.id);
  const { control, formState, createSubmitHandler } = useAppForm(userFormSchema, user);
  const submitChanges = createSubmitHandler(async ({ name, role, customer_id }) => {
    await updateUser.mutateAsync({ name, role, customer_id });
    showSuccess(t('common.saved'));
    navigation.goBack();
  });
  return (
    <FormScreen
      control={control}
      title={t('users.edit')}
      footer={<Button label={t('common.save')} loading={formState.isSubmitting} onPress={submitChanges} />}
    >
      <Card>
        <UserIdentity user={user} />
        <AccessNotice user={user} />
      </Card>
      <TextField control={control} name="name" label={t('users.name')} icon="person-outline" autoCapitalize="words" />
      <RoleFields control={control} />
      {user.role === 'driver' && formState.dirtyFields.role && (
        <Notice tone="warning" title={t('users.driverRoleNotice')} message={t('users.driverRoleHint')} />
      )}
      {!isCurrentUser && <UserAccessActions user={user} onDeleted={() => showSuccess(t('users.deleted'))} />}
    </FormScreen>
  );
}

/** Opens from the loaded list of users, and closes when its user is deleted from that list. */
export function UserEditorScreen({ route, navigation }: RouteProps<'UserEditor'>): ReactNode {
  const user = useUsers().data?.find(({ id }) => id === route.params.userId);
  useEffect(() => {
    if (!user) navigation.goBack();
  }, [user, navigation]);
  return user && <UserForm user={user} />;
}
