import { getCoveringPeriod } from '@pourpace/shared/rules/conflicts';
import { suggestTrucks } from '@pourpace/shared/rules/suggestions';
import { MAX_ASSIGNMENT_COUNT, type SuggestionList, type SuggestionQuery } from '@pourpace/shared/schemas/dispatch';
import type { ServerContext } from '../../context.ts';
import { getCompanyRecord } from '../../db/company-records.ts';
import { createSinglePage } from '../../http/pagination.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import type { LoadFilter } from '../loads/loads.queries.ts';
import { getAvailability } from './availability.service.ts';
import { listBoardLoads } from './board.queries.ts';

function createPlannedLoadFilter({ from, to, plant_id }: SuggestionQuery): LoadFilter {
  return (eb) =>
    eb.and([
      eb('loads.state', '=', 'planned'),
      eb('scheduled_at', '>=', from),
      eb('scheduled_at', '<', to),
      ...(plant_id ? [eb('loads.plant_id', '=', plant_id)] : []),
    ]);
}

/** `plant_id` limits the loads; a truck of any plant may be suggested for them. */
export async function listSuggestions(
  context: ServerContext,
  user: CurrentUser,
  query: SuggestionQuery,
): Promise<SuggestionList> {
  const { company_id } = user;
  if (query.plant_id) await getCompanyRecord(context.db, 'plants', { company_id, id: query.plant_id });
  const loads = await listBoardLoads(context.db, company_id, createPlannedLoadFilter(query), MAX_ASSIGNMENT_COUNT);
  if (loads.length === 0) return { ...createSinglePage([]), skipped: [] };

  const { items, skipped } = suggestTrucks(loads, await getAvailability(context, user, getCoveringPeriod(loads)));
  return { ...createSinglePage(items), skipped };
}
