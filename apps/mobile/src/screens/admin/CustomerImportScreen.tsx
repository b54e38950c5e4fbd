import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '@pourpace/shared/schemas/imports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportButton } from '../../components/imports/ImportButton';
import { ImportGuide } from '../../components/imports/ImportGuide';
import { ImportPreview } from '../../components/imports/ImportPreview';
import { canImport } from '../../components/imports/import-summary';
import { Button } from '../../components/ui/Button';
import { ErrorState } from '../../components/ui/EmptyState';
import { Row } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { showError } from '../../components/ui/Toast';
import { useCustomerImport, type ImportSource } from '../../hooks/use-imports';
import { useDevice } from '../../hooks/use-runtime';
import { describeError } from '../../i18n/describe-error';
import type { RouteProps } from '../../navigation/routes';
import { NetworkError } from '../../services/api-errors';

export function CustomerImportScreen({ navigation }: RouteProps<'CustomerImport'>): ReactNode {
  const { t } = useTranslation();
  const { files } = useDevice();
  const [source, setSource] = useState<ImportSource>();
  const preview = useCustomerImport({ dryRun: true });

  function previewSource(newSource: ImportSource): void {
    setSource(newSource);
    if (newSource.file.sizeBytes > MAX_IMPORT_BYTES) preview.reset();
    else preview.mutate(newSource);
  }

  async function pickFile(): Promise<void> {
    const file = await files.pickFile().catch(showError);
    if (file) previewSource({ file });
  }

  function renderContent(): ReactNode {
    if (!source) return <ImportGuide />;
    if (source.file.sizeBytes > MAX_IMPORT_BYTES) {
      return <ImportGuide refusal={t('imports.tooLarge', { megabytes: MAX_IMPORT_MEGABYTES })} />;
    }
    if (preview.error instanceof NetworkError) {
      return <ErrorState error={preview.error} onRetry={() => previewSource(source)} />;
    }
    if (preview.error) return <ImportGuide refusal={describeError(preview.error)} />;
    if (!preview.data) return <Skeleton />;
    return (
      <ImportPreview
        result={preview.data}
        encoding={source.encoding}
        onSelectEncoding={(encoding) => previewSource({ ...source, encoding })}
      />
    );
  }

  const footer =
    source && preview.data && canImport(preview.data) ? (
      <Row>
        <Button variant="secondary" label={t('imports.otherFile')} onPress={pickFile} />
        <ImportButton source={source} onImported={navigation.goBack} onRowErrors={() => previewSource(source)} />
      </Row>
    ) : (
      <Button label={t('imports.chooseFile')} icon="folder-open-outline" onPress={pickFile} />
    );
  return (
    <Screen title={t('imports.title')} subtitle={source?.file.name ?? t('imports.subtitle')} footer={footer}>
      {renderContent()}
    </Screen>
  );
}
