import { loginSchema } from '@pourpace/shared/schemas/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormBody } from '../../components/form/FormBody';
import { FormError } from '../../components/form/FormError';
import { EmailField, PasswordField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { Logo } from '../../components/ui/Logo';
import { ScreenFrame } from '../../components/ui/Screen';
import { useRuntime } from '../../hooks/use-runtime';
import { requestTokens } from '../../services/auth.service';
import { colors, spacing } from '../../theme/theme';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { publicApi, auth } = useRuntime();
  const { control, formState, setFocus, createSubmitHandler } = useAppForm(loginSchema, { email: '', password: '' });
  const submitLogin = createSubmitHandler(async (login) => auth.signIn(await requestTokens(publicApi, login)));
  return (
    <ScreenFrame>
      <FormBody>
        <Column gap="sm" style={{ marginTop: '15%', marginBottom: spacing.xl }}>
          <Logo size={64} />
          <AppText role="heading" variant="display">
            {t('common.appName')}
          </AppText>
          <AppText color={colors.secondaryText}>{t('accounts.tagline')}</AppText>
        </Column>
        <EmailField
          control={control}
          name="email"
          label={t('accounts.email')}
          placeholder={t('accounts.emailPlaceholder')}
          autoComplete="email"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          label={t('accounts.password')}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submitLogin}
        />
        <FormError control={control} />
        <Button label={t('accounts.signIn')} loading={formState.isSubmitting} onPress={submitLogin} />
      </FormBody>
    </ScreenFrame>
  );
}
