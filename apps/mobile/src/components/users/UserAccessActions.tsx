import type { User } from '@pourpace/shared/schemas/users';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserRemoval } from '../../hooks/use-user-removal';
import { useIssueAccountCode } from '../../hooks/use-users';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { SectionTitle } from '../ui/SectionTitle';
import { showError } from '../ui/Toast';

function IssueCodeButton({ user: { id, name, email, joined_at } }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const issueCode = useIssueAccountCode(id);
  const purpose = joined_at ? 'password_reset' : 'invitation';
  const showCode = (code: string): void => navigation.navigate('AccountCode', { purpose, code, name, email });
  return (
    <Button
      label={t(`users.codes.${purpose}.issue`)}
      icon={joined_at ? 'key-outline' : 'paper-plane-outline'}
      variant="secondary"
      loading={issueCode.isPending}
      onPress={() => issueCode.mutate(purpose, { onSuccess: showCode, onError: showError })}
    />
  );
}

interface UserAccessActionsProps {
  user: User;
  onDeleted(): void;
}

export function UserAccessActions({ user, onDeleted }: UserAccessActionsProps): ReactNode {
  const { t } = useTranslation();
  const { isPending, deactivateUser, reactivateUser, deleteUser } = useUserRemoval(user, onDeleted);
  const toggleActive = user.active ? deactivateUser : reactivateUser;
  return (
    <>
      <SectionTitle title={t('users.access')} />
      {user.active && <IssueCodeButton user={user} />}
      <Row gap="md">
        <Button
          fill
          label={t(user.active ? 'users.deactivate' : 'users.reactivate')}
          icon={user.active ? 'pause-circle-outline' : 'play-circle-outline'}
          variant="secondary"
          disabled={isPending}
          onPress={() => toggleActive().catch(showError)}
        />
        <Button
          fill
          label={t('common.delete')}
          icon="trash-outline"
          variant="danger"
          disabled={isPending}
          onPress={() => deleteUser().catch(showError)}
        />
      </Row>
    </>
  );
}
