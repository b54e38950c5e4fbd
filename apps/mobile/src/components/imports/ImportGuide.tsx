import {
  CUSTOMER_COLUMNS,
  IMPORT_COLUMNS,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
  SITE_COLUMNS,
  type ImportColumn,
} from '@pourpace/shared/schemas/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/use-runtime';
import { formatNumber } from '../../i18n/formatter';
import { colors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card, HeroCard } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { ScrollBody } from '../ui/ScrollBody';
import { showError } from '../ui/Toast';

/** With the byte order mark, Excel opens and saves the file as UTF-8. */
const TEMPLATE_TEXT = `\uFEFF${IMPORT_COLUMNS.join(',')}\r\n`;

interface ColumnCardProps {
  title: string;
  hint: string;
  columns: readonly ImportColumn[];
  color: string;
}

function ColumnCard({ title, hint, columns, color }: ColumnCardProps): ReactNode {
  return (
    <Card>
      <Column>
        <AppText variant="subtitle">{title}</AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {hint}
        </AppText>
      </Column>
      <Row style={{ flexWrap: 'wrap' }}>
        {columns.map((column) => (
          <Badge key={column} label={column} color={color} />
        ))}
      </Row>
    </Card>
  );
}

/** How to prepare the file. `refusal` says why the chosen one could not be read. */
export function ImportGuide({ refusal }: { refusal?: string }): ReactNode {
  const { t } = useTranslation();
  const { files } = useDevice();
  const limits = { rowCount: formatNumber(MAX_IMPORT_ROW_COUNT), megabytes: MAX_IMPORT_MEGABYTES };
  const shareTemplate = (): Promise<void> =>
    files
      .shareFile({ name: 'customers', type: 'csv', bytes: new TextEncoder().encode(TEMPLATE_TEXT) })
      .catch(showError);
  return (
    <ScrollBody>
      {refusal ? (
        <Notice tone="danger" title={t('imports.refused')} message={refusal} />
      ) : (
        <HeroCard>
          <AppText variant="title">{t('imports.guideTitle')}</AppText>
          <AppText color={colors.secondaryText}>{t('imports.guideMessage', limits)}</AppText>
        </HeroCard>
      )}
      <ColumnCard
        title={t('imports.customerColumns')}
        hint={t('imports.customerColumnsHint')}
        columns={CUSTOMER_COLUMNS}
        color={colors.info}
      />
      <ColumnCard
        title={t('imports.siteColumns')}
        hint={t('imports.siteColumnsHint')}
        columns={SITE_COLUMNS}
        color={colors.success}
      />
      <Button variant="text" icon="share-outline" label={t('imports.shareTemplate')} onPress={shareTemplate} />
    </ScrollBody>
  );
}
