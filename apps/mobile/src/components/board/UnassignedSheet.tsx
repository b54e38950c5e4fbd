import type { BoardLoad } from '@pourpace/shared/schemas/dispatch';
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

interface UnassignedSheetProps {
  loads: BoardLoad[];
  onClose(): void;
  onOpenLoad(loadId: string): void;
}

/** Lists the unassigned `loads`, including those that are scrolled out of the timeline's view. */
export function UnassignedSheet({ loads, onClose, onOpenLoad }: UnassignedSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const canAssign = usePermission('loads:write');
  const [selectedLoad, setSelectedLoad] = useState<BoardLoad | null>(null);

  const renderLoad = (load: BoardLoad): ReactNode => (
    <ListRow
      icon="time"
      iconColor={colors.warning}
      title={formatLoadTitle(load, formatter)}
      subtitle={describeLoad(load, formatter)}
      onPress={() => (canAssign ? setSelectedLoad(load) : onOpenLoad(load.id))}
    />
  );
  return (
    <Sheet fullHeight title={t('board.toAssign')} onClose={onClose}>
      <QueryList
        query={{ data: loads, error: null, refetch: () => Promise.resolve() }}
        renderItem={renderLoad}
        empty={{ icon: 'checkmark-done', color: colors.success, title: t('board.allAssigned') }}
      />
      {selectedLoad && (
        <AssignmentSheet load={selectedLoad} onClose={() => setSelectedLoad(null)} onOpenLoad={onOpenLoad} />
      )}
    </Sheet>
  );
}
