import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme/theme';
import { ListRow } from '../ui/ListRow';

export function MixStrengthRow({ mixId, mixCode }: { mixId: string; mixCode: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="analytics"
      iconColor={colors.teal}
      title={t('quality.mixStrength.title')}
      subtitle={t('quality.mixStrength.openHint', { mix: mixCode })}
      onPress={() => navigation.navigate('MixStrength', { mixId })}
    />
  );
}
