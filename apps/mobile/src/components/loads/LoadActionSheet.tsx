import { getOverrideEffect } from '@pourpace/shared/rules/event-review';
import type { TripStatus } from '@pourpace/shared/schemas/trip-statuses';
import type { StatusEvent, Trip } from '@pourpace/shared/schemas/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelLoad, useOverrideEvent, useRejectLoad, useRevertEvent } from '../../hooks/use-loads';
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
  const overrideEvent = useOverrideEvent(event.id);
  const submitOverride = async (reason: string): Promise<void> => {
    const { trip: targetTrip } = await overrideEvent.mutateAsync(reason);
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

function RevertSheet({
  type,
  event,
  onClose,
}: {
  type: 'decline' | 'revert';
  event: StatusEvent;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const revertEvent = useRevertEvent(event.id);
  return (
    <ReasonSheet
      destructive
      title={t(`loads.${type}.title`, { status: event.status_name })}
      subtitle={t(`loads.${type}.hint`)}
      commonReasons={t(`loads.${type}.reasons`, { returnObjects: true })}
      confirmLabel={t(`loads.${type}.confirm`)}
      onConfirm={revertEvent.mutateAsync}
      onClose={onClose}
    />
  );
}

function EndLoadSheet({ trip, type, onClose }: ActionSheetProps & { type: 'reject' | 'cancel' }): ReactNode {
  const { t } = useTranslation();
  const mutations = { reject: useRejectLoad(trip.id), cancel: useCancelLoad(trip.id) };
  return (
    <ReasonSheet
      destructive
      title={t(`loads.${type}.title`)}
      subtitle={t(`loads.${type}.hint`)}
      commonReasons={t(`loads.${type}.reasons`, { returnObjects: true })}
      confirmLabel={t(`loads.${type}.confirm`)}
      onConfirm={mutations[type].mutateAsync}
      onClose={onClose}
    />
  );
}

export function LoadActionSheet({ trip, action, onClose }: ActionSheetProps & { action: LoadAction }): ReactNode {
  switch (action.type) {
    case 'assign':
      return <AssignmentSheet load={trip} onClose={onClose} />;
    case 'record':
      return <RecordStepSheet trip={trip} status={action.status} onClose={onClose} />;
    case 'override':
      return <OverrideSheet trip={trip} event={action.event} onClose={onClose} />;
    case 'decline':
    case 'revert':
      return <RevertSheet type={action.type} event={action.event} onClose={onClose} />;
    case 'reject':
    case 'cancel':
      return <EndLoadSheet trip={trip} type={action.type} onClose={onClose} />;
  }
}
