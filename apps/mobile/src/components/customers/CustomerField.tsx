import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCustomer, useCustomers } from '../../hooks/use-customers';
import { joinDetails } from '../../i18n/formatter';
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
      empty={{
        icon: 'people-outline',
        title: t('masterData.customers.emptyTitle'),
        message: t('masterData.customers.emptyMessage'),
      }}
      addLabel={t('masterData.customers.add')}
      onAdd={() => navigation.navigate('CustomerEditor')}
    />
  );
}

/** Picks one of the company's active customers. Its form value is the customer's id. */
export function CustomerField<Values extends FieldValues, Output>(props: RecordFieldProps<Values, Output>): ReactNode {
  const customer = useCustomer(useWatch({ control: props.control, name: props.name }));
  return (
    <RecordPickerField
      {...props}
      icon="people-outline"
      selectedQuery={customer}
      renderPicker={(pickerProps) => <CustomerPicker {...pickerProps} />}
    />
  );
}
