import type { SkippedLoad, Suggestion } from '@pourpace/shared/schemas/dispatch';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/formatter';
import { colors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';
import { describeLoad, formatLoadTitle } from './load-texts';

interface SuggestionRowProps {
  suggestion: Suggestion;
  isSelected: boolean;
  onToggle(): void;
}

export function SuggestionRow({ suggestion, isSelected, onToggle }: SuggestionRowProps): ReactNode {
  const formatter = useFormatter();
  const { load, truck_plate, driver_name } = suggestion;
  const color = isSelected ? colors.accent : colors.mutedText;
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
      <ListRow
        leading={<Icon name={isSelected ? 'checkbox' : 'square-outline'} size={24} color={color} />}
        title={formatLoadTitle(load, formatter)}
        subtitle={joinDetails(formatter.formatVolume(load.volume), driver_name)}
        trailing={<Badge label={truck_plate} color={color} />}
      />
    </Touchable>
  );
}

export function SkippedLoadRow({ skippedLoad, onPress }: { skippedLoad: SkippedLoad; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { load, reason } = skippedLoad;
  return (
    <ListRow
      icon="alert-circle"
      iconColor={colors.warning}
      title={formatLoadTitle(load, formatter)}
      subtitle={describeLoad(load, formatter)}
      onPress={onPress}
    >
      <AppText variant="captionStrong" color={colors.warning}>
        {t(`board.suggestions.reasons.${reason}`)}
      </AppText>
    </ListRow>
  );
}
