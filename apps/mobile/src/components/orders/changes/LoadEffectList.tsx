import { countAffectedLoads, countUnassignedLoads } from '@pourpace/shared/rules/load-effects';
import type { ChangedLoad, LoadEffects, NumberedLoad } from '@pourpace/shared/schemas/pour-changes';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useFormatter } from '../../../hooks/use-formatter';
import { joinDetails, type Formatter } from '../../../i18n/formatter';
import { colors } from '../../../theme/theme';
import { describeAssignmentError } from '../../board/load-texts';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { formatTimeNear } from '../format-time-near';

/** "09:20 → 09:50 · 3.00 → 8.00 m³" */
function describeLoadChange({ previous, planned }: ChangedLoad, formatter: Formatter): string {
  const formatTime = (timestamp: string): string => formatTimeNear(timestamp, previous.scheduled_at, formatter);
  const isMoved = planned.scheduled_at !== previous.scheduled_at;
  const hasOtherWindow = !isMoved && planned.window_ends_at !== previous.window_ends_at;
  return joinDetails(
    isMoved && `${formatTime(previous.scheduled_at)} → ${formatTime(planned.scheduled_at)}`,
    planned.volume !== previous.volume && `${previous.volume} → ${formatter.formatVolume(planned.volume)}`,
    planned.plant_id !== previous.plant_id && t('orders.effects.otherPlant'),
    hasOtherWindow && t('orders.effects.bookedUntil', { time: formatTime(planned.window_ends_at) }),
  );
}

function ChangedLoadRow({ load }: { load: ChangedLoad }): ReactNode {
  const formatter = useFormatter();
  const badge = load.unassignment ? (
    <Badge label={t('orders.effects.unassigned')} color={colors.warning} />
  ) : (
    <Badge label={t('orders.effects.changed')} color={colors.info} />
  );
  return (
    <ListRow
      title={t('orders.load', { seq: load.seq })}
      subtitle={describeLoadChange(load, formatter)}
      trailing={badge}
    >
      {load.unassignment && (
        <AppText variant="caption" color={colors.warning}>
          {describeAssignmentError(load.unassignment, formatter)}
        </AppText>
      )}
    </ListRow>
  );
}

export function LoadEffectList({ effects }: { effects: LoadEffects }): ReactNode {
  const { formatDateTime, formatVolume } = useFormatter();
  if (countAffectedLoads(effects) === 0) return <Notice tone="info" title={t('orders.effects.none')} />;

  const count = countUnassignedLoads(effects);
  const renderLoad = ({ seq, scheduled_at, volume }: NumberedLoad, label: string, color: string): ReactNode => (
    <ListRow
      key={seq}
      title={t('orders.load', { seq })}
      subtitle={joinDetails(formatDateTime(scheduled_at), formatVolume(volume))}
      trailing={<Badge label={label} color={color} />}
    />
  );
  return (
    <>
      {count > 0 && <Notice tone="warning" title={t('orders.effects.unassignedCount', { count })} />}
      {effects.changed_loads.map((load) => (
        <ChangedLoadRow key={load.seq} load={load} />
      ))}
      {effects.added_loads.map((load) => renderLoad(load, t('orders.effects.added'), colors.success))}
      {effects.cancelled_loads.map((load) => renderLoad(load, t('loadStates.cancelled'), colors.danger))}
    </>
  );
}
