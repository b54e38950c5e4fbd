import type { Certificate } from '@pourpace/shared/schemas/certificates';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIssueCertificate, useShareCertificate, useVoidCertificate } from '../../hooks/use-certificates';
import { usePermission } from '../../hooks/use-session';
import { requestConfirmation } from '../../store/dialog.store';
import { ReasonSheet } from '../form/ReasonSheet';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { showError, showSuccess } from '../ui/Toast';

interface CertificateProps {
  certificate: Certificate;
}

const SHARE_LABEL_KEYS = {
  pending: 'certificates.sharePreview',
  issued: 'certificates.sharePdf',
  void: 'certificates.shareVoidCopy',
} as const;

function ShareButton({ certificate }: CertificateProps): ReactNode {
  const { t } = useTranslation();
  const shareCertificate = useShareCertificate();
  return (
    <Button
      fill
      icon="share-outline"
      variant={certificate.state === 'issued' ? 'primary' : 'secondary'}
      label={t(SHARE_LABEL_KEYS[certificate.state])}
      loading={shareCertificate.isPending}
      onPress={() => shareCertificate.mutate(certificate, { onError: showError })}
    />
  );
}

function IssueButton({ certificate }: CertificateProps): ReactNode {
  const { t } = useTranslation();
  const issueCertificate = useIssueCertificate(certificate.id);
  const { verdict } = certificate.content.evaluation;

  const confirmIssue = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t(verdict ? 'certificates.issueTitle' : 'certificates.interimTitle'),
      message: verdict
        ? t('certificates.issueMessage', { verdict: t(`certificates.statuses.${verdict}`) })
        : t('certificates.interimMessage'),
      confirmLabel: t('certificates.issueConfirm'),
    });
    if (!isConfirmed) return;
    issueCertificate.mutate(undefined, {
      onSuccess: () => showSuccess(t('certificates.issued')),
      onError: showError,
    });
  };
  return (
    <Button
      fill
      icon="ribbon"
      label={t('certificates.issue')}
      loading={issueCertificate.isPending}
      onPress={confirmIssue}
    />
  );
}

function VoidButton({ certificate }: CertificateProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const voidCertificate = useVoidCertificate(certificate.id);
  return (
    <>
      <Button variant="danger" icon="ban" label={t('certificates.void')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ReasonSheet
          destructive
          title={t('certificates.voidTitle')}
          subtitle={t('certificates.voidMessage')}
          commonReasons={t('certificates.voidReasons', { returnObjects: true })}
          confirmLabel={t('certificates.voidConfirm')}
          onConfirm={voidCertificate.mutateAsync}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function CertificateActions({ certificate }: CertificateProps): ReactNode {
  const canWrite = usePermission('quality:write');
  return (
    <Row>
      {canWrite && certificate.state === 'issued' && <VoidButton certificate={certificate} />}
      <ShareButton certificate={certificate} />
      {canWrite && certificate.state === 'pending' && <IssueButton certificate={certificate} />}
    </Row>
  );
}
