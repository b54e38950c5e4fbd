import { buildCertificateDocument, getCertificateFileName } from '@pourpace/shared/documents/certificate-document';
import { renderHtml } from '@pourpace/shared/documents/render-html';
import type { Certificate, CertificateQuery, CertificateSummary } from '@pourpace/shared/schemas/certificates';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  fetchCertificate,
  fetchCertificates,
  issueCertificate,
  voidCertificate,
} from '../services/certificates.service';
import { usePagedQuery, type PagedQueryResult } from './use-paged-query';
import { useDevice } from './use-runtime';
import { useApi } from './use-session';

export function useCertificates(filter: Partial<CertificateQuery>): PagedQueryResult<CertificateSummary> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['certificates', filter],
    fetchPage: (cursor) => fetchCertificates(api, { ...filter, cursor }),
    meta: { refetchOn: ['dispatch:update'] },
  });
}

export function useCertificate(certificateId: string): UseQueryResult<Certificate> {
  const api = useApi();
  return useQuery({
    queryKey: ['certificates', certificateId],
    queryFn: () => fetchCertificate(api, certificateId),
    meta: { refetchOn: ['dispatch:update'] },
  });
}

export function useIssueCertificate(certificateId: string): UseMutationResult<Certificate, Error, void> {
  const api = useApi();
  return useMutation({ mutationFn: () => issueCertificate(api, certificateId) });
}

export function useVoidCertificate(certificateId: string): UseMutationResult<Certificate, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: (reason) => voidCertificate(api, certificateId, reason) });
}

/** Shares the server's PDF or, for a pending certificate, a preview that the phone renders. */
export function useShareCertificate(): UseMutationResult<void, Error, Certificate> {
  const api = useApi();
  const { files } = useDevice();
  return useMutation({
    async mutationFn(certificate) {
      const bytes = certificate.pdf_path
        ? await api.downloadFile(certificate.pdf_path)
        : await files.renderPdf(renderHtml(buildCertificateDocument(certificate)));
      await files.shareFile({ name: getCertificateFileName(certificate), type: 'pdf', bytes });
    },
    meta: { skipRefetch: true },
  });
}
