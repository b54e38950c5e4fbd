import type { Load } from '@pourpace/shared/schemas/loads';
import type { UnfinishedLoadQuery } from '@pourpace/shared/schemas/trucks';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../i18n/formatter';
import { fetchUnfinishedLoads } from '../services/trucks.service';
import { requestConfirmation } from '../store/dialog.store';
import { useFormatter } from './use-formatter';
import { useApi } from './use-session';

const MAX_LISTED_LOAD_COUNT = 8;

interface DeactivationCheck {
  /**
   * Shows the unfinished loads of a truck or driver, and resolves to whether the user confirmed the deactivation.
   * Rejects if the loads cannot be fetched.
   */
  confirmDeactivation(subject: UnfinishedLoadQuery & { name: string }): Promise<boolean>;
}

export function useDeactivationCheck(): DeactivationCheck {
  const { t } = useTranslation();
  const api = useApi();
  const { formatDateTime } = useFormatter();

  function describeLoad(load: Load): string {
    const timing = load.state === 'active' ? t('loadStates.active') : formatDateTime(load.scheduled_at);
    return `${joinDetails(load.site_name, load.order_number)}\n${timing}`;
  }

  function describeLoads(name: string, loads: Load[]): string {
    if (loads.length === 0) return t('masterData.deactivation.noLoads', { name });
    const paragraphs = loads.slice(0, MAX_LISTED_LOAD_COUNT).map(describeLoad);
    const unlistedCount = loads.length - paragraphs.length;
    if (unlistedCount > 0) paragraphs.push(t('masterData.deactivation.moreLoads', { count: unlistedCount }));
    return [t('masterData.deactivation.loads', { name, count: loads.length }), ...paragraphs].join('\n\n');
  }

  return {
    async confirmDeactivation({ name, ...query }) {
      return requestConfirmation({
        title: t('masterData.deactivation.title', { name }),
        message: describeLoads(name, await fetchUnfinishedLoads(api, query)),
        confirmLabel: t('masterData.deactivate'),
        destructive: true,
      });
    },
  };
}
