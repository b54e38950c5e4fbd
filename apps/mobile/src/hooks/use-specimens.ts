import type { DueCounts, ResultInput, Specimen, SpecimenState } from '@pourpace/shared/schemas/specimens';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { fetchDueCounts, fetchSpecimens, saveResult, voidSpecimen } from '../services/specimens.service';
import { usePagedQuery, type PagedQueryResult } from './use-paged-query';
import { useApi } from './use-session';

export function useSpecimens(state: SpecimenState): PagedQueryResult<Specimen> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['specimens', state],
    fetchPage: (cursor) => fetchSpecimens(api, { state, cursor }),
    meta: { refetchOn: ['dispatch:update'] },
  });
}

export function useDueCounts(): UseQueryResult<DueCounts> {
  const api = useApi();
  return useQuery({
    queryKey: ['specimens', 'due-counts'],
    queryFn: () => fetchDueCounts(api),
    meta: { refetchOn: ['dispatch:update'] },
  });
}

export function useSaveResult(specimenId: string): UseMutationResult<Specimen, Error, ResultInput> {
  const api = useApi();
  return useMutation({ mutationFn: (result) => saveResult(api, specimenId, result) });
}

export function useVoidSpecimen(specimenId: string): UseMutationResult<Specimen, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: (reason) => voidSpecimen(api, specimenId, reason) });
}
