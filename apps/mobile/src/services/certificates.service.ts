import type { Certificate, CertificateQuery, CertificateSummary } from '@pourpace/shared/schemas/certificates';
import type { Page } from '@pourpace/shared/schemas/common';
import type { ApiClient } from './api-client';

export function fetchCertificates(api: ApiClient, query: Partial<CertificateQuery>): Promise<Page<CertificateSummary>> {
  return api.get('/certificates', query);
}

export function fetchCertificate(api: ApiClient, certificateId: string): Promise<Certificate> {
  return api.get(`/certificates/${certificateId}`);
}

export function issueCertificate(api: ApiClient, certificateId: string): Promise<Certificate> {
  return api.post(`/certificates/${certificateId}/issue`);
}

export function voidCertificate(api: ApiClient, certificateId: string, reason: string): Promise<Certificate> {
  return api.post(`/certificates/${certificateId}/void`, { reason });
}
