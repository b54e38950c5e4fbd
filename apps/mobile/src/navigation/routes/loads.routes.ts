import { TripStatusesScreen } from '../../screens/admin/TripStatusesScreen';
import { TicketScreen } from '../../screens/common/TicketScreen';
import { LoadDetailScreen } from '../../screens/dispatcher/LoadDetailScreen';
import { TicketFormScreen } from '../../screens/driver/TicketFormScreen';
import type { ScreenComponents } from '../routes';

export type LoadRoutes = {
  LoadDetail: { loadId: string };
  Ticket: { loadId: string };
  TicketForm: { loadId: string };
  TripStatuses: undefined;
};

export const loadScreens: ScreenComponents<LoadRoutes> = {
  LoadDetail: LoadDetailScreen,
  Ticket: TicketScreen,
  TicketForm: TicketFormScreen,
  TripStatuses: TripStatusesScreen,
};
