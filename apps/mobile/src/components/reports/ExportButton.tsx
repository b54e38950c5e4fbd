import type { ReportQuery } from '@pourpace/shared/schemas/reports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareExport } from '../../hooks/use-reports';
import { colors } from '../../theme/theme';
import { Button } from '../ui/Button';
import { OptionSheet } from '../ui/OptionSheet';
import { showError } from '../ui/Toast';

export function ExportButton({ query }: { query: ReportQuery }): ReactNode {
  const { t } = useTranslation();
  const shareExport = useShareExport(query);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('reports.export')}
        loading={shareExport.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('reports.export')}
          options={[
            {
              id: 'daily',
              icon: 'calendar',
              iconColor: colors.info,
              label: t('reports.dailyExport'),
              description: t('reports.dailyExportHint'),
            },
            {
              id: 'tickets',
              icon: 'receipt',
              iconColor: colors.accent,
              label: t('reports.ticketExport'),
              description: t('reports.ticketExportHint'),
            },
          ]}
          onSelect={(name) => shareExport.mutate(name, { onError: showError })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
