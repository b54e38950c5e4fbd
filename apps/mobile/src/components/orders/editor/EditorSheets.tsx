import { listChangedFields } from '@pourpace/shared/rules/order-changes';
import type { LoadEffects } from '@pourpace/shared/schemas/pour-changes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { LoadEffectList } from '../changes/LoadEffectList';
import { OrderValues } from '../OrderValues';
import type { EditConflict } from './use-order-saving';

interface ReviewSheetProps {
  effects: LoadEffects;
  onApply(): void;
  onClose(): void;
}

export function ReviewSheet({ effects, onApply, onClose }: ReviewSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('orders.editor.reviewTitle')}
      subtitle={t('orders.editor.reviewHint')}
      footer={<Button label={t('orders.editor.applyChanges')} onPress={onApply} />}
      onClose={onClose}
    >
      <LoadEffectList effects={effects} />
    </Sheet>
  );
}

export function ConflictSheet({ conflict, onClose }: { conflict: EditConflict; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { previous, latest } = conflict;
  const message = t(latest.state === 'cancelled' ? 'orders.editor.stateHints.cancelled' : 'orders.conflict.message');
  return (
    <Sheet
      title={t('orders.conflict.title')}
      footer={<Button label={t('orders.conflict.close')} onPress={onClose} />}
      onClose={onClose}
    >
      <Notice tone="warning" title={t('orders.conflict.notSaved')} message={message} />
      <OrderValues
        title={t('orders.conflict.latestValues')}
        order={latest}
        fields={['state', ...listChangedFields(previous, latest)]}
      />
    </Sheet>
  );
}
