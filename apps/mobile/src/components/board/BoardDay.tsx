import { isLoadUnstarted } from '@pourpace/shared/rules/order-state';
import type { BoardLoad } from '@pourpace/shared/schemas/dispatch';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAssignLoad, useUnassignLoad } from '../../hooks/use-dispatch';
import { useDevice } from '../../hooks/use-runtime';
import { usePermission } from '../../hooks/use-session';
import { hasErrorCode } from '../../services/api-errors';
import { colors } from '../../theme/theme';
import { showError } from '../ui/Toast';
import { AssignmentSheet } from './AssignmentSheet';
import type { BoardLayout } from './board-layout';
import { BoardGrid } from './BoardGrid';
import type { DropTarget } from './drop-target';
import { showAssignmentResult } from './load-texts';
import { UnassignedSheet } from './UnassignedSheet';

/** The grid, and what a tap or a drop on it does. */
export function BoardDay({ layout, focusTime }: { layout: BoardLayout; focusTime?: string }): ReactNode {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const canAssign = usePermission('loads:write');
  const assignMutation = useAssignLoad();
  const unassignMutation = useUnassignLoad();
  const [selectedLoad, setSelectedLoad] = useState<BoardLoad | null>(null);
  const [isUnassignedOpen, setIsUnassignedOpen] = useState(false);

  const openLoadDetail = useCallback(
    (loadId: string) => {
      setIsUnassignedOpen(false);
      navigation.navigate('LoadDetail', { loadId });
    },
    [navigation],
  );
  const openLoad = useCallback(
    (load: BoardLoad) => {
      if (canAssign && isLoadUnstarted(load.state)) setSelectedLoad(load);
      else openLoadDetail(load.id);
    },
    [canAssign, openLoadDetail],
  );

  /** A drop that cannot be saved as it is opens the sheet, which names the reason and offers alternatives. */
  const dropLoad = (load: BoardLoad, { truck, error }: DropTarget): void => {
    haptics.playFeedback(error ? 'warning' : 'selection');
    if (!truck) return unassignMutation.mutate(load.id, { onSuccess: showAssignmentResult, onError: showError });

    const driver_id = truck.default_driver_id;
    const openSheet = (): void => setSelectedLoad({ ...load, truck_id: truck.id, driver_id });
    if (error || !driver_id) return openSheet();

    const handleSaveError = (saveError: Error): void => {
      if (hasErrorCode(saveError, 'truck_conflict') || hasErrorCode(saveError, 'driver_conflict')) openSheet();
      else showError(saveError);
    };
    assignMutation.mutate(
      { loadId: load.id, truck_id: truck.id, driver_id },
      { onSuccess: showAssignmentResult, onError: handleSaveError },
    );
  };

  return (
    <>
      <BoardGrid
        layout={layout}
        focusTime={focusTime}
        onOpenLoad={openLoad}
        onOpenUnassigned={() => setIsUnassignedOpen(true)}
        onDropLoad={canAssign ? dropLoad : undefined}
      />
      {(assignMutation.isPending || unassignMutation.isPending) && (
        <ActivityIndicator aria-busy size="large" color={colors.accent} style={StyleSheet.absoluteFill} />
      )}
      {isUnassignedOpen && (
        <UnassignedSheet
          loads={layout.unassignedLoads}
          onClose={() => setIsUnassignedOpen(false)}
          onOpenLoad={openLoadDetail}
        />
      )}
      {selectedLoad && (
        <AssignmentSheet load={selectedLoad} onClose={() => setSelectedLoad(null)} onOpenLoad={openLoadDetail} />
      )}
    </>
  );
}
