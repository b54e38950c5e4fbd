import type { FleetLoad } from '@pourpace/shared/schemas/fleet';
import type { Plant } from '@pourpace/shared/schemas/plants';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectSignal, type LivePositions } from '../../store/live-positions.store';
import { Chip, ChipBar } from '../ui/Chip';
import { OptionSheet } from '../ui/OptionSheet';

const TRUCK_GROUPS = ['all', 'on_the_way', 'on_site', 'no_signal', 'at_plant'] as const;
const ALL_PLANTS_ID = 'all';

export interface FleetFilter {
  group: (typeof TRUCK_GROUPS)[number];
  plantId?: string;
}

export function matchesFleetFilter(state: LivePositions, load: FleetLoad, { group, plantId }: FleetFilter): boolean {
  if (plantId && load.plant_id !== plantId) return false;
  if (group === 'no_signal') return selectSignal(state, load) !== 'live';
  return group === 'all' || load.phase === group;
}

interface FleetFiltersProps {
  filter: FleetFilter;
  plants: Plant[];
  onChange(filter: FleetFilter): void;
}

export function FleetFilters({ filter, plants, onChange }: FleetFiltersProps): ReactNode {
  const { t } = useTranslation();
  const [isChoosingPlant, setIsChoosingPlant] = useState(false);
  const selectedPlant = plants.find(({ id }) => id === filter.plantId);
  return (
    <>
      <ChipBar>
        {TRUCK_GROUPS.map((group) => (
          <Chip
            key={group}
            label={t(`tracking.groups.${group}`)}
            selected={filter.group === group}
            onPress={() => onChange({ ...filter, group })}
          />
        ))}
        {plants.length > 1 && (
          <Chip
            label={selectedPlant?.name ?? t('tracking.allPlants')}
            trailingIcon="chevron-down"
            selected={selectedPlant !== undefined}
            onPress={() => setIsChoosingPlant(true)}
          />
        )}
      </ChipBar>
      {isChoosingPlant && (
        <OptionSheet
          title={t('tracking.plant')}
          options={[
            { id: ALL_PLANTS_ID, label: t('tracking.allPlants') },
            ...plants.map(({ id, name }) => ({ id, label: name })),
          ]}
          selectedId={filter.plantId ?? ALL_PLANTS_ID}
          onSelect={(id) => onChange({ ...filter, plantId: id === ALL_PLANTS_ID ? undefined : id })}
          onClose={() => setIsChoosingPlant(false)}
        />
      )}
    </>
  );
}
