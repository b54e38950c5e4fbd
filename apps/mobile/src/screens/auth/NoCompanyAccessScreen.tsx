import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScreenFooter, ScreenFrame } from '../../components/ui/Screen';
import type { RouteProps } from '../../navigation/routes';
import { colors } from '../../theme/theme';

export function NoCompanyAccessScreen({ navigation }: RouteProps<'NoCompanyAccess'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <EmptyState
        icon="lock-closed-outline"
        color={colors.warning}
        title={t('errorCodes.no_company_access')}
        message={t('accounts.noAccessMessage')}
      />
      <ScreenFooter>
        <Button label={t('accounts.backToSignIn')} onPress={() => navigation.popTo('SignIn')} />
      </ScreenFooter>
    </ScreenFrame>
  );
}
