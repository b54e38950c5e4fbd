import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCustomers } from '../../hooks/use-customers';
import { joinDetails } from '../../i18n/formatter';
import { getNoCustomersState } from './empty-states';
import { RecordPickerField, type RecordFieldProps } from './RecordPickerField';
import { RecordPickerSheet, type PickerProps } from './RecordPickerSheet';

function CustomerPicker(props: PickerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const customers = useCustomers(search, { active: true });
  return (
    <RecordPickerSheet
      {...props}
      query={customers}
      search={search}
      onSearch={setSearch}
      describeRecord={(customer) => joinDetails(customer.tax_id, customer.phone)}
      empty={getNoCustomersState()}
      addLabel={t('masterData.customers.add')}
      onAdd={() => navigation.navigate('CustomerEditor', { closeAfterSave: true })}
    />
  );
}

/** Picks one of the company's active customers. Its form value is the customer's id. */
export function CustomerField<Values extends FieldValues, Output>(props: RecordFieldProps<Values, Output>): ReactNode {
  return (
    <RecordPickerField
      {...props}
      path="/customers"
      icon="people-outline"
      renderPicker={(pickerProps) => <CustomerPicker {...pickerProps} />}
    />
  );
}
