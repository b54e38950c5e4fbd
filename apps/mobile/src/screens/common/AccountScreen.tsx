import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { HeroCard } from '../../components/ui/Card';
import { DetailRow } from '../../components/ui/Figure';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { UserIdentity } from '../../components/users/UserIdentity';
import { useCompany, useProfile } from '../../hooks/use-session';
import { useSignOut } from '../../hooks/use-sign-out';
import type { RouteProps } from '../../navigation/routes';
import { colors } from '../../theme/theme';

function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const company = useCompany();
  return (
    <HeroCard>
      <UserIdentity user={profile} />
      <DetailRow label={t('company.title')} value={company.name} />
      <DetailRow label={t('users.role')} value={t(`roles.${profile.role}`)} />
    </HeroCard>
  );
}

export function AccountScreen({ navigation }: RouteProps<'Account'>): ReactNode {
  const { t } = useTranslation();
  const { has_password } = useProfile();
  const signOut = useSignOut();
  return (
    <Screen
      title={t('menu.Account')}
      footer={<Button label={t('common.signOut')} icon="log-out-outline" variant="danger" onPress={signOut} />}
    >
      <ScrollBody>
        <ProfileCard />
        <ListRow
          icon="person"
          iconColor={colors.info}
          title={t('accounts.changeName')}
          subtitle={t('accounts.nameHint')}
          onPress={() => navigation.navigate('ChangeName')}
        />
        {has_password && (
          <ListRow
            icon="lock-closed"
            iconColor={colors.violet}
            title={t('accounts.changePassword')}
            subtitle={t('accounts.changePasswordHint')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
