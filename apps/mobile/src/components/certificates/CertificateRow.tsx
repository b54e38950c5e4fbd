import type { CertificateSummary } from '@pourpace/shared/schemas/certificates';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/formatter';
import { colors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { getCertificateAppearance } from './certificate-appearance';

interface CertificateRowProps {
  certificate: CertificateSummary;
  /** For a list that spans several orders. */
  showsOrder?: boolean;
}

export function CertificateRow({ certificate, showsOrder }: CertificateRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatter();
  const { id, number, issued_at, created_at, site_name, mix_code, order_number } = certificate;
  const { label, color, icon } = getCertificateAppearance(certificate);
  const numberText = number ? t('certificates.number', { number }) : t('certificates.notIssued');
  const dateText = formatDay(issued_at ?? created_at);
  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={showsOrder ? site_name : numberText}
      subtitle={showsOrder ? numberText : dateText}
      trailing={<Badge label={label} color={color} />}
      onPress={() => navigation.dispatch(StackActions.push('Certificate', { certificateId: id }))}
    >
      {showsOrder && (
        <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
          {joinDetails(dateText, t('orders.numberedTitle', { number: order_number }), mix_code)}
        </AppText>
      )}
    </ListRow>
  );
}
