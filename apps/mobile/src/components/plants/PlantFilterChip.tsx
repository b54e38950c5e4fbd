import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlants } from '../../hooks/use-plants';
import { SelectChip } from '../ui/SelectChip';

const ALL_PLANTS_ID = '';

interface PlantFilterChipProps {
  /** Undefined for all plants. */
  plantId: string | undefined;
  includesDeactivated?: boolean;
  onChange(plantId: string | undefined): void;
}

export function PlantFilterChip({ plantId, includesDeactivated, onChange }: PlantFilterChipProps): ReactNode {
  const { t } = useTranslation();
  const { data: plants = [] } = usePlants();
  const plantOptions = plants
    .filter(({ id, active }) => active || includesDeactivated || id === plantId)
    .map(({ id, name }) => ({ id, label: name }));
  return (
    <SelectChip
      title={t('common.plant')}
      options={[{ id: ALL_PLANTS_ID, label: t('common.allPlants') }, ...plantOptions]}
      selectedId={plantId ?? ALL_PLANTS_ID}
      highlighted={plantId !== undefined}
      onSelect={(id) => onChange(id === ALL_PLANTS_ID ? undefined : id)}
    />
  );
}
