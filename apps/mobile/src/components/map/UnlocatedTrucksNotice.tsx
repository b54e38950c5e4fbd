import type { FleetLoad } from '@pourpace/shared/schemas/fleet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLivePositions } from '../../hooks/use-live-positions';
import { selectPosition } from '../../store/live-positions.store';
import { spacing } from '../../theme/theme';
import { Notice } from '../ui/Notice';

/** Counts the loads that have no position, and therefore no marker. */
export function UnlocatedTrucksNotice({ loads, onPress }: { loads: FleetLoad[]; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const count = useLivePositions((state) => loads.filter((load) => !selectPosition(state, load)).length);
  if (count === 0) return null;
  return (
    <View style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.xs }}>
      <Notice
        tone="warning"
        icon="location-outline"
        title={t('tracking.unlocatedCount', { count })}
        onPress={onPress}
      />
    </View>
  );
}
