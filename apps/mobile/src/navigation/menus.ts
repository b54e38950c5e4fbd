import type { Role } from '@pourpace/shared/schemas/users';
import type { IconName } from '../components/ui/Icon';

/** Each icon has an `-outline` variant, which is shown while its entry is not selected. */
const MENU_ICONS = {
  DriverHome: 'navigate',
  DriverHistory: 'time',
  Today: 'home',
  Board: 'calendar',
  Orders: 'receipt',
  CustomerOrders: 'receipt',
  LiveMap: 'map',
  Messages: 'chatbubbles',
  Customers: 'people',
  MixDesigns: 'layers',
  Tests: 'speedometer',
  Samples: 'flask',
  Certificates: 'ribbon',
  Reports: 'bar-chart',
  Setup: 'settings',
  Notifications: 'notifications',
  Account: 'person-circle',
} as const;

export type MenuRoute = keyof typeof MENU_ICONS;

export function getMenuIcon(route: MenuRoute, isSelected: boolean): IconName {
  return isSelected ? MENU_ICONS[route] : `${MENU_ICONS[route]}-outline`;
}

interface RoleMenu {
  tabs: MenuRoute[];
  /** Listed in the drawer after the tabs, and pushed on the stack. */
  otherScreens: MenuRoute[];
}

export const MENUS_BY_ROLE: Record<Role, RoleMenu> = {
  driver: { tabs: ['DriverHome', 'DriverHistory', 'Messages'], otherScreens: [] },
  dispatcher: {
    tabs: ['Board', 'Orders', 'LiveMap', 'Messages'],
    otherScreens: ['Customers', 'MixDesigns', 'Certificates', 'Reports'],
  },
  customer: { tabs: ['CustomerOrders', 'Certificates', 'Messages'], otherScreens: [] },
  quality: { tabs: ['Tests', 'Samples', 'Certificates'], otherScreens: ['MixDesigns'] },
  manager: {
    tabs: ['Today', 'LiveMap', 'Reports'],
    otherScreens: ['Board', 'Orders', 'Customers', 'MixDesigns', 'Certificates'],
  },
  admin: {
    tabs: ['Today', 'Board', 'Orders', 'Setup'],
    otherScreens: ['LiveMap', 'Messages', 'Customers', 'MixDesigns', 'Tests', 'Samples', 'Certificates', 'Reports'],
  },
};

export const PERSONAL_MENU: MenuRoute[] = ['Notifications', 'Account'];
