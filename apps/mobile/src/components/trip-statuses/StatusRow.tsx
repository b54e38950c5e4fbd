import type { TripStatusInput } from '@pourpace/shared/schemas/trip-statuses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../i18n/formatter';
import { applyOpacity, colors, radii, spacing } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { cardStyles } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

interface StatusRowProps {
  status: TripStatusInput;
  index: number;
  isLast: boolean;
  onEdit(): void;
  onMove(newIndex: number): void;
}

export function StatusRow({ status, index, isLast, onEdit, onMove }: StatusRowProps): ReactNode {
  const { t } = useTranslation();
  const { name, color, requires_geofence, is_terminal } = status;
  return (
    <View style={[cardStyles.surface, styles.row]}>
      <Touchable aria-label={t('tripStatuses.editNamed', { name })} onPress={onEdit} style={styles.editButton}>
        <View style={[styles.position, { backgroundColor: applyOpacity(color, 0.18) }]}>
          <AppText variant="subtitle" color={color}>
            {index + 1}
          </AppText>
        </View>
        <Column fill>
          <AppText variant="subtitle" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color={colors.secondaryText}>
            {joinDetails(is_terminal && t('tripStatuses.terminal'), t(`tripStatuses.geofences.${requires_geofence}`))}
          </AppText>
        </Column>
      </Touchable>
      <IconButton
        icon="arrow-up"
        label={t('tripStatuses.moveUp', { name })}
        color={colors.secondaryText}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('tripStatuses.moveDown', { name })}
        color={colors.secondaryText}
        disabled={isLast}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  editButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  position: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
