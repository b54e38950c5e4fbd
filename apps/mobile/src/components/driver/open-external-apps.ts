import type { Coordinates } from '@pourpace/shared/schemas/common';
import { openURL } from 'expo-linking';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { showToast } from '../ui/Toast';

export function openDirections({ lat, lng }: Coordinates): void {
  const url = Platform.OS === 'ios' ? `maps://?daddr=${lat},${lng}&dirflg=d` : `geo:${lat},${lng}?q=${lat},${lng}`;
  openURL(url).catch(() => showToast({ tone: 'danger', title: t('driver.noMapsApp') }));
}

export function openDialer(phoneNumber: string): void {
  // In "+44 (0)161 ...", the 0 is dialled only without the country code.
  const digits = phoneNumber.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');
  openURL(`tel:${digits}`).catch(() => showToast({ tone: 'danger', title: t('driver.cannotCall', { phoneNumber }) }));
}
