import type { FleetLoad } from '@pourpace/shared/schemas/fleet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';
import type { EmptyStateProps } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { QueryList } from '../ui/QueryList';
import { matchesSearch, SearchBar } from '../ui/SearchBar';
import { ArrivalLine } from './TripProgress';

function TruckRow({ load, onPress }: { load: FleetLoad; onPress(): void }): ReactNode {
  return (
    <ListRow
      icon="navigate"
      iconColor={load.status_color}
      title={load.truck_plate}
      subtitle={`${load.site.name}\n${load.driver_name}`}
      trailing={<Badge label={load.status_name} color={load.status_color} />}
      onPress={onPress}
    >
      <ArrivalLine load={load} />
    </ListRow>
  );
}

interface FleetListProps {
  loads: FleetLoad[];
  empty: EmptyStateProps;
  onSelect(loadId: string): void;
  onRefresh(): Promise<unknown>;
}

export function FleetList({ loads, empty, onSelect, onRefresh }: FleetListProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matchingLoads = loads.filter((load) =>
    matchesSearch(search, load.truck_plate, load.driver_name, load.site.name),
  );
  return (
    <>
      <SearchBar placeholder={t('tracking.search')} onSearch={setSearch} />
      <QueryList
        query={{ data: matchingLoads, error: null, refetch: onRefresh }}
        renderItem={(load) => <TruckRow load={load} onPress={() => onSelect(load.id)} />}
        empty={search ? { icon: 'search', title: t('common.noMatches'), message: t('common.noMatchesHint') } : empty}
      />
    </>
  );
}
