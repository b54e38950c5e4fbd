import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/use-runtime';
import { formatDistance } from '../../i18n/formatter';
import { findPosition } from '../../tracking/find-position';
import { Button } from '../ui/Button';
import { showError, showToast } from '../ui/Toast';
import { useSetPin } from './pin-form';

/** The smallest geofence radius: a less accurate fix can put the real place outside the circle. */
const MAX_SILENT_ACCURACY_METERS = 50;

export function CurrentLocationButton(): ReactNode {
  const { t } = useTranslation();
  const { location } = useDevice();
  const setPin = useSetPin();
  const [isLocating, setIsLocating] = useState(false);

  async function movePinToDevice(): Promise<void> {
    if ((await location.requestPermission()) === 'denied') {
      return showToast({ tone: 'danger', title: t('masterData.pins.locationDenied') });
    }
    const position = await findPosition(location);
    if (!position) return showToast({ tone: 'danger', title: t('masterData.pins.noPosition') });

    setPin(position);
    const accuracy = position.accuracy_m ?? 0;
    if (accuracy > MAX_SILENT_ACCURACY_METERS) {
      showToast({ tone: 'info', title: t('masterData.pins.inaccurate', { distance: formatDistance(accuracy) }) });
    }
  }

  async function locateDevice(): Promise<void> {
    setIsLocating(true);
    await movePinToDevice().catch(showError);
    setIsLocating(false);
  }

  return (
    <Button
      fill
      variant="secondary"
      icon="locate"
      label={t('masterData.pins.myLocation')}
      loading={isLocating}
      onPress={locateDevice}
    />
  );
}
