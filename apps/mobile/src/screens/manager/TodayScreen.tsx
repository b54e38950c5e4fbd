import { formatTimestamp } from '@pourpace/shared/rules/time';
import type { OrderQuery } from '@pourpace/shared/schemas/orders';
import type { TodaySummary } from '@pourpace/shared/schemas/reports';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AttentionRow } from '../../components/board/AttentionRow';
import { OrderRow } from '../../components/orders/OrderRow';
import { useNewOrderAction } from '../../components/orders/use-new-order-action';
import { ReportTiles } from '../../components/reports/ReportTiles';
import { DayVolumeCard, TruckStatusCard } from '../../components/reports/TodayCards';
import { SetupChecklist } from '../../components/setup/SetupChecklist';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useOrders } from '../../hooks/use-orders';
import { useReport, useTodaySummary } from '../../hooks/use-reports';
import { useToday } from '../../hooks/use-today';

const MAX_LISTED_ORDER_COUNT = 6;

/** The first few orders that match `filter`, hidden while there are none. */
function OrderSection({ title, filter }: { title: string; filter: Partial<OrderQuery> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: orders = [], hasNextPage } = useOrders({ ...filter, sort: 'asc', limit: MAX_LISTED_ORDER_COUNT });
  if (orders.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      {orders.map((order) => (
        <OrderRow key={order.id} order={order} />
      ))}
      {hasNextPage && (
        <Button variant="text" label={t('reports.today.allOrders')} onPress={() => navigation.navigate('Orders')} />
      )}
    </>
  );
}

function WorkingDay({ summary, today }: { summary: TodaySummary; today: string }): ReactNode {
  const { t } = useTranslation();
  const report = useReport({ from: today, to: today }).data;
  return (
    <>
      <DayVolumeCard summary={summary} />
      <AttentionRow />
      <OrderSection title={t('reports.today.runningPours')} filter={{ state: ['in_progress'] }} />
      <TruckStatusCard summary={summary} />
      <OrderSection title={t('reports.today.laterPours')} filter={{ state: ['confirmed'], from: today, to: today }} />
      {report && <SectionTitle title={t('reports.today.figures')} />}
      {report && <ReportTiles figures={report} />}
    </>
  );
}

function EmptyDay(): ReactNode {
  const { t } = useTranslation();
  const newOrderAction = useNewOrderAction();
  return (
    <>
      <SetupChecklist />
      <AttentionRow />
      <EmptyState
        icon="sunny-outline"
        title={t('reports.today.emptyTitle')}
        message={t('reports.today.emptyMessage')}
        action={newOrderAction}
      />
    </>
  );
}

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const today = useToday();
  const summaryQuery = useTodaySummary();
  return (
    <Screen title={t('menu.Today')} subtitle={formatTimestamp(today, 'utc', 'EEEE d MMMM')}>
      <QueryContent query={summaryQuery}>
        {(summary) => (
          <ScrollBody onRefresh={() => queryClient.invalidateQueries()}>
            {Number(summary.volume) > 0 ? <WorkingDay summary={summary} today={today} /> : <EmptyDay />}
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
