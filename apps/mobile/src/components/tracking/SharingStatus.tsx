import { getDistanceMeters } from '@pourpace/shared/rules/distance';
import { isPositionStale } from '@pourpace/shared/rules/staleness';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { DevicePosition } from '../../device/location';
import { useSharingRepair, useSharingState } from '../../hooks/use-location-sharing';
import { useNow } from '../../hooks/use-now';
import { useIsOffline } from '../../hooks/use-runtime';
import { formatDistance, joinDetails } from '../../i18n/formatter';
import type { DriverTrip } from '../../offline/trip-projection';
import { requestConfirmation } from '../../store/dialog.store';
import { colors } from '../../theme/theme';
import type { SharingFailure } from '../../tracking/sharing-mode';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { showError } from '../ui/Toast';

const STALENESS_CHECK_INTERVAL_MS = 10_000;

function describePosition({ plant, site }: DriverTrip, position: DevicePosition): string {
  const siteDistance = getDistanceMeters(position, site);
  if (siteDistance <= site.geofence_m) return t('sharing.atSite');
  if (getDistanceMeters(position, plant) <= plant.geofence_m) return t('sharing.atPlant');
  return t('sharing.distanceToSite', { distance: formatDistance(siteDistance) });
}

function SharingLine({ trip, position }: { trip: DriverTrip; position: DevicePosition | null }): ReactNode {
  const isOffline = useIsOffline();
  const now = useNow(STALENESS_CHECK_INTERVAL_MS);
  const hasFix = position !== null && !isPositionStale(position.at, now);
  return (
    <Row justify="center">
      <Icon name="ellipse" size={10} color={hasFix && !isOffline ? colors.success : colors.warning} />
      <AppText variant="caption" color={colors.secondaryText}>
        {joinDetails(
          t(isOffline ? 'sharing.offline' : 'sharing.on'),
          hasFix ? describePosition(trip, position) : t('sharing.waitingForFix'),
        )}
      </AppText>
    </Row>
  );
}

function SharingWarning({ mode }: { mode: SharingFailure | 'approximate' }): ReactNode {
  const repairSharing = useSharingRepair();
  const explainProblem = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t(`sharing.problems.${mode}.title`),
      message: t(`sharing.problems.${mode}.message`),
      confirmLabel: t(`sharing.problems.${mode}.action`),
      cancelLabel: t('sharing.later'),
    });
    if (isConfirmed) await repairSharing(mode).catch(showError);
  };
  return (
    <Notice
      tone="warning"
      icon="location-outline"
      title={t(mode === 'approximate' ? 'sharing.approximate' : 'sharing.off')}
      trailing={
        <AppText variant="captionStrong">{t(mode === 'approximate' ? 'sharing.fix' : 'sharing.turnOn')}</AppText>
      }
      onPress={explainProblem}
    />
  );
}

/** Says whether the active trip's location is shared. A problem is a button that explains it and leads to the fix. */
export function SharingStatus({ trip }: { trip: DriverTrip }): ReactNode {
  const { mode, position } = useSharingState();
  if (mode === 'stopped') {
    return (
      <AppText variant="caption" color={colors.secondaryText} align="center">
        {t('sharing.starting')}
      </AppText>
    );
  }
  return mode === 'precise' ? <SharingLine trip={trip} position={position} /> : <SharingWarning mode={mode} />;
}
