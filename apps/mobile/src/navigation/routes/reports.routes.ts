import type { ScreenComponents } from '../routes';

export type ReportRoutes = {
  Today: undefined;
  Reports: undefined;
};

export const reportScreens: Partial<ScreenComponents<ReportRoutes>> = {};
