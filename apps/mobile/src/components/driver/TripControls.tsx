import { canUndoStep } from '@pourpace/shared/rules/trip-steps';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useNow } from '../../hooks/use-now';
import type { DriverTrip, TripStep } from '../../offline/trip-projection';
import { colors, radii, sizes, spacing } from '../../theme/theme';
import { SharingStatus } from '../tracking/SharingStatus';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Touchable } from '../ui/Touchable';
import { useTripSteps } from './use-trip-steps';

interface UndoButtonProps {
  step: TripStep;
  disabled: boolean;
  onPress(): void;
}

function UndoButton({ step, disabled, onPress }: UndoButtonProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow(1000);
  if (!step.isOwn || !canUndoStep({ at: step.at, is_terminal: step.status.is_terminal }, now)) return null;
  return (
    <Touchable
      aria-label={t('driver.undoStep', { status: step.status.name })}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles.undoButton]}
    >
      <Icon name="arrow-undo" size={22} />
      <AppText variant="smallStrong">{t('driver.undo')}</AppText>
    </Touchable>
  );
}

/** The next-status button, Undo and the state of location sharing. */
export function TripControls({ trip }: { trip: DriverTrip }): ReactNode {
  const { t } = useTranslation();
  const { phase, recordStep, undoStep } = useTripSteps();
  const { nextStatus } = trip;
  const lastStep = trip.steps.at(-1);
  const isDisabled = phase !== 'idle';
  if (!nextStatus) return null;
  if (!lastStep && trip.order.on_hold) {
    return (
      <Notice
        tone="warning"
        icon="pause-circle-outline"
        title={t('driver.onHoldTitle')}
        message={t('driver.onHoldMessage')}
      />
    );
  }
  return (
    <>
      <Row gap="md" align="stretch">
        {lastStep && <UndoButton step={lastStep} disabled={isDisabled} onPress={() => undoStep(trip, lastStep)} />}
        <Touchable
          aria-label={nextStatus.name}
          disabled={isDisabled}
          onPress={() => recordStep(trip, nextStatus)}
          style={[styles.button, styles.nextButton]}
        >
          <AppText
            variant="headline"
            color={colors.textOnAccent}
            align="center"
            numberOfLines={2}
            style={styles.nextLabel}
          >
            {nextStatus.name}
          </AppText>
          {phase === 'storing' ? (
            <ActivityIndicator color={colors.textOnAccent} />
          ) : (
            <Icon name={nextStatus.is_terminal ? 'checkmark' : 'arrow-forward'} size={26} color={colors.textOnAccent} />
          )}
        </Touchable>
      </Row>
      {trip.state === 'active' && <SharingStatus trip={trip} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.driverButton, alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
  nextButton: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.accent,
  },
  nextLabel: { fontSize: 23 },
  undoButton: { width: 68, borderWidth: 1, borderColor: colors.strongBorder, backgroundColor: colors.raised },
});
