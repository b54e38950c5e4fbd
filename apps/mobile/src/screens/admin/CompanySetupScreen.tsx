import { companyInputSchema } from '@pourpace/shared/schemas/company';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormIntroduction } from '../../components/accounts/FormIntroduction';
import { FormScreen } from '../../components/form/FormScreen';
import { useAppForm } from '../../components/form/use-app-form';
import { CompanyFields } from '../../components/setup/CompanyFields';
import { getRegionDefaults } from '../../components/setup/regions';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { useCreateCompany } from '../../hooks/use-profile-changes';
import { useProfile } from '../../hooks/use-session';
import { useSignOut } from '../../hooks/use-sign-out';
import type { RouteProps } from '../../navigation/routes';

function NewCompanyForm(): ReactNode {
  const { t } = useTranslation();
  const { name } = useProfile();
  const signOut = useSignOut();
  const createCompany = useCreateCompany();
  const form = useAppForm(companyInputSchema, { name: '', ...getRegionDefaults() });
  const submitCompany = form.createSubmitHandler(createCompany.mutateAsync);
  return (
    <FormScreen
      control={form.control}
      title={t('company.setupTitle')}
      actions={<IconButton icon="log-out-outline" label={t('common.signOut')} onPress={signOut} />}
      footer={<Button label={t('company.create')} loading={form.formState.isSubmitting} onPress={submitCompany} />}
    >
      <FormIntroduction icon="business" title={t('company.welcome', { name })} message={t('company.setupMessage')} />
      <CompanyFields form={form} />
    </FormScreen>
  );
}

/** Once the company exists, replaces itself with Plants on top of the Setup tab and its checklist. */
export function CompanySetupScreen({ navigation }: RouteProps<'CompanySetup'>): ReactNode {
  const hasCompany = useProfile().company !== null;
  useEffect(() => {
    if (!hasCompany) return;
    navigation.reset({
      routes: [{ name: 'Main', params: { screen: 'Tabs', params: { screen: 'Setup' } } }, { name: 'Plants' }],
    });
  }, [hasCompany, navigation]);
  return hasCompany ? null : <NewCompanyForm />;
}
