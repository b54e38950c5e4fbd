import type { ImportResult } from '@pourpace/shared/schemas/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomerImport, type ImportSource } from '../../hooks/use-imports';
import { formatNumber } from '../../i18n/formatter';
import { Button } from '../ui/Button';
import { showError, showToast } from '../ui/Toast';
import { countNewRecords } from './import-summary';

interface ImportButtonProps {
  source: ImportSource;
  onImported(): void;
  /** The stored customers have changed since the preview, and nothing was imported. */
  onRowErrors(): void;
}

export function ImportButton({ source, onImported, onRowErrors }: ImportButtonProps): ReactNode {
  const { t } = useTranslation();
  const customerImport = useCustomerImport({ dryRun: false });

  function handleResult(result: ImportResult): void {
    if (result.error_count > 0) return onRowErrors();
    const { customerCount, siteCount } = countNewRecords(result);
    const counts = { customers: formatNumber(customerCount), sites: formatNumber(siteCount) };
    showToast({ tone: 'success', title: t('imports.finished'), message: t('imports.finishedCounts', counts) });
    onImported();
  }

  return (
    <Button
      fill
      label={t('imports.confirm')}
      icon="checkmark"
      loading={customerImport.isPending}
      onPress={() => customerImport.mutate(source, { onSuccess: handleResult, onError: showError })}
    />
  );
}
