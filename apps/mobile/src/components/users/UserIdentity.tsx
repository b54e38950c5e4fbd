import type { User } from '@pourpace/shared/schemas/users';
import type { ReactNode } from 'react';
import { colors, roleColors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Layout';

export function UserIdentity({ user }: { user: Pick<User, 'name' | 'email' | 'role'> }): ReactNode {
  return (
    <Row gap="md" accessible>
      <Avatar name={user.name} color={roleColors[user.role]} size={52} />
      <Column fill>
        <AppText variant="title" numberOfLines={2}>
          {user.name}
        </AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {user.email}
        </AppText>
      </Column>
    </Row>
  );
}
