import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/use-session';
import type { ButtonProps } from '../ui/Button';

/** The button that opens sample entry, or undefined for a role that may not record samples. */
export function useAddSampleAction(): ButtonProps | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!usePermission('quality:write')) return undefined;
  return { icon: 'add', label: t('quality.samples.add'), onPress: () => navigation.navigate('SampleEntry') };
}
