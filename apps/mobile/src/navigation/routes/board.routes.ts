import type { ScreenComponents } from '../routes';

export type BoardRoutes = {
  Board: { date?: string; plantId?: string } | undefined;
  Attention: undefined;
};

export const boardScreens: Partial<ScreenComponents<BoardRoutes>> = {};
