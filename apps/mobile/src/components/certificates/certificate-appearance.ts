import type { CertificateSummary } from '@pourpace/shared/schemas/certificates';
import { t } from 'i18next';
import { colors } from '../../theme/theme';
import type { IconName } from '../ui/Icon';

const APPEARANCE_BY_STATUS = {
  pending: { color: colors.secondaryText, icon: 'hourglass' },
  to_issue: { color: colors.warning, icon: 'create' },
  interim: { color: colors.info, icon: 'document-text' },
  conforming: { color: colors.success, icon: 'ribbon' },
  non_conforming: { color: colors.danger, icon: 'warning' },
  void: { color: colors.mutedText, icon: 'ban' },
} as const;

function getStatus({ state, verdict, requires_manual_issue }: CertificateSummary): keyof typeof APPEARANCE_BY_STATUS {
  if (state === 'void') return 'void';
  if (state === 'pending') return requires_manual_issue ? 'to_issue' : 'pending';
  return verdict ?? 'interim';
}

export function getCertificateAppearance(certificate: CertificateSummary): {
  label: string;
  color: string;
  icon: IconName;
} {
  const status = getStatus(certificate);
  return { ...APPEARANCE_BY_STATUS[status], label: t(`certificates.statuses.${status}`) };
}
