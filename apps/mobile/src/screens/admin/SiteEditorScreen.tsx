import { siteInputSchema, type Site } from '@pourpace/shared/schemas/sites';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { DEFAULT_GEOFENCE_METERS } from '../../components/pins/pin-form';
import { PinFields } from '../../components/pins/PinFields';
import { RecordFormScreen } from '../../components/records/RecordFormScreen';
import { RecordLoader } from '../../components/records/RecordLoader';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useCustomer } from '../../hooks/use-customers';
import { usePermission } from '../../hooks/use-session';
import { useSite } from '../../hooks/use-sites';
import type { RouteProps } from '../../navigation/routes';

const siteFormSchema = siteInputSchema.omit({ active: true });

const NEW_SITE_VALUES = {
  name: '',
  address: '',
  geofence_m: DEFAULT_GEOFENCE_METERS,
  instructions: '',
  contact_name: '',
  contact_phone: '',
};

function SiteForm({ site, customerId }: { site: Site | undefined; customerId: string }): ReactNode {
  const { t } = useTranslation();
  const readOnly = !usePermission('customers:write');
  const { data: customer } = useCustomer(customerId);
  const form = useAppForm(siteFormSchema, site ?? { ...NEW_SITE_VALUES, customer_id: customerId });
  const fieldProps = { control: form.control, readOnly };
  return (
    <RecordFormScreen
      form={form}
      path="/sites"
      record={site}
      title={site?.name ?? t('masterData.sites.new')}
      subtitle={customer?.name}
      readOnly={readOnly}
    >
      <TextField {...fieldProps} name="name" label={t('masterData.sites.name')} autoCapitalize="words" />
      <PinFields kind="site" readOnly={readOnly} />
      <SectionTitle title={t('masterData.sites.forDriver')} />
      <TextField
        {...fieldProps}
        name="instructions"
        label={t('masterData.sites.instructions')}
        placeholder={t('masterData.sites.instructionsPlaceholder')}
        multiline
      />
      <TextField
        {...fieldProps}
        name="contact_name"
        label={t('masterData.sites.contactName')}
        icon="person-outline"
        autoCapitalize="words"
      />
      <TextField
        {...fieldProps}
        name="contact_phone"
        label={t('masterData.sites.contactPhone')}
        icon="call-outline"
        inputMode="tel"
      />
    </RecordFormScreen>
  );
}

export function SiteEditorScreen({ route }: RouteProps<'SiteEditor'>): ReactNode {
  const { t } = useTranslation();
  const { customerId, siteId } = route.params;
  const siteQuery = useSite(siteId);
  return (
    <RecordLoader title={t('masterData.sites.one')} id={siteId} query={siteQuery}>
      {(site) => <SiteForm site={site} customerId={customerId} />}
    </RecordLoader>
  );
}
