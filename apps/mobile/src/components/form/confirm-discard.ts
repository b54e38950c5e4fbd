import { t } from 'i18next';
import { requestConfirmation } from '../../store/dialog.store';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: t('form.discardTitle'),
    message: t('form.discardMessage'),
    confirmLabel: t('form.discard'),
    cancelLabel: t('form.keepEditing'),
    destructive: true,
  });
}
