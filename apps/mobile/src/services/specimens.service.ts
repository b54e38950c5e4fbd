import type { Page } from '@pourpace/shared/schemas/common';
import type { DueCounts, ResultInput, Specimen, SpecimenQuery } from '@pourpace/shared/schemas/specimens';
import type { ApiClient } from './api-client';

export function fetchSpecimens(api: ApiClient, query: Partial<SpecimenQuery>): Promise<Page<Specimen>> {
  return api.get('/specimens', query);
}

export function fetchDueCounts(api: ApiClient): Promise<DueCounts> {
  return api.get('/specimens/due-counts');
}

export function saveResult(api: ApiClient, specimenId: string, result: ResultInput): Promise<Specimen> {
  return api.put(`/specimens/${specimenId}/result`, result);
}

export function voidSpecimen(api: ApiClient, specimenId: string, reason: string): Promise<Specimen> {
  return api.post(`/specimens/${specimenId}/void`, { reason });
}
