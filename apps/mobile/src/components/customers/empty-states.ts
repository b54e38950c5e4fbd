import { t } from 'i18next';
import type { EmptyStateProps } from '../ui/EmptyState';

export function getNoCustomersState(): EmptyStateProps {
  return {
    icon: 'people-outline',
    title: t('masterData.customers.emptyTitle'),
    message: t('masterData.customers.emptyMessage'),
  };
}

export function getNoSitesState(): EmptyStateProps {
  return {
    icon: 'location-outline',
    title: t('masterData.sites.emptyTitle'),
    message: t('masterData.sites.emptyMessage'),
  };
}
