import { addDays, addMinutes, getDayStart, getLocalDate } from '@pourpace/shared/rules/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import { usePlants } from '../../hooks/use-plants';
import { useDevice } from '../../hooks/use-runtime';
import { colors, spacing } from '../../theme/theme';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { OptionSheet } from '../ui/OptionSheet';

const ALL_PLANTS_ID = '';
/** The picker keeps the time of day. Noon exists on every date, which midnight does not. */
const NOON_MINUTES = 12 * 60;

interface PlantFilterProps {
  plantId: string | undefined;
  onPlantChange(plantId: string | undefined): void;
}

function PlantFilter({ plantId = ALL_PLANTS_ID, onPlantChange }: PlantFilterProps): ReactNode {
  const { t } = useTranslation();
  const { data: plants = [] } = usePlants();
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    { id: ALL_PLANTS_ID, label: t('board.allPlants') },
    ...plants.filter(({ id, active }) => active || id === plantId).map(({ id, name }) => ({ id, label: name })),
  ];
  return (
    <View style={styles.plantFilter}>
      <Chip
        selected
        label={options.find(({ id }) => id === plantId)?.label ?? t('board.plant')}
        trailingIcon="caret-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('board.plant')}
          options={options}
          selectedId={plantId}
          onSelect={(id) => onPlantChange(id === ALL_PLANTS_ID ? undefined : id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

interface DayFilterProps {
  date: string;
  onDateChange(date: string): void;
}

function DayFilter({ date, onDateChange }: DayFilterProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const { timezone, formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.dayFilter}>
      <IconButton
        icon="chevron-back"
        label={t('board.previousDay')}
        color={colors.secondaryText}
        onPress={() => onDateChange(addDays(date, -1))}
      />
      <Chip label={formatDate(date)} onPress={() => setIsOpen(true)} />
      <IconButton
        icon="chevron-forward"
        label={t('board.nextDay')}
        color={colors.secondaryText}
        onPress={() => onDateChange(addDays(date, 1))}
      />
      {isOpen && (
        <DateTimePicker
          title={t('board.day')}
          mode="date"
          timezone={timezone}
          value={addMinutes(getDayStart(date, timezone), NOON_MINUTES)}
          onSelect={(timestamp) => onDateChange(getLocalDate(timestamp, timezone))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

export function BoardFilters({ plantId, onPlantChange, ...dayProps }: PlantFilterProps & DayFilterProps): ReactNode {
  return (
    <Row justify="space-between" style={styles.filters}>
      <PlantFilter plantId={plantId} onPlantChange={onPlantChange} />
      <DayFilter {...dayProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  filters: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  plantFilter: { flexShrink: 1 },
  dayFilter: { flexDirection: 'row' },
});
