import type { Trip } from '@pourpace/shared/schemas/trips';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTripWrites } from '../../hooks/use-trip-writes';
import { ReasonSheet } from '../form/ReasonSheet';
import { Button } from '../ui/Button';

export function RejectLoadButton({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { enqueueRejection } = useTripWrites();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="danger" icon="close-circle-outline" label={t('driver.reject')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ReasonSheet
          destructive
          title={t('driver.rejectTitle')}
          subtitle={t('driver.rejectHint')}
          commonReasons={t('driver.rejectionReasons', { returnObjects: true })}
          confirmLabel={t('driver.confirmRejection')}
          onConfirm={(reason) => enqueueRejection(trip, reason)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
