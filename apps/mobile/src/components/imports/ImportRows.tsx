import type { ImportError, ImportItem } from '@pourpace/shared/schemas/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/formatter';
import { colors, spacing } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';

function OutcomeBadge({ item }: { item: ImportItem }): ReactNode {
  const { t } = useTranslation();
  if (item.adds_customer) return <Badge label={t('imports.outcomes.newCustomer')} color={colors.info} />;
  if (item.adds_site) return <Badge label={t('imports.outcomes.newSite')} color={colors.success} />;
  return <Badge label={t(item.matched_name ? 'imports.outcomes.stored' : 'imports.outcomes.repeated')} />;
}

export function ImportItemRow({ item }: { item: ImportItem }): ReactNode {
  const { t } = useTranslation();
  const { name, matched_name, site } = item;
  const storedAs = matched_name && matched_name !== name && t('imports.storedAs', { name: matched_name });
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(storedAs, item.tax_id, item.phone, item.email)}
      trailing={<OutcomeBadge item={item} />}
    >
      {site && (
        <Row>
          <Icon name="flag" size={16} color={item.adds_site ? colors.success : colors.mutedText} />
          <AppText variant="caption" numberOfLines={2}>
            {joinDetails(site.name, site.address)}
          </AppText>
        </Row>
      )}
    </ListRow>
  );
}

export function ImportErrorRow({ error }: { error: ImportError }): ReactNode {
  const { t } = useTranslation();
  const { value = '', other_row: otherRow = 0 } = error;
  return (
    <Card accessible style={{ gap: spacing.xs }}>
      <AppText variant="captionStrong" color={colors.danger}>
        {joinDetails(t('imports.row', { row: error.row }), error.field && t(`imports.columns.${error.field}`))}
      </AppText>
      <AppText>{t(`imports.rowErrors.${error.reason}`, { value, otherRow })}</AppText>
    </Card>
  );
}
