import { formatCoordinates } from '@pourpace/shared/rules/typed-coordinates';
import type { Customer } from '@pourpace/shared/schemas/customers';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerCard } from '../../components/customers/CustomerCard';
import { getNoSitesState } from '../../components/customers/empty-states';
import { RecordRow } from '../../components/records/RecordRow';
import { SearchableList } from '../../components/records/SearchableList';
import { Button } from '../../components/ui/Button';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useCustomer } from '../../hooks/use-customers';
import { usePermission } from '../../hooks/use-session';
import { useSites } from '../../hooks/use-sites';
import type { RouteProps } from '../../navigation/routes';
import { colors } from '../../theme/theme';

const MIN_SEARCHABLE_SITE_COUNT = 4;

function CustomerSites({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const sitesQuery = useSites(customer.id, search);
  const siteCount = useSites(customer.id).data?.length ?? 0;
  return (
    <SearchableList
      query={sitesQuery}
      search={search}
      onSearch={setSearch}
      searchLabel={t('masterData.sites.search')}
      hidesSearchBar={siteCount < MIN_SEARCHABLE_SITE_COUNT}
      header={
        <>
          <CustomerCard customer={customer} />
          <SectionTitle title={t('masterData.sites.title')} />
        </>
      }
      renderItem={(site) => (
        <RecordRow
          icon="flag"
          color={colors.success}
          title={site.name}
          subtitle={site.address || formatCoordinates(site)}
          active={site.active}
          onPress={() => navigation.navigate('SiteEditor', { customerId: customer.id, siteId: site.id })}
        />
      )}
      empty={getNoSitesState()}
    />
  );
}

export function CustomerDetailScreen({ route, navigation }: RouteProps<'CustomerDetail'>): ReactNode {
  const { t } = useTranslation();
  const { customerId } = route.params;
  const customerQuery = useCustomer(customerId);
  const canAddSite = usePermission('customers:write') && customerQuery.data !== undefined;
  const addSite = (): void => navigation.navigate('SiteEditor', { customerId });
  return (
    <Screen
      title={t('masterData.customers.one')}
      subtitle={customerQuery.data?.name}
      footer={canAddSite && <Button label={t('masterData.sites.add')} icon="add" onPress={addSite} />}
    >
      <QueryContent query={customerQuery}>{(customer) => <CustomerSites customer={customer} />}</QueryContent>
    </Screen>
  );
}
