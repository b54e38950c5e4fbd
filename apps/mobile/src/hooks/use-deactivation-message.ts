import type { Load } from '@pourpace/shared/schemas/loads';
import type { UnfinishedLoadQuery } from '@pourpace/shared/schemas/trucks';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../i18n/formatter';
import { fetchUnfinishedLoads } from '../services/trucks.service';
import { useFormatter } from './use-formatter';
import { useApi } from './use-session';

const MAX_LISTED_LOAD_COUNT = 8;

/** Returns a function that fetches the unfinished loads of a truck or driver, and resolves to a text that lists them. */
export function useDeactivationMessage(): (name: string, query: UnfinishedLoadQuery) => Promise<string> {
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

  return async (name, query) => describeLoads(name, await fetchUnfinishedLoads(api, query));
}
