import type { BoardLoad } from '@pourpace/shared/schemas/dispatch';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { usePermission } from '../../hooks/use-session';
import { colors } from '../../theme/theme';
import { ListRow } from '../ui/ListRow';
import { QueryList } from '../ui/QueryList';
import { Sheet } from '../ui/Sheet';
import { AssignmentSheet } from './AssignmentSheet';
import { describeLoad, formatLoadTitle } from './load-texts';

/** Lists the unassigned `loads`, including those that are scrolled out of the timeline's view. */
export function UnassignedSheet({ loads, onClose }: { loads: BoardLoad[]; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const canAssign = usePermission('loads:write');
  const [selectedLoad, setSelectedLoad] = useState<BoardLoad | null>(null);

  const openLoadDetail = (load: BoardLoad): void => {
    onClose();
    navigation.navigate('LoadDetail', { loadId: load.id });
  };
  const renderLoad = (load: BoardLoad): ReactNode => (
    <ListRow
      icon="time"
      iconColor={colors.warning}
      title={formatLoadTitle(load, formatter)}
      subtitle={describeLoad(load, formatter)}
      onPress={() => (canAssign ? setSelectedLoad(load) : openLoadDetail(load))}
    />
  );
  return (
    <Sheet fullHeight title={t('board.toAssign')} onClose={onClose}>
      <QueryList
        query={{ data: loads, error: null, refetch: () => Promise.resolve() }}
        renderItem={renderLoad}
        empty={{ icon: 'checkmark-done', color: colors.success, title: t('board.allAssigned') }}
      />
      {selectedLoad && <AssignmentSheet load={selectedLoad} onClose={() => setSelectedLoad(null)} />}
    </Sheet>
  );
}
