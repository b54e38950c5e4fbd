import type { Certificate } from '@pourpace/shared/schemas/certificates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';

/** Why the certificate is not a valid, final one, and what happens next. */
export function CertificateNotice({ certificate }: { certificate: Certificate }): ReactNode {
  const { t } = useTranslation();
  const { state, void_reason, outdated, requires_manual_issue, replaces_number, content } = certificate;
  const count = content.evaluation.outstanding_count;

  if (void_reason !== null)
    return <Notice tone="danger" icon="ban" title={t('certificates.voidNotice')} message={void_reason} />;
  if (outdated)
    return <Notice tone="warning" title={t('certificates.outdated')} message={t('certificates.outdatedHint')} />;
  if (state === 'issued') return null;
  if (requires_manual_issue && replaces_number !== null) {
    const message = t('certificates.manualIssueHint', { number: replaces_number });
    return <Notice tone="warning" title={t('certificates.manualIssue')} message={message} />;
  }
  return count > 0 ? (
    <Notice tone="info" title={t('certificates.waiting', { count })} message={t('certificates.waitingHint')} />
  ) : (
    <Notice tone="warning" title={t('certificates.noResults')} message={t('certificates.noResultsHint')} />
  );
}
