import type { User } from '@pourpace/shared/schemas/users';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { RecordLoader } from '../../components/records/RecordLoader';
import { useCloseForm } from '../../components/records/use-close-form';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { showSuccess } from '../../components/ui/Toast';
import { RoleFields, userFormSchema } from '../../components/users/RoleFields';
import { UserAccessActions } from '../../components/users/UserAccessActions';
import { UserIdentity } from '../../components/users/UserIdentity';
import { useRecord, useUpdateRecord } from '../../hooks/use-records';
import { useProfile } from '../../hooks/use-session';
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
  const updateUser = useUpdateRecord('/users');
  const form = useAppForm(userFormSchema, user);
  const closeForm = useCloseForm(form, navigation.goBack);
  const { control, formState, createSubmitHandler } = form;
  const submitChanges = createSubmitHandler(async ({ name, role, customer_id }) => {
    await updateUser.mutateAsync({ id: user.id, changes: { name, role, customer_id } });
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
      {!isCurrentUser && <UserAccessActions user={user} onDeleted={closeForm} />}
    </FormScreen>
  );
}

export function UserEditorScreen({ route }: RouteProps<'UserEditor'>): ReactNode {
  const { t } = useTranslation();
  const { userId } = route.params;
  const userQuery = useRecord<User>('/users', userId);
  return (
    <RecordLoader title={t('users.edit')} id={userId} query={userQuery}>
      {(user) => user && <UserForm user={user} />}
    </RecordLoader>
  );
}
