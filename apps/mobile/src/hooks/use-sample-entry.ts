import { createSampleLabel, planSpecimens, type PlannedSpecimen } from '@pourpace/shared/rules/specimens';
import type { SampleInput, SamplingLoad } from '@pourpace/shared/schemas/samples';
import type { TestStandard } from '@pourpace/shared/schemas/test-standards';
import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { fetchSamplingLoads } from '../services/samples.service';
import type { QueryState } from './query-state';
import { usePendingItems } from './use-queue';
import { useApi, useCompany, useSession } from './use-session';
import { useTestStandards } from './use-test-standards';

/** The list is too long to refetch after every dispatch event, and it already holds the loads of the coming days. */
const LOADS_REFETCH_INTERVAL_MS = 2 * 60_000;

type SampleValues = Omit<SampleInput, 'offline'>;

export interface SampleOptions {
  loads: SamplingLoad[];
  standards: TestStandard[];
}

/** A sample in the offline queue, with the labels and due dates that the server will store. */
export interface QueuedSample extends SampleValues, Pick<SamplingLoad, 'site_name' | 'mix_code' | 'target_slump_mm'> {
  label: string;
  planned_specimens: PlannedSpecimen[];
}

/** The loads and standards of sample entry. While any screen uses this hook, they are kept current on the phone. */
export function useSampleOptions(): QueryState<SampleOptions> {
  const api = useApi();
  const standardsQuery = useTestStandards();
  const loadsQuery = useQuery({
    queryKey: ['sampling-loads'],
    queryFn: () => fetchSamplingLoads(api),
    refetchInterval: LOADS_REFETCH_INTERVAL_MS,
    meta: { persisted: true },
  });
  return {
    data: loadsQuery.data && standardsQuery.data && { loads: loadsQuery.data, standards: standardsQuery.data },
    error: loadsQuery.error ?? standardsQuery.error,
    refetch: () => Promise.all([loadsQuery.refetch(), standardsQuery.refetch()]),
  };
}

export function useEnqueueSample(): (sample: SampleValues, load: SamplingLoad) => Promise<void> {
  const { queue } = useSession();
  return (sample, { ticket_no, site_name }) => {
    const title = t('quality.samples.name', { label: createSampleLabel({ id: sample.id, ticket_no }) });
    return queue.enqueueWrite(
      { type: 'sample', load_id: sample.load_id, body: sample },
      { title, subtitle: site_name },
    );
  };
}

/** Latest first. */
export function useQueuedSamples(): QueuedSample[] {
  const { timezone } = useCompany();
  const options = useSampleOptions().data;
  return usePendingItems('sample')
    .flatMap(({ body }) => {
      const load = options?.loads.find(({ id }) => id === body.load_id);
      const standard = options?.standards.find(({ id }) => id === body.standard_id);
      if (!load || !standard) return [];
      const sample = { ...load, ...body };
      return {
        ...sample,
        label: createSampleLabel(sample),
        planned_specimens: planSpecimens(sample, standard.ages_days, timezone),
      };
    })
    .reverse();
}
