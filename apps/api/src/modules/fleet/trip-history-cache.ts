import type { Database } from '../../db/database.ts';
import { getTypicalSpeedKmh, type TripHistory } from './eta-estimator.ts';
import { listPlantTrips, listSiteTrips } from './trip-history.queries.ts';

const MAX_AGE_MS = 5 * 60_000;

type RecordQuery<Result> = (companyId: string, recordId: string) => Promise<Result>;

export interface TripHistoryCache {
  getTripHistory(companyId: string, plantId: string, siteId: string): Promise<TripHistory>;
}

/** Keeps each result for `MAX_AGE_MS`. Concurrent callers share one query, and a failure is not kept. */
function cacheResults<Result>(runQuery: RecordQuery<Result>): RecordQuery<Result> {
  const results = new Map<string, Promise<Result>>();
  return (companyId, recordId) => {
    const key = `${companyId}:${recordId}`;
    const cachedResult = results.get(key);
    if (cachedResult) return cachedResult;

    const result = runQuery(companyId, recordId);
    const evictResult = (): boolean => results.delete(key);
    results.set(key, result);
    result.then(() => setTimeout(evictResult, MAX_AGE_MS).unref(), evictResult);
    return result;
  };
}

/** Earlier trips change slowly, so each process reads them once per plant and site, not once per load and request. */
export function createTripHistoryCache(db: Database): TripHistoryCache {
  const getPlantSpeed = cacheResults((companyId, id) => listPlantTrips(db, companyId, id).then(getTypicalSpeedKmh));
  const getSiteTrips = cacheResults((companyId, id) => listSiteTrips(db, companyId, id));
  return {
    async getTripHistory(companyId, plantId, siteId) {
      return {
        typicalSpeedKmh: await getPlantSpeed(companyId, plantId),
        siteTrips: await getSiteTrips(companyId, siteId),
      };
    },
  };
}
