import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSites } from '../../hooks/use-sites';
import { getNoSitesState } from './empty-states';
import { RecordPickerField, type RecordFieldProps } from './RecordPickerField';
import { RecordPickerSheet, type PickerProps } from './RecordPickerSheet';

function SitePicker({ customerId, ...props }: PickerProps & { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const sites = useSites(customerId, search, { active: true });
  return (
    <RecordPickerSheet
      {...props}
      query={sites}
      search={search}
      onSearch={setSearch}
      describeRecord={(site) => site.address}
      empty={getNoSitesState()}
      addLabel={t('masterData.sites.add')}
      onAdd={() => navigation.navigate('SiteEditor', { customerId })}
    />
  );
}

/** Picks one of the customer's active sites, and is disabled without a customer. Its form value is the site's id. */
export function SiteField<Values extends FieldValues, Output>({
  customerId,
  ...props
}: RecordFieldProps<Values, Output> & { customerId: string | null | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordPickerField
      {...props}
      path="/sites"
      icon="location-outline"
      readOnly={props.readOnly || !customerId}
      placeholder={customerId ? undefined : t('masterData.sites.chooseCustomerFirst')}
      renderPicker={(pickerProps) => (customerId ? <SitePicker {...pickerProps} customerId={customerId} /> : null)}
    />
  );
}
