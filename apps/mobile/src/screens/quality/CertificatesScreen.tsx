import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CertificateRow } from '../../components/certificates/CertificateRow';
import { useAddSampleAction } from '../../components/quality/use-add-sample-action';
import { SearchableList } from '../../components/records/SearchableList';
import { Chip, ChipBar } from '../../components/ui/Chip';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useCertificates } from '../../hooks/use-certificates';
import { usePermission } from '../../hooks/use-session';

const FILTERS = [
  { name: 'all', query: {} },
  { name: 'pending', query: { state: 'pending' } },
  { name: 'issued', query: { state: 'issued' } },
  { name: 'non_conforming', query: { state: 'issued', verdict: 'non_conforming' } },
  { name: 'void', query: { state: 'void' } },
] as const;
type Filter = (typeof FILTERS)[number];

function StateFilter({ filter, onSelect }: { filter: Filter; onSelect(filter: Filter): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipBar>
      {FILTERS.map((option) => (
        <Chip
          key={option.name}
          label={t(`certificates.filters.${option.name}`)}
          selected={option === filter}
          onPress={() => onSelect(option)}
        />
      ))}
    </ChipBar>
  );
}

export function CertificatesScreen(): ReactNode {
  const { t } = useTranslation();
  const isStaff = usePermission('quality:read');
  const addAction = useAddSampleAction();
  const [filter, setFilter] = useState<Filter>(FILTERS[0]);
  const [search, setSearch] = useState('');
  const certificatesQuery = useCertificates({ ...filter.query, search });

  const emptyState: EmptyStateProps =
    filter.name === 'all'
      ? {
          icon: 'ribbon-outline',
          title: t('certificates.emptyTitle'),
          message: t(isStaff ? 'certificates.emptyForStaff' : 'certificates.emptyForCustomer'),
          action: addAction,
        }
      : {
          icon: 'funnel-outline',
          title: t('certificates.emptyFilterTitle'),
          message: t('certificates.emptyFilterMessage'),
        };
  return (
    <Screen title={t('menu.Certificates')} subtitle={t('certificates.subtitle')}>
      <SearchableList
        query={certificatesQuery}
        search={search}
        onSearch={setSearch}
        searchLabel={t('certificates.search')}
        filters={isStaff && <StateFilter filter={filter} onSelect={setFilter} />}
        renderItem={(certificate) => <CertificateRow showsOrder certificate={certificate} />}
        empty={emptyState}
      />
    </Screen>
  );
}
