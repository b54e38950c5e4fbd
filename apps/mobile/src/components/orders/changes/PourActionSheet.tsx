import { getEarliestArrival, listRemainingLoads } from '@pourpace/shared/rules/reschedule';
import { getMinutesBetween } from '@pourpace/shared/rules/time';
import type { Load } from '@pourpace/shared/schemas/loads';
import { moveInputSchema, resumeInputSchema } from '@pourpace/shared/schemas/pour-changes';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { OrderWithLoads } from '../../../hooks/use-orders';
import { DateTimeField } from '../../form/DateTimeField';
import { NumberField } from '../../form/NumberField';
import { useAppForm } from '../../form/use-app-form';
import { Chip, ChipGroup } from '../../ui/Chip';
import { PourChangeSheet, type PourAction } from './PourChangeSheet';

const COMMON_MOVE_MINUTES = [-15, 15, 30, 45, 60];
const DEFAULT_MOVE_MINUTES = 15;

interface ActionSheetProps extends OrderWithLoads {
  onClose(): void;
}

function MoveSheet({ order, onClose }: ActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, setValue, trigger } = useAppForm(moveInputSchema, { minutes: DEFAULT_MOVE_MINUTES });
  const minutes = useWatch({ control, name: 'minutes' });
  // The form is never submitted, so it is validated on every change.
  useEffect(() => void trigger(), [minutes, trigger]);
  const isValid = minutes !== 0 && moveInputSchema.safeParse({ minutes }).success;
  return (
    <PourChangeSheet order={order} action="move" change={isValid ? { type: 'move', minutes } : null} onClose={onClose}>
      <ChipGroup>
        {COMMON_MOVE_MINUTES.map((option) => (
          <Chip
            key={option}
            label={option > 0 ? `+${option}` : `−${-option}`}
            selected={option === minutes}
            onPress={() => setValue('minutes', option)}
          />
        ))}
      </ChipGroup>
      <NumberField
        signed
        control={control}
        name="minutes"
        label={t('orders.changes.minutes')}
        hint={t('orders.changes.minutesHint')}
        unit={t('units.minutes')}
      />
    </PourChangeSheet>
  );
}

/** The next load's planned time if it can still be loaded in time, and otherwise its earliest possible arrival. */
function suggestNextArrival(loads: Load[]): string | undefined {
  const [nextLoad] = listRemainingLoads(loads);
  const now = new Date().toISOString();
  if (!nextLoad) return undefined;
  if (nextLoad.loading_due_at > now) return nextLoad.scheduled_at;
  return getEarliestArrival(now, getMinutesBetween(nextLoad.loading_due_at, nextLoad.scheduled_at));
}

function ResumeSheet({ order, loads, onClose }: ActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useAppForm(resumeInputSchema, { next_arrival_at: suggestNextArrival(loads) });
  const next_arrival_at = useWatch({ control, name: 'next_arrival_at' });
  return (
    <PourChangeSheet order={order} action="resume" change={{ type: 'resume', next_arrival_at }} onClose={onClose}>
      <DateTimeField control={control} name="next_arrival_at" label={t('orders.changes.nextArrival')} />
    </PourChangeSheet>
  );
}

export function PourActionSheet({ action, ...props }: ActionSheetProps & { action: PourAction }): ReactNode {
  if (action === 'move') return <MoveSheet {...props} />;
  if (action === 'resume') return <ResumeSheet {...props} />;
  return <PourChangeSheet order={props.order} action={action} change={{ type: action }} onClose={props.onClose} />;
}
