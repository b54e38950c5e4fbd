import type { User } from '@pourpace/shared/schemas/users';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeactivationMessage } from '../../hooks/use-deactivation-message';
import { useIssueAccountCode } from '../../hooks/use-users';
import { RecordActions } from '../records/RecordActions';
import { Button } from '../ui/Button';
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
  const fetchDeactivationMessage = useDeactivationMessage();
  const { id, name, role } = user;

  const describeDeactivation = async (): Promise<string> =>
    role === 'driver' ? fetchDeactivationMessage(name, { driver_id: id }) : t('users.deactivationMessage');
  return (
    <>
      {user.active && <IssueCodeButton user={user} />}
      <RecordActions
        path="/users"
        record={user}
        name={name}
        describeDeactivation={describeDeactivation}
        onDeleted={onDeleted}
      />
    </>
  );
}
