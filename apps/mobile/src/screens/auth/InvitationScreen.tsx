import {
  accountCodeInputSchema,
  invitationAcceptanceSchema,
  type InvitationPreview,
} from '@pourpace/shared/schemas/auth';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountCodeField, NewPasswordField } from '../../components/accounts/CredentialFields';
import { FormIntroduction } from '../../components/accounts/FormIntroduction';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { Button } from '../../components/ui/Button';
import { useAcceptInvitation, usePreviewInvitation } from '../../hooks/use-sign-in';
import type { RouteProps } from '../../navigation/routes';

type Invitation = InvitationPreview & { code: string };

interface CodeStepProps {
  initialCode: string;
  onVerified(invitation: Invitation): void;
}

function CodeStep({ initialCode, onVerified }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const previewInvitation = usePreviewInvitation();
  const { control, formState, createSubmitHandler } = useAppForm(accountCodeInputSchema, { code: initialCode });
  const submitCode = createSubmitHandler(async ({ code }) =>
    onVerified({ ...(await previewInvitation.mutateAsync(code)), code }),
  );
  return (
    <FormScreen
      control={control}
      title={t('accounts.invitation.title')}
      footer={
        <Button label={t('accounts.invitation.continue')} loading={formState.isSubmitting} onPress={submitCode} />
      }
    >
      <FormIntroduction
        icon="mail-open"
        title={t('accounts.invitation.welcome')}
        message={t('accounts.invitation.codeMessage')}
      />
      <AccountCodeField
        control={control}
        name="code"
        label={t('accounts.invitation.code')}
        onSubmitEditing={submitCode}
      />
    </FormScreen>
  );
}

function AccountStep({ invitation }: { invitation: Invitation }): ReactNode {
  const { t } = useTranslation();
  const { code, name, email, role, company_name: company } = invitation;
  const acceptInvitation = useAcceptInvitation();
  const { control, formState, setFocus, createSubmitHandler } = useAppForm(invitationAcceptanceSchema, {
    code,
    name: name === email ? '' : name,
    password: '',
  });
  const submitAccount = createSubmitHandler(acceptInvitation.mutateAsync);
  return (
    <FormScreen
      control={control}
      title={t('accounts.invitation.accountTitle')}
      footer={
        <Button
          label={t('accounts.invitation.createAccount')}
          loading={formState.isSubmitting}
          onPress={submitAccount}
        />
      }
    >
      <FormIntroduction
        icon="business"
        title={company ? t('accounts.invitation.joinCompany', { company }) : t('accounts.invitation.newCompany')}
        message={t('accounts.invitation.accountMessage', { role: t(`roles.${role}`), email })}
      />
      <TextField
        control={control}
        name="name"
        label={t('accounts.yourName')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t('accounts.newPassword')}
        onSubmitEditing={submitAccount}
      />
    </FormScreen>
  );
}

function InvitationSteps({ initialCode }: { initialCode: string }): ReactNode {
  const [invitation, setInvitation] = useState<Invitation | null>(null);
  return invitation ? (
    <AccountStep invitation={invitation} />
  ) : (
    <CodeStep initialCode={initialCode} onVerified={setInvitation} />
  );
}

export function InvitationScreen({ route }: RouteProps<'Invitation'>): ReactNode {
  const code = route.params?.code ?? '';
  // A link can arrive while this screen is open; the key restarts the steps with its code.
  return <InvitationSteps key={code} initialCode={code} />;
}
