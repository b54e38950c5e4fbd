import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { useAttentionItems } from '../../hooks/use-dispatch';
import { joinDetails } from '../../i18n/formatter';
import { colors } from '../../theme/theme';
import { ListRow } from '../ui/ListRow';

/** As many kinds as fit on one line of a small phone. */
const MAX_NAMED_KIND_COUNT = 2;

/** A summary that opens the Attention screen. It renders nothing while nothing needs attention. */
export function AttentionRow({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: items = [] } = useAttentionItems();
  if (items.length === 0) return null;

  const kindLabels = [...new Set(items.map((item) => t(`board.attention.kinds.${item.kind}`)))];
  return (
    <View style={style}>
      <ListRow
        icon="alert-circle"
        iconColor={colors.warning}
        title={t('board.attention.count', { count: items.length })}
        subtitle={joinDetails(
          ...kindLabels.slice(0, MAX_NAMED_KIND_COUNT),
          kindLabels.length > MAX_NAMED_KIND_COUNT && '…',
        )}
        onPress={() => navigation.navigate('Attention')}
      />
    </View>
  );
}
