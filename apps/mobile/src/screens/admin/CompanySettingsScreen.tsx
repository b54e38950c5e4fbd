import { companyInputSchema } from '@pourpace/shared/schemas/company';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/NumberField';
import { useAppForm } from '../../components/form/use-app-form';
import { CompanyFields } from '../../components/setup/CompanyFields';
import { Button } from '../../components/ui/Button';
import { showSuccess } from '../../components/ui/Toast';
import { useUpdateCompany } from '../../hooks/use-profile-changes';
import { useCompany } from '../../hooks/use-session';
import { useSetupSummary } from '../../hooks/use-setup-summary';
import type { RouteProps } from '../../navigation/routes';

export function CompanySettingsScreen({ navigation }: RouteProps<'CompanySettings'>): ReactNode {
  const { t } = useTranslation();
  const company = useCompany();
  const summary = useSetupSummary().data;
  const updateCompany = useUpdateCompany();
  const form = useAppForm(companyInputSchema, company);
  const submitSettings = form.createSubmitHandler(async (input) => {
    await updateCompany.mutateAsync(input);
    showSuccess(t('common.saved'));
    navigation.goBack();
  });
  return (
    <FormScreen
      control={form.control}
      title={t('company.settings')}
      footer={<Button label={t('common.save')} loading={form.formState.isSubmitting} onPress={submitSettings} />}
    >
      <CompanyFields form={form} isVolumeUnitFixed={summary?.volume_unit_fixed} />
      <NumberField
        control={form.control}
        name="conflict_window_minutes"
        label={t('company.conflictWindow')}
        hint={t('company.conflictWindowHint')}
        unit={t('units.minutes')}
      />
    </FormScreen>
  );
}
