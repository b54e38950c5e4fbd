import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/use-session';
import type { ButtonProps } from '../ui/Button';

/** The button that opens the editor for a new order, or undefined for a role that may not write orders. */
export function useNewOrderAction(): ButtonProps | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!usePermission('orders:write')) return undefined;
  return { icon: 'add', label: t('orders.newOrder'), onPress: () => navigation.navigate('OrderEditor') };
}
