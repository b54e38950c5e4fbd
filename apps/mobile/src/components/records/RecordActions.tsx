import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeleteRecord, useUpdateRecord, type MasterRecord } from '../../hooks/use-records';
import { hasErrorCode } from '../../services/api-errors';
import type { RecordPath } from '../../services/records.service';
import { colors, spacing } from '../../theme/theme';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { showError, showSuccess } from '../ui/Toast';
import { confirmRecordDeactivation, confirmRecordDeletion, offerDeactivation } from './record-confirmations';

interface RecordActionsProps {
  path: RecordPath;
  record: MasterRecord;
  name: string;
  /** Replaces the standard text about the effect of a deactivation. */
  describeDeactivation?(): Promise<string>;
  onDeleted(): void;
}

/** Deactivate or Reactivate, and Delete. Deleting a referenced record offers to deactivate it instead. */
export function RecordActions({ path, record, name, describeDeactivation, onDeleted }: RecordActionsProps): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateRecord(path);
  const deletion = useDeleteRecord(path);

  async function setActive(active: boolean): Promise<void> {
    await update.mutateAsync({ id: record.id, changes: { active } });
    showSuccess(t(active ? 'masterData.wasReactivated' : 'masterData.wasDeactivated', { name }));
  }

  async function getEffectText(): Promise<string> {
    return describeDeactivation?.() ?? t('masterData.deactivation.message');
  }

  async function toggleActive(): Promise<void> {
    if (!record.active) return setActive(true);
    if (await confirmRecordDeactivation(name, await getEffectText())) await setActive(false);
  }

  async function deleteOrDeactivate(): Promise<void> {
    if (!(await confirmRecordDeletion(name))) return;
    try {
      await deletion.mutateAsync(record.id);
      showSuccess(t('masterData.wasDeleted', { name }));
      onDeleted();
    } catch (error) {
      if (!hasErrorCode(error, 'record_in_use') || !record.active) throw error;
      if (await offerDeactivation(name, error, await getEffectText())) await setActive(false);
    }
  }

  return (
    <Row style={styles.actions}>
      <Button
        fill
        variant="secondary"
        icon={record.active ? 'pause-circle-outline' : 'play-circle-outline'}
        label={t(record.active ? 'masterData.deactivate' : 'masterData.reactivate')}
        loading={update.isPending}
        onPress={() => toggleActive().catch(showError)}
      />
      <Button
        fill
        variant="danger"
        icon="trash-outline"
        label={t('common.delete')}
        loading={deletion.isPending}
        onPress={() => deleteOrDeactivate().catch(showError)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.sm, paddingTop: spacing.lg, borderTopWidth: 1, borderColor: colors.border },
});
