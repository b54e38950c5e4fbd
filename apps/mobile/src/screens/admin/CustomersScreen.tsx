import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getNoCustomersState } from '../../components/customers/empty-states';
import { RecordRow } from '../../components/records/RecordRow';
import { SearchableList } from '../../components/records/SearchableList';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { useCustomers } from '../../hooks/use-customers';
import { usePermission } from '../../hooks/use-session';
import { joinDetails } from '../../i18n/formatter';
import type { RouteProps } from '../../navigation/routes';
import { colors } from '../../theme/theme';

export function CustomersScreen({ navigation }: RouteProps<'Customers'>): ReactNode {
  const { t } = useTranslation();
  const canWrite = usePermission('customers:write');
  const [search, setSearch] = useState('');
  const customersQuery = useCustomers(search);
  const footer = (
    <Row>
      <Button
        label={t('imports.import')}
        icon="document-text-outline"
        variant="secondary"
        onPress={() => navigation.navigate('CustomerImport')}
      />
      <Button
        fill
        label={t('masterData.customers.add')}
        icon="add"
        onPress={() => navigation.navigate('CustomerEditor')}
      />
    </Row>
  );
  return (
    <Screen title={t('menu.Customers')} subtitle={t('masterData.customers.subtitle')} footer={canWrite && footer}>
      <SearchableList
        query={customersQuery}
        search={search}
        onSearch={setSearch}
        searchLabel={t('masterData.customers.search')}
        renderItem={(customer) => (
          <RecordRow
            icon="people"
            color={colors.info}
            title={customer.name}
            subtitle={joinDetails(customer.tax_id, customer.phone || customer.email)}
            active={customer.active}
            onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
          />
        )}
        empty={getNoCustomersState()}
      />
    </Screen>
  );
}
