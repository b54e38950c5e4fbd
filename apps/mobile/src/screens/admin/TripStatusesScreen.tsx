import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusListEditor } from '../../components/trip-statuses/StatusListEditor';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { useWorkflow } from '../../hooks/use-trip-statuses';

export function TripStatusesScreen(): ReactNode {
  const { t } = useTranslation();
  const workflowQuery = useWorkflow();
  return (
    <Screen title={t('tripStatuses.title')} subtitle={t('tripStatuses.subtitle')}>
      <QueryContent query={workflowQuery}>
        {(workflow) => <StatusListEditor workflow={workflow} onRefresh={workflowQuery.refetch} />}
      </QueryContent>
    </Screen>
  );
}
