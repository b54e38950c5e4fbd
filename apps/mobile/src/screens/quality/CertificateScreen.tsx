import { buildCertificateDocument } from '@pourpace/shared/documents/certificate-document';
import type { Certificate } from '@pourpace/shared/schemas/certificates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCertificateAppearance } from '../../components/certificates/certificate-appearance';
import { CertificateActions } from '../../components/certificates/CertificateActions';
import { CertificateNotice } from '../../components/certificates/CertificateNotice';
import { DocumentPreview } from '../../components/certificates/DocumentPreview';
import { EvaluationCard } from '../../components/certificates/EvaluationCard';
import { OrderCertificates } from '../../components/certificates/OrderCertificates';
import { SampleRow } from '../../components/quality/SampleRow';
import { Badge } from '../../components/ui/Badge';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useCertificate } from '../../hooks/use-certificates';
import { useSamples } from '../../hooks/use-samples';
import { usePermission } from '../../hooks/use-session';
import { joinDetails } from '../../i18n/formatter';
import type { RouteProps } from '../../navigation/routes';
import { hasErrorCode } from '../../services/api-errors';
import { colors } from '../../theme/theme';

function OrderSamples({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const samples = useSamples({ order_id: orderId }).data;
  if (!samples) return null;
  return (
    <>
      <SectionTitle title={t('menu.Samples')} />
      {samples.map((sample) => (
        <SampleRow key={sample.id} sample={sample} />
      ))}
    </>
  );
}

function CertificateDetails({ certificate }: { certificate: Certificate }): ReactNode {
  const canReadSamples = usePermission('quality:read');
  const { id, order_id, state, content } = certificate;
  const { label, color } = getCertificateAppearance(certificate);
  return (
    <>
      <CertificateNotice certificate={certificate} />
      {state !== 'void' && (
        <EvaluationCard evaluation={content.evaluation} badge={<Badge label={label} color={color} />} />
      )}
      <OrderCertificates orderId={order_id} excludedId={id} />
      <DocumentPreview document={buildCertificateDocument(certificate)} />
      {canReadSamples && <OrderSamples orderId={order_id} />}
    </>
  );
}

export function CertificateScreen({ route }: RouteProps<'Certificate'>): ReactNode {
  const { t } = useTranslation();
  const certificateQuery = useCertificate(route.params.certificateId);
  const certificate = certificateQuery.data;

  // A customer loses access to a certificate when it is voided. The cached copy would still look valid.
  if (hasErrorCode(certificateQuery.error, 'not_found')) {
    return (
      <Screen title={t('certificates.title')}>
        <EmptyState
          icon="ban"
          color={colors.danger}
          title={t('certificates.unavailableTitle')}
          message={t('certificates.unavailableMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={certificate?.number ? t('certificates.name', { number: certificate.number }) : t('certificates.title')}
      subtitle={
        certificate &&
        joinDetails(t('orders.numberedTitle', { number: certificate.order_number }), certificate.site_name)
      }
      footer={certificate && <CertificateActions certificate={certificate} />}
    >
      <QueryContent query={certificateQuery}>
        {(loadedCertificate) => (
          <ScrollBody onRefresh={certificateQuery.refetch}>
            <CertificateDetails certificate={loadedCertificate} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
