import { getOverrideEffect } from '@pourpace/shared/rules/event-review';
import type { TripStatus } from '@pourpace/shared/schemas/trip-statuses';
import type { StatusEvent, Trip } from '@pourpace/shared/schemas/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoadMutations } from '../../hooks/use-loads';
import { AssignmentSheet } from '../board/AssignmentSheet';
import { ReasonSheet } from '../form/ReasonSheet';
import { showToast } from '../ui/Toast';
import { RecordStepSheet } from './RecordStepSheet';

/** An action holds its own event or status, so that a live update cannot change what the open sheet confirms. */
export type LoadAction =
  | { type: 'assign' | 'reject' | 'cancel' }
  | { type: 'record'; status: TripStatus }
  | { type: 'override' | 'decline' | 'revert'; event: StatusEvent };

interface ActionSheetProps {
  trip: Trip;
  onClose(): void;
}

function OverrideSheet({ trip, event, onClose }: ActionSheetProps & { event: StatusEvent }): ReactNode {
  const { t } = useTranslation();
  const { overrideEvent } = useLoadMutations(trip.id);
  const submitOverride = async (reason: string): Promise<void> => {
    const { trip: targetTrip } = await overrideEvent(event.id, reason);
    if (targetTrip && targetTrip.id !== trip.id) {
      showToast({ tone: 'info', title: t('loads.override.extraLoadAdded', { seq: targetTrip.seq }) });
    }
  };
  return (
    <ReasonSheet
      title={t('loads.override.title', { status: event.status_name })}
      subtitle={t(`loads.override.effects.${getOverrideEffect(trip, event)}`, { name: event.by_name })}
      commonReasons={t('loads.override.reasons', { returnObjects: true })}
      confirmLabel={t('loads.override.confirm')}
      onConfirm={submitOverride}
      onClose={onClose}
    />
  );
}

export function LoadActionSheet({ trip, action, onClose }: ActionSheetProps & { action: LoadAction }): ReactNode {
  const { t } = useTranslation();
  const { revertEvent, rejectLoad, cancelLoad } = useLoadMutations(trip.id);
  switch (action.type) {
    case 'assign':
      return <AssignmentSheet load={trip} onClose={onClose} />;
    case 'record':
      return <RecordStepSheet trip={trip} status={action.status} onClose={onClose} />;
    case 'override':
      return <OverrideSheet trip={trip} event={action.event} onClose={onClose} />;
    case 'decline':
    case 'revert':
      return (
        <ReasonSheet
          destructive
          title={t(`loads.${action.type}.title`, { status: action.event.status_name })}
          subtitle={t(`loads.${action.type}.hint`)}
          commonReasons={t(`loads.${action.type}.reasons`, { returnObjects: true })}
          confirmLabel={t(`loads.${action.type}.confirm`)}
          onConfirm={(reason) => revertEvent(action.event.id, reason)}
          onClose={onClose}
        />
      );
    case 'reject':
    case 'cancel':
      return (
        <ReasonSheet
          destructive
          title={t(`loads.${action.type}.title`)}
          subtitle={t(`loads.${action.type}.hint`)}
          commonReasons={t(`loads.${action.type}.reasons`, { returnObjects: true })}
          confirmLabel={t(`loads.${action.type}.confirm`)}
          onConfirm={action.type === 'reject' ? rejectLoad : cancelLoad}
          onClose={onClose}
        />
      );
  }
}
