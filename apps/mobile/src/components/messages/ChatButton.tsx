import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';

/** Opens the order's thread. */
export function ChatButton({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      fill
      variant="secondary"
      icon="chatbubble"
      label={t('loads.openThread')}
      onPress={() => navigation.navigate('Thread', { orderId })}
    />
  );
}
