import { addMinutes } from '@pourpace/shared/rules/time';
import { listAcceptedSteps } from '@pourpace/shared/rules/trip-steps';
import type { TripStatus } from '@pourpace/shared/schemas/trip-statuses';
import type { Trip } from '@pourpace/shared/schemas/trips';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { useRecordStep } from '../../hooks/use-loads';
import { Field } from '../form/Field';
import { ReasonSheet } from '../form/ReasonSheet';
import { Card } from '../ui/Card';
import { Chip, ChipGroup } from '../ui/Chip';

const PAST_MINUTE_OPTIONS = [5, 10, 15, 30, 45, 60];

interface RecordStepSheetProps {
  trip: Trip;
  status: TripStatus;
  onClose(): void;
}

/** Records `status` on the driver's behalf, at a time between the previous step and now. */
export function RecordStepSheet({ trip, status, onClose }: RecordStepSheetProps): ReactNode {
  const { t } = useTranslation();
  const recordStep = useRecordStep(trip.id);
  // A retry after a lost response sends the same id, so the step is stored once.
  const [eventId] = useState(() => uuid.v4());
  const [openedAt] = useState(() => new Date().toISOString());
  const [minutesAgo, setMinutesAgo] = useState(0);
  const previousStepTime = listAcceptedSteps(trip).at(-1)?.at ?? '';
  const pastMinutes = PAST_MINUTE_OPTIONS.filter((minutes) => addMinutes(openedAt, -minutes) >= previousStepTime);

  const submitStep = (reason: string): Promise<unknown> =>
    recordStep.mutateAsync({
      id: eventId,
      status_id: status.id,
      workflow_version: trip.workflow.workflow_version,
      at: addMinutes(openedAt, -minutesAgo),
      offline: false,
      reason,
    });
  return (
    <ReasonSheet
      title={t('loads.record.button', { status: status.name })}
      subtitle={t('loads.record.hint')}
      commonReasons={t('loads.record.reasons', { returnObjects: true })}
      confirmLabel={t('loads.record.confirm')}
      onConfirm={submitStep}
      onClose={onClose}
    >
      {pastMinutes.length > 0 && (
        <Card>
          <Field label={t('loads.record.time')}>
            <ChipGroup>
              {[0, ...pastMinutes].map((minutes) => (
                <Chip
                  key={minutes}
                  label={minutes === 0 ? t('loads.record.now') : t('loads.record.minutesAgo', { minutes })}
                  selected={minutes === minutesAgo}
                  onPress={() => setMinutesAgo(minutes)}
                />
              ))}
            </ChipGroup>
          </Field>
        </Card>
      )}
    </ReasonSheet>
  );
}
