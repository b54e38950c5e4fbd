import { t } from 'i18next';
import type { ApiError } from '../../services/api-errors';
import { requestConfirmation } from '../../store/dialog.store';

export function confirmRecordDeletion(name: string): Promise<boolean> {
  return requestConfirmation({
    title: t('masterData.deletion.title', { name }),
    message: t('masterData.deletion.message'),
    confirmLabel: t('common.delete'),
    destructive: true,
  });
}

export function confirmRecordDeactivation(name: string, effectText: string): Promise<boolean> {
  return requestConfirmation({
    title: t('masterData.deactivation.title', { name }),
    message: effectText,
    confirmLabel: t('masterData.deactivate'),
    destructive: true,
  });
}

/** After a `record_in_use` error: says what uses the record, and resolves to whether to deactivate it instead. */
export function offerDeactivation(name: string, { details }: ApiError, effectText: string): Promise<boolean> {
  const usage = t(`masterData.inUse.by.${details.referenced_by}`, { defaultValue: t('masterData.inUse.by.other') });
  return requestConfirmation({
    title: t('masterData.inUse.title', { name }),
    message: t('masterData.inUse.message', { usage, effectText }),
    confirmLabel: t('masterData.deactivate'),
  });
}
