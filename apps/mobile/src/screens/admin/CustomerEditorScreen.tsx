import { customerInputSchema, type Customer } from '@pourpace/shared/schemas/customers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField, TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { RecordFormScreen } from '../../components/records/RecordFormScreen';
import { RecordLoader } from '../../components/records/RecordLoader';
import { useCustomer } from '../../hooks/use-customers';
import type { MasterRecord } from '../../hooks/use-records';
import { usePermission } from '../../hooks/use-session';
import type { RouteProps } from '../../navigation/routes';

const customerFormSchema = customerInputSchema.omit({ active: true });

type CustomerFormProps = RouteProps<'CustomerEditor'> & { customer: Customer | undefined };

function CustomerForm({ customer, route, navigation }: CustomerFormProps): ReactNode {
  const { t } = useTranslation();
  const readOnly = !usePermission('customers:write');
  const form = useAppForm(customerFormSchema, customer ?? { name: '', tax_id: '', phone: '', email: '' });
  const fieldProps = { control: form.control, readOnly };
  const openCustomer = ({ id }: MasterRecord): void => navigation.replace('CustomerDetail', { customerId: id });
  return (
    <RecordFormScreen
      form={form}
      path="/customers"
      record={customer}
      title={customer?.name ?? t('masterData.customers.new')}
      subtitle={customer && t('masterData.customers.one')}
      readOnly={readOnly}
      onCreated={route.params?.closeAfterSave ? undefined : openCustomer}
      // Also closes the deleted customer's details.
      onDeleted={() => navigation.pop(2)}
    >
      <TextField {...fieldProps} name="name" label={t('masterData.customers.name')} autoCapitalize="words" />
      <TextField
        {...fieldProps}
        name="tax_id"
        label={t('masterData.customers.tax_id')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        {...fieldProps}
        name="phone"
        label={t('masterData.customers.phone')}
        icon="call-outline"
        inputMode="tel"
      />
      <EmailField {...fieldProps} name="email" label={t('masterData.customers.email')} />
    </RecordFormScreen>
  );
}

export function CustomerEditorScreen(props: RouteProps<'CustomerEditor'>): ReactNode {
  const { t } = useTranslation();
  const customerId = props.route.params?.customerId;
  const customerQuery = useCustomer(customerId);
  return (
    <RecordLoader title={t('masterData.customers.one')} id={customerId} query={customerQuery}>
      {(customer) => <CustomerForm {...props} customer={customer} />}
    </RecordLoader>
  );
}
