import { isTripInProgress, listEventsToReview } from '@pourpace/shared/rules/event-review';
import { isLoadFinished, isLoadUnstarted } from '@pourpace/shared/rules/order-state';
import { getNextStatus } from '@pourpace/shared/rules/trip-steps';
import type { Trip } from '@pourpace/shared/schemas/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { ScreenFooter } from '../ui/Screen';
import type { LoadAction } from './LoadActionSheet';

interface ActionButtonsProps {
  trip: Trip;
  onSelect(action: LoadAction): void;
}

function RecordStepButton({ trip, onSelect }: ActionButtonsProps): ReactNode {
  const { t } = useTranslation();
  const status = getNextStatus(trip.workflow.items, trip.status_id);
  if (!status) return null;
  return (
    <Button
      variant={trip.state === 'active' ? 'primary' : 'secondary'}
      label={t('loads.record.button', { status: status.name })}
      onPress={() => onSelect({ type: 'record', status })}
    />
  );
}

/** The load's main action: a pending review, else its assignment, else its next step. */
export function LoadFooter({ trip, onSelect }: ActionButtonsProps): ReactNode {
  const { t } = useTranslation();
  const [event] = listEventsToReview(trip.events);
  if (event) {
    return (
      <ScreenFooter>
        <Row>
          <Button
            fill
            variant="secondary"
            label={t('loads.decline.button')}
            onPress={() => onSelect({ type: 'decline', event })}
          />
          <Button fill label={t('loads.override.button')} onPress={() => onSelect({ type: 'override', event })} />
        </Row>
      </ScreenFooter>
    );
  }
  if (isLoadFinished(trip.state)) return null;
  return (
    <ScreenFooter>
      {isLoadUnstarted(trip.state) ? (
        <Button
          label={t(trip.state === 'planned' ? 'loads.assign' : 'loads.reassign')}
          onPress={() => onSelect({ type: 'assign' })}
        />
      ) : (
        <RecordStepButton trip={trip} onSelect={onSelect} />
      )}
    </ScreenFooter>
  );
}

export function LoadSecondaryActions({ trip, onSelect }: ActionButtonsProps): ReactNode {
  const { t } = useTranslation();
  if (isLoadFinished(trip.state)) return null;
  return (
    <>
      {trip.state === 'assigned' && <RecordStepButton trip={trip} onSelect={onSelect} />}
      <Row>
        {isTripInProgress(trip) && (
          <Button fill variant="danger" label={t('loads.reject.button')} onPress={() => onSelect({ type: 'reject' })} />
        )}
        <Button fill variant="danger" label={t('loads.cancel.button')} onPress={() => onSelect({ type: 'cancel' })} />
      </Row>
    </>
  );
}
