import { roleSchema, type Role, type User } from '@pourpace/shared/schemas/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchableList } from '../../components/records/SearchableList';
import { useLocalSearch } from '../../components/records/use-local-search';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Chip, ChipBar } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { useUsers } from '../../hooks/use-users';
import type { RouteProps } from '../../navigation/routes';
import { colors, roleColors } from '../../theme/theme';

function AccessIndicator({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  if (!user.active) return <Badge label={t('masterData.deactivated')} />;
  if (!user.joined_at) return <Badge label={t('users.invited')} color={colors.warning} />;
  return <Icon name="chevron-forward" color={colors.mutedText} />;
}

function UserRow({ user, onPress }: { user: User; onPress(): void }): ReactNode {
  return (
    <ListRow
      leading={<Avatar name={user.name} color={user.active ? roleColors[user.role] : colors.mutedText} />}
      title={user.name}
      subtitle={user.customer_name ?? user.email}
      trailing={<AccessIndicator user={user} />}
      onPress={onPress}
    />
  );
}

function RoleFilter({
  selectedRole,
  onSelect,
}: {
  selectedRole: Role | null;
  onSelect(role: Role | null): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipBar>
      <Chip label={t('users.allRoles')} selected={selectedRole === null} onPress={() => onSelect(null)} />
      {roleSchema.options.map((role) => (
        <Chip
          key={role}
          label={t(`users.roleGroups.${role}`)}
          selected={role === selectedRole}
          onPress={() => onSelect(role)}
        />
      ))}
    </ChipBar>
  );
}

/** The users of `selectedRole` or, if it is null, those of every role in turn. */
function selectUsersByRole(users: User[], selectedRole: Role | null): User[] {
  const roles = selectedRole ? [selectedRole] : roleSchema.options;
  return roles.flatMap((role) => users.filter((user) => user.role === role));
}

export function UsersScreen({ navigation }: RouteProps<'Users'>): ReactNode {
  const { t } = useTranslation();
  const [role, setRole] = useState<Role | null>(null);
  const usersQuery = useUsers();
  const { query, search, onSearch } = useLocalSearch(usersQuery, (user) => [
    user.name,
    user.email,
    user.customer_name ?? '',
  ]);
  const activeCount = usersQuery.data?.filter((user) => user.active).length ?? 0;
  return (
    <Screen
      title={t('users.title')}
      subtitle={usersQuery.data && t('users.activeCount', { activeCount })}
      footer={
        <Button
          label={t('users.invite')}
          icon="person-add"
          onPress={() => navigation.navigate('InviteUser', { role })}
        />
      }
    >
      <SearchableList
        search={search}
        onSearch={onSearch}
        searchLabel={t('users.search')}
        filters={<RoleFilter selectedRole={role} onSelect={setRole} />}
        query={{ ...query, data: query.data && selectUsersByRole(query.data, role) }}
        getSectionTitle={(user) => t(`users.roleGroups.${user.role}`)}
        renderItem={(user) => (
          <UserRow user={user} onPress={() => navigation.navigate('UserEditor', { userId: user.id })} />
        )}
        empty={{ icon: 'people-outline', title: t('users.emptyTitle'), message: t('users.emptyMessage') }}
      />
    </Screen>
  );
}
