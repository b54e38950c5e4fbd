import type { FleetLoad } from '@pourpace/shared/schemas/fleet';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLivePositions } from '../../hooks/use-live-positions';
import { usePlants } from '../../hooks/use-plants';
import { colors, spacing } from '../../theme/theme';
import type { EmptyStateProps } from '../ui/EmptyState';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { FleetFilters, matchesFleetFilter, type FleetFilter } from './FleetFilters';
import { FleetList } from './FleetList';
import { FleetMap } from './FleetMap';
import { TruckSheet } from './TruckSheet';
import { UnlocatedTrucksNotice } from './UnlocatedTrucksNotice';

const NO_FILTER: FleetFilter = { group: 'all' };

interface FleetViewProps {
  fleet: FleetLoad[];
  showsMap: boolean;
  selectedLoadId: string | undefined;
  /** It must be a stable function. */
  onSelect(loadId: string | undefined): void;
  onShowList(): void;
  onRefresh(): Promise<unknown>;
}

/** The filters, the matching trucks as a map or a list, and the selected truck's sheet. */
export function FleetView({
  fleet,
  showsMap,
  selectedLoadId,
  onSelect,
  onShowList,
  onRefresh,
}: FleetViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState(NO_FILTER);
  const activePlants = (usePlants().data ?? []).filter(({ active }) => active);
  const plants = activePlants.filter(({ id }) => !filter.plantId || id === filter.plantId);
  // The selected truck stays visible when its next status takes it out of the filter.
  const loads = useLivePositions((state) =>
    fleet.filter((load) => load.id === selectedLoadId || matchesFleetFilter(state, load, filter)),
  );
  const selectedLoad = loads.find(({ id }) => id === selectedLoadId);

  const changeFilter = (newFilter: FleetFilter): void => {
    setFilter(newFilter);
    onSelect(undefined);
  };
  const listUnlocatedTrucks = (): void => {
    changeFilter({ ...filter, group: 'no_signal' });
    onShowList();
  };
  const noTrips: EmptyStateProps = {
    icon: 'navigate-outline',
    title: t('tracking.noTrips'),
    message: t('tracking.noTripsHint'),
    action: { label: t('tracking.openBoard'), variant: 'secondary', onPress: () => navigation.navigate('Board') },
  };
  const noMatches: EmptyStateProps = {
    icon: 'funnel-outline',
    title: t('tracking.noMatches'),
    message: t('tracking.noMatchesHint'),
    action: { label: t('tracking.showAll'), variant: 'secondary', onPress: () => changeFilter(NO_FILTER) },
  };
  const empty = fleet.length === 0 ? noTrips : noMatches;

  return (
    <>
      <FleetFilters filter={filter} hasSeveralPlants={activePlants.length > 1} onChange={changeFilter} />
      {showsMap && !selectedLoad && <UnlocatedTrucksNotice loads={loads} onPress={listUnlocatedTrucks} />}
      <Column fill style={showsMap && styles.mapArea}>
        {showsMap ? (
          <FleetMap
            loads={loads}
            plants={plants}
            selectedLoad={selectedLoad}
            fitKey={JSON.stringify(filter)}
            onSelect={onSelect}
          />
        ) : (
          <FleetList loads={loads} empty={empty} onSelect={onSelect} onRefresh={onRefresh} />
        )}
        {showsMap && loads.length === 0 && (
          <View style={styles.emptyCard}>
            <ListRow
              icon={empty.icon}
              iconColor={colors.accent}
              title={empty.title}
              subtitle={empty.message}
              onPress={empty.action?.onPress}
            />
          </View>
        )}
        {selectedLoad && <TruckSheet load={selectedLoad} onClose={() => onSelect(undefined)} />}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  mapArea: { marginTop: spacing.xs, backgroundColor: colors.bar },
  emptyCard: { position: 'absolute', top: spacing.md, left: spacing.lg, right: spacing.lg },
});
