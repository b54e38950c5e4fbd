import type { Load } from '@pourpace/shared/schemas/loads';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../../hooks/use-formatter';
import { usePermission } from '../../../hooks/use-session';
import { joinDetails } from '../../../i18n/formatter';
import { colors } from '../../../theme/theme';
import { AssignmentSheet } from '../../board/AssignmentSheet';
import { getLoadAppearance, LoadBadge } from '../../loads/LoadBadge';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { formatTimeNear } from '../format-time-near';

const COLLAPSED_LOAD_COUNT = 12;

function describeLoad(load: Load, formatTime: (timestamp: string) => string): string {
  const dueTime = t('orders.detail.due', { time: formatTime(load.scheduled_at) });
  if (load.state === 'planned') return joinDetails(dueTime, t('orders.detail.noTruck'));
  if (load.state === 'rejected') return joinDetails(load.truck_plate, load.rejection_reason);
  const time = load.finished_at ? t('orders.detail.finished', { time: formatTime(load.finished_at) }) : dueTime;
  return joinDetails(time, load.truck_plate);
}

/** A load without a truck opens the assignment sheet, if the user may assign; any other opens its details. */
export function OrderLoads({ loads }: { loads: Load[] }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const canAssign = usePermission('loads:write');
  const [isExpanded, setIsExpanded] = useState(false);
  const [loadToAssign, setLoadToAssign] = useState<Load | null>(null);
  const visibleLoads = isExpanded ? loads : loads.slice(0, COLLAPSED_LOAD_COUNT);

  const openLoadDetail = (loadId: string): void => navigation.navigate('LoadDetail', { loadId });
  const renderLoad = (load: Load): ReactNode => {
    const { icon, color } = getLoadAppearance(load);
    const isAssignable = canAssign && load.state === 'planned';
    const pourStart = (loads[0] ?? load).scheduled_at;
    return (
      <ListRow
        key={load.id}
        icon={icon}
        iconColor={color}
        title={joinDetails(t('orders.load', { seq: load.seq }), formatter.formatVolume(load.volume))}
        subtitle={describeLoad(load, (timestamp) => formatTimeNear(timestamp, pourStart, formatter))}
        trailing={
          isAssignable ? <Badge label={t('orders.detail.assign')} color={colors.warning} /> : <LoadBadge load={load} />
        }
        onPress={() => (isAssignable ? setLoadToAssign(load) : openLoadDetail(load.id))}
      />
    );
  };
  return (
    <>
      <SectionTitle title={t('orders.detail.loads')} />
      {visibleLoads.map(renderLoad)}
      {visibleLoads.length < loads.length && (
        <Button
          variant="text"
          label={t('orders.detail.showAllLoads', { loadCount: loads.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {loadToAssign && (
        <AssignmentSheet load={loadToAssign} onClose={() => setLoadToAssign(null)} onOpenLoad={openLoadDetail} />
      )}
    </>
  );
}
