import { loginSchema } from '@pourpace/shared/schemas/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SingleSignOnButton } from '../../components/accounts/SingleSignOnButton';
import { FormBody } from '../../components/form/FormBody';
import { FormError } from '../../components/form/FormError';
import { EmailField, PasswordField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { Logo } from '../../components/ui/Logo';
import { Notice } from '../../components/ui/Notice';
import { ScreenFrame } from '../../components/ui/Screen';
import { Touchable } from '../../components/ui/Touchable';
import { useAuthState } from '../../hooks/use-session';
import { usePasswordSignIn } from '../../hooks/use-sign-in';
import type { RouteProps } from '../../navigation/routes';
import { colors, sizes, spacing } from '../../theme/theme';

function Wordmark(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs" justify="flex-end" style={styles.wordmark}>
      <Logo size={64} />
      <AppText role="heading" variant="display" style={styles.appName}>
        {t('common.appName')}
      </AppText>
      <AppText color={colors.secondaryText}>{t('accounts.tagline')}</AppText>
    </Column>
  );
}

function SessionEndedNotice(): ReactNode {
  const { t } = useTranslation();
  const auth = useAuthState();
  if (auth.status !== 'signed_out' || auth.cause !== 'invalid_token') return null;
  return <Notice tone="warning" title={t('errorCodes.invalid_token')} />;
}

function InvitationLink({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column justify="flex-end" style={styles.footer}>
      <Touchable aria-label={t('accounts.enterInvitationCode')} onPress={onPress} style={styles.link}>
        <AppText color={colors.secondaryText} align="center">
          {t('accounts.newHere')}{' '}
          <AppText variant="bodyStrong" color={colors.accent}>
            {t('accounts.enterInvitationCode')}
          </AppText>
        </AppText>
      </Touchable>
    </Column>
  );
}

export function SignInScreen({ navigation }: RouteProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const passwordSignIn = usePasswordSignIn();
  const form = useAppForm(loginSchema, { email: '', password: '' });
  const submitLogin = form.createSubmitHandler(passwordSignIn.mutateAsync);
  return (
    <ScreenFrame>
      <FormBody>
        <Wordmark />
        <SessionEndedNotice />
        <EmailField
          control={form.control}
          name="email"
          label={t('accounts.email')}
          placeholder={t('accounts.emailPlaceholder')}
          autoComplete="email"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('accounts.password')}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submitLogin}
        />
        <Button
          label={t('accounts.forgotPassword')}
          variant="text"
          style={styles.forgotPassword}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
        <FormError control={form.control} />
        <Button label={t('accounts.signIn')} loading={form.formState.isSubmitting} onPress={submitLogin} />
        <SingleSignOnButton form={form} />
        <InvitationLink onPress={() => navigation.navigate('Invitation')} />
      </FormBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  // Takes the spare height first, so that the fields stay in position when an error appears below them.
  wordmark: { flexGrow: 100, maxHeight: 290, paddingVertical: spacing.lg },
  appName: { marginTop: spacing.sm },
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.md, paddingHorizontal: 0 },
  footer: { flexGrow: 1 },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
