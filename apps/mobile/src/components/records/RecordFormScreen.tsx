import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateRecord, useUpdateRecord, type MasterRecord } from '../../hooks/use-records';
import type { RecordPath } from '../../services/records.service';
import { FormScreen } from '../form/FormScreen';
import type { AppForm } from '../form/use-app-form';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { showSuccess } from '../ui/Toast';
import { RecordActions } from './RecordActions';
import { useCloseForm } from './use-close-form';

interface RecordFormScreenProps<Input extends FieldValues, Output extends FieldValues> {
  form: AppForm<Input, Output>;
  path: RecordPath;
  /** Undefined for a new record. */
  record: MasterRecord | undefined;
  /** The record's name, or what a new one is called. */
  title: string;
  subtitle?: string;
  readOnly: boolean;
  describeDeactivation?(): Promise<string>;
  /** Called instead of going back after a new record is saved. */
  onCreated?(record: MasterRecord): void;
  /** Called instead of going back after the record is deleted. */
  onDeleted?(): void;
  children: ReactNode;
}

/** The editor of one record: its fields, Save and, for a stored record, Deactivate and Delete. */
export function RecordFormScreen<Input extends FieldValues, Output extends FieldValues>({
  form,
  path,
  record,
  title,
  subtitle,
  readOnly,
  describeDeactivation,
  onCreated,
  onDeleted,
  children,
}: RecordFormScreenProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const creation = useCreateRecord(path);
  const update = useUpdateRecord(path);
  const closeForm = useCloseForm(form, onDeleted ?? navigation.goBack);

  const saveRecord = form.createSubmitHandler(async (values) => {
    const savedRecord = record
      ? await update.mutateAsync({ id: record.id, changes: values })
      : await creation.mutateAsync(values);
    showSuccess(t('common.saved'));
    if (!record && onCreated) onCreated(savedRecord);
    else navigation.goBack();
  });
  const footer = readOnly ? (
    <Notice tone="info" icon="lock-closed-outline" title={t('masterData.readOnly')} />
  ) : (
    <Button label={t('common.save')} loading={form.formState.isSubmitting} onPress={saveRecord} />
  );
  return (
    <FormProvider {...form}>
      <FormScreen control={form.control} title={title} subtitle={subtitle} footer={footer}>
        {record?.active === false && (
          <Notice tone="warning" title={t('masterData.deactivated')} message={t('masterData.deactivatedMessage')} />
        )}
        {children}
        {record && !readOnly && (
          <RecordActions
            path={path}
            record={record}
            name={title}
            describeDeactivation={describeDeactivation}
            onDeleted={closeForm}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}
