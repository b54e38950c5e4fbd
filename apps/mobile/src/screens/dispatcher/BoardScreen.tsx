import { sumVolumes } from '@pourpace/shared/rules/volume';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AttentionRow } from '../../components/board/AttentionRow';
import type { BoardLayout } from '../../components/board/board-layout';
import { BoardDay } from '../../components/board/BoardDay';
import { BoardFilters } from '../../components/board/BoardFilters';
import { useBoardLayout } from '../../components/board/use-board-layout';
import { useNewOrderAction } from '../../components/orders/use-new-order-action';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen, ScreenFooter } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useFormatter } from '../../hooks/use-formatter';
import { usePermission } from '../../hooks/use-session';
import { useToday } from '../../hooks/use-today';
import { formatNumber, type Formatter } from '../../i18n/formatter';
import type { RouteProps } from '../../navigation/routes';
import { spacing } from '../../theme/theme';

/** A load that runs past midnight counts on the day of its scheduled time only. */
function describeProgress({ plantLoads, dayStart }: BoardLayout, { formatVolume }: Formatter): string | undefined {
  const loads = plantLoads.filter((load) => load.scheduled_at >= dayStart && load.state !== 'rejected');
  if (loads.length === 0) return undefined;
  const deliveredVolume = sumVolumes(loads.filter((load) => load.state === 'delivered'));
  return t('format.volumeProgress', {
    delivered: formatNumber(deliveredVolume, 2),
    ordered: formatVolume(sumVolumes(loads)),
  });
}

function NoLoads({ onRefresh }: { onRefresh(): Promise<unknown> }): ReactNode {
  const newOrderAction = useNewOrderAction();
  return (
    <ScrollBody onRefresh={onRefresh}>
      <EmptyState
        icon="calendar-outline"
        title={t('board.noLoads')}
        message={t('board.noLoadsHint')}
        action={newOrderAction}
      />
    </ScrollBody>
  );
}

function NoTrucks(): ReactNode {
  const navigation = useNavigation();
  const canAddTruck = usePermission('settings:write');
  return (
    <View style={styles.banner}>
      <Notice
        tone="info"
        title={t('board.noTrucks')}
        message={t('board.assignment.noTrucks')}
        onPress={canAddTruck ? () => navigation.navigate('Trucks') : undefined}
      />
    </View>
  );
}

function SuggestFooter({ layout, plantId }: { layout: BoardLayout; plantId?: string }): ReactNode {
  const navigation = useNavigation();
  const canAssign = usePermission('loads:write');
  const [firstLoad] = layout.unassignedLoads;
  if (!canAssign || !firstLoad) return null;
  return (
    <ScreenFooter>
      <Button
        icon="flash"
        label={t('board.suggest', { count: layout.unassignedLoads.length })}
        onPress={() => navigation.navigate('Suggestions', { from: firstLoad.scheduled_at, to: layout.dayEnd, plantId })}
      />
    </ScreenFooter>
  );
}

export function BoardScreen({ route, navigation }: RouteProps<'Board'>): ReactNode {
  const formatter = useFormatter();
  const today = useToday();
  const { date = today, plantId, focusTime } = route.params ?? {};
  const layoutQuery = useBoardLayout(date, plantId);
  return (
    <Screen title={t('board.title')} subtitle={layoutQuery.data && describeProgress(layoutQuery.data, formatter)}>
      <BoardFilters
        date={date}
        plantId={plantId}
        // Without a date, the board moves on to the next day at midnight.
        onDateChange={(newDate) =>
          navigation.setParams({ date: newDate === today ? undefined : newDate, focusTime: undefined })
        }
        onPlantChange={(newPlantId) => navigation.setParams({ plantId: newPlantId })}
      />
      <AttentionRow style={styles.banner} />
      <QueryContent key={`${date} ${plantId}`} query={layoutQuery}>
        {(layout) =>
          layout.plantLoads.length === 0 ? (
            <NoLoads onRefresh={layoutQuery.refetch} />
          ) : (
            <>
              {layout.truckRows.length === 0 && <NoTrucks />}
              <BoardDay layout={layout} focusTime={focusTime} />
              <SuggestFooter layout={layout} plantId={plantId} />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
