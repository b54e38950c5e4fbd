import { getMinutesBetween } from '@pourpace/shared/rules/time';
import type { AttentionItem, AttentionKind } from '@pourpace/shared/schemas/dispatch';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import type { IconName } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { useAttentionItems } from '../../hooks/use-dispatch';
import { useFormatter } from '../../hooks/use-formatter';
import { useNow } from '../../hooks/use-now';
import { formatDuration, joinDetails, type Formatter } from '../../i18n/formatter';
import { colors } from '../../theme/theme';

const CLOCK_INTERVAL_MS = 15_000;

const APPEARANCE_BY_KIND: Record<AttentionKind, { icon: IconName; color: string }> = {
  override_requested: { icon: 'hand-left', color: colors.accent },
  discharge_limit: { icon: 'hourglass', color: colors.danger },
  order_short: { icon: 'remove-circle', color: colors.danger },
  late_arrival: { icon: 'time', color: colors.warning },
  late_start: { icon: 'time', color: colors.warning },
  location_off: { icon: 'location', color: colors.info },
  position_stale: { icon: 'cloud-offline', color: colors.secondaryText },
};

function describeReason(item: AttentionItem, now: string, { formatTime, formatVolume }: Formatter): string {
  const time = formatTime(item.at);
  const duration = formatDuration(Math.abs(getMinutesBetween(item.at, now)));
  switch (item.kind) {
    case 'override_requested':
      return t('board.attention.override_requested', { driver: item.driver_name, status: item.status_name, time });
    case 'order_short':
      return t('board.attention.order_short', { volume: formatVolume(item.missing_volume), time });
    case 'discharge_limit':
      return t(item.at > now ? 'board.attention.limitNear' : 'board.attention.limitPassed', { duration, time });
    default:
      return t(`board.attention.${item.kind}`, { duration, time });
  }
}

function AttentionItemRow({ item }: { item: AttentionItem }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useNow(CLOCK_INTERVAL_MS);
  const { icon, color } = APPEARANCE_BY_KIND[item.kind];
  const { load } = item;
  const openSubject = (): void => {
    if (item.kind === 'order_short') navigation.navigate('OrderDetail', { orderId: load.order_id });
    else navigation.navigate('LoadDetail', { loadId: load.id });
  };
  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={load.site_name}
      subtitle={joinDetails(
        load.truck_plate ?? t('board.attention.noTruck'),
        t('board.loadReference', { number: load.order_number, seq: load.seq }),
      )}
      onPress={openSubject}
    >
      <AppText variant="captionStrong" color={color}>
        {describeReason(item, now, formatter)}
      </AppText>
    </ListRow>
  );
}

export function AttentionScreen(): ReactNode {
  const itemsQuery = useAttentionItems();
  return (
    <Screen title={t('board.attention.title')} subtitle={t('board.attention.subtitle')}>
      <QueryList
        query={itemsQuery}
        getSectionTitle={(item) => t(`board.attention.kinds.${item.kind}`)}
        renderItem={(item) => <AttentionItemRow item={item} />}
        empty={{
          icon: 'checkmark-done',
          color: colors.success,
          title: t('board.attention.empty'),
          message: t('board.attention.emptyHint'),
        }}
      />
    </Screen>
  );
}
