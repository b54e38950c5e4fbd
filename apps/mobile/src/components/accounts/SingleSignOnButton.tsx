import { emailSchema } from '@pourpace/shared/schemas/common';
import type { Login } from '@pourpace/shared/schemas/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeatures } from '../../hooks/use-features';
import { useSingleSignOn } from '../../hooks/use-sign-in';
import { describeError } from '../../i18n/describe-error';
import type { AppForm } from '../form/use-app-form';
import { Button } from '../ui/Button';

/** Signs on with the email in `form`, which also shows its errors. */
export function SingleSignOnButton({ form }: { form: AppForm<Login> }): ReactNode {
  const { t } = useTranslation();
  const featuresQuery = useFeatures();
  const singleSignOn = useSingleSignOn();
  // If the app started without a signal, the server may still have sign-on.
  const isOffered = featuresQuery.data?.sso ?? featuresQuery.isError;
  if (!isOffered) return null;

  const startSignOn = (): void => {
    form.clearErrors();
    const email = emailSchema.safeParse(form.getValues('email')).data;
    if (email)
      singleSignOn.mutate(email, { onError: (error) => form.setError('root', { message: describeError(error) }) });
    else form.setError('email', { message: t('accounts.ssoNeedsEmail') }, { shouldFocus: true });
  };
  return (
    <Button
      label={t('accounts.useSingleSignOn')}
      icon="business-outline"
      variant="secondary"
      loading={singleSignOn.isPending}
      onPress={startSignOn}
    />
  );
}
