import { ReportsScreen } from '../../screens/manager/ReportsScreen';
import { TodayScreen } from '../../screens/manager/TodayScreen';
import type { ScreenComponents } from '../routes';

export type ReportRoutes = {
  Today: undefined;
  Reports: undefined;
};

export const reportScreens: ScreenComponents<ReportRoutes> = { Today: TodayScreen, Reports: ReportsScreen };
