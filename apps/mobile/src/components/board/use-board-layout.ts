import type { Board } from '@pourpace/shared/schemas/dispatch';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useBoard } from '../../hooks/use-dispatch';
import { useCompany } from '../../hooks/use-session';
import { buildBoardLayout, type BoardLayout } from './board-layout';

/** The layout is the query's selection, so structural sharing keeps the identity of each unchanged row. */
export function useBoardLayout(date: string, plantId: string | undefined): UseQueryResult<BoardLayout> {
  const { timezone } = useCompany();
  const selectLayout = useCallback((board: Board) => buildBoardLayout(board, timezone, plantId), [timezone, plantId]);
  return useBoard(date, selectLayout);
}
