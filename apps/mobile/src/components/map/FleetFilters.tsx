import type { FleetLoad } from '@pourpace/shared/schemas/fleet';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectSignal, type LivePositions } from '../../store/live-positions.store';
import { PlantFilterChip } from '../plants/PlantFilterChip';
import { Chip, ChipBar } from '../ui/Chip';

const TRUCK_GROUPS = ['all', 'on_the_way', 'on_site', 'no_signal', 'at_plant'] as const;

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
  hasSeveralPlants: boolean;
  onChange(filter: FleetFilter): void;
}

export function FleetFilters({ filter, hasSeveralPlants, onChange }: FleetFiltersProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipBar>
      {TRUCK_GROUPS.map((group) => (
        <Chip
          key={group}
          label={t(`tracking.groups.${group}`)}
          selected={filter.group === group}
          onPress={() => onChange({ ...filter, group })}
        />
      ))}
      {hasSeveralPlants && (
        <PlantFilterChip plantId={filter.plantId} onChange={(plantId) => onChange({ ...filter, plantId })} />
      )}
    </ChipBar>
  );
}
