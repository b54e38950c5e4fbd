import type { ImportItem, ImportResult } from '@pourpace/shared/schemas/imports';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../i18n/formatter';
import { colors } from '../../theme/theme';
import { FigureTile } from '../ui/Figure';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { QueryList } from '../ui/QueryList';
import { SectionTitle } from '../ui/SectionTitle';
import { EncodingPicker, type EncodingChoice } from './EncodingPicker';
import { canImport, countNewRecords } from './import-summary';
import { ImportErrorRow, ImportItemRow } from './ImportRows';

const NON_ASCII_PATTERN = /[^ -~]/;

type ImportPreviewProps = EncodingChoice & { result: ImportResult };

function findNonAsciiText(items: ImportItem[]): string | undefined {
  return items
    .flatMap(({ name, site }) => (site ? [name, site.name, site.address] : [name]))
    .find((text) => NON_ASCII_PATTERN.test(text));
}

function ErrorSummary({ result: { errors, error_count } }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation();
  const title = t('imports.problemCount', { count: error_count, total: formatNumber(error_count) });
  return (
    <>
      <Notice tone="danger" title={title} message={t('imports.problemsHint')} />
      {errors.length < error_count && <SectionTitle title={t('imports.firstProblems', { count: errors.length })} />}
    </>
  );
}

function ItemSummary({ result, ...encodingChoice }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { items, ignored_columns } = result;
  const { customerCount, siteCount } = countNewRecords(result);
  const sampleText = findNonAsciiText(items);
  return (
    <>
      <Row gap="md">
        <FigureTile
          icon="people"
          color={colors.info}
          label={t('imports.newCustomers')}
          value={formatNumber(customerCount)}
        />
        <FigureTile icon="flag" color={colors.success} label={t('imports.newSites')} value={formatNumber(siteCount)} />
      </Row>
      {!canImport(result) && <Notice tone="success" title={t('imports.nothingNew')} />}
      {ignored_columns.length > 0 && (
        <Notice tone="warning" title={t('imports.ignoredColumns')} message={ignored_columns.join(', ')} />
      )}
      {sampleText ? <EncodingPicker sampleText={sampleText} {...encodingChoice} /> : null}
      <SectionTitle title={t('imports.rowCount', { count: items.length, total: formatNumber(items.length) })} />
    </>
  );
}

/** The file's errors by row or, if it has none, what each row adds. */
export function ImportPreview(props: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { result } = props;
  const hasErrors = result.error_count > 0;
  const entries = hasErrors ? result.errors : result.items;
  const listItems = useMemo(() => entries.map((entry, index) => ({ id: String(index), entry })), [entries]);
  return (
    <QueryList
      query={{ data: listItems, error: null, refetch: () => Promise.resolve() }}
      header={hasErrors ? <ErrorSummary result={result} /> : <ItemSummary {...props} />}
      renderItem={({ entry }) =>
        'reason' in entry ? <ImportErrorRow error={entry} /> : <ImportItemRow item={entry} />
      }
      empty={{ icon: 'document-text-outline', title: t('imports.errorReasons.import_rows_missing') }}
    />
  );
}
