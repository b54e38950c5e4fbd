import type { ScreenComponents } from '../routes';

export type MasterDataRoutes = {
  Plants: undefined;
  Trucks: undefined;
  Customers: undefined;
  CustomerEditor: { customerId?: string } | undefined;
  SiteEditor: { customerId: string; siteId?: string };
  MixDesigns: undefined;
  TestStandards: undefined;
};

export const masterDataScreens: Partial<ScreenComponents<MasterDataRoutes>> = {};
