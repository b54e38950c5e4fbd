import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCertificates } from '../../hooks/use-certificates';
import { Notice } from '../ui/Notice';
import { SectionTitle } from '../ui/SectionTitle';
import { CertificateRow } from './CertificateRow';

interface OrderCertificatesProps {
  orderId: string;
  /** The certificate that the screen already shows. */
  excludedId?: string;
}

/** A titled section with the order's certificates, hidden while there are none. */
export function OrderCertificates({ orderId, excludedId }: OrderCertificatesProps): ReactNode {
  const { t } = useTranslation();
  const { data = [], isLoadingError, refetch } = useCertificates({ order_id: orderId });
  if (isLoadingError) {
    return (
      <Notice
        tone="warning"
        title={t('certificates.loadFailed')}
        message={t('certificates.loadFailedHint')}
        onPress={refetch}
      />
    );
  }
  const certificates = data.filter(({ id }) => id !== excludedId);
  if (certificates.length === 0) return null;
  return (
    <>
      <SectionTitle title={t(excludedId ? 'certificates.otherVersions' : 'menu.Certificates')} />
      {certificates.map((certificate) => (
        <CertificateRow key={certificate.id} certificate={certificate} />
      ))}
    </>
  );
}
