import type { ScreenComponents } from '../routes';

export type LoadRoutes = {
  LoadDetail: { loadId: string };
  Ticket: { loadId: string };
  TripStatuses: undefined;
};

export const loadScreens: Partial<ScreenComponents<LoadRoutes>> = {};
