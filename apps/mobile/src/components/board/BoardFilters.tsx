import { addDays } from '@pourpace/shared/rules/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import { colors, spacing } from '../../theme/theme';
import { PlantFilterChip } from '../plants/PlantFilterChip';
import { DateChip } from '../ui/DateChip';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';

interface BoardFiltersProps {
  date: string;
  /** Undefined for all plants. */
  plantId: string | undefined;
  onDateChange(date: string): void;
  onPlantChange(plantId: string | undefined): void;
}

export function BoardFilters({ date, plantId, onDateChange, onPlantChange }: BoardFiltersProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <Row justify="space-between" style={styles.filters}>
      <View style={styles.plantFilter}>
        <PlantFilterChip plantId={plantId} onChange={onPlantChange} />
      </View>
      <View style={styles.dayFilter}>
        <IconButton
          icon="chevron-back"
          label={t('board.previousDay')}
          color={colors.secondaryText}
          onPress={() => onDateChange(addDays(date, -1))}
        />
        <DateChip title={t('board.day')} label={formatDate(date)} date={date} onSelect={onDateChange} />
        <IconButton
          icon="chevron-forward"
          label={t('board.nextDay')}
          color={colors.secondaryText}
          onPress={() => onDateChange(addDays(date, 1))}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 0, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  plantFilter: { flexShrink: 1 },
  dayFilter: { flexDirection: 'row' },
});
