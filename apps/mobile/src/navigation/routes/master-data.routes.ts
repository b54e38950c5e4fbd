import { CustomerDetailScreen } from '../../screens/admin/CustomerDetailScreen';
import { CustomerEditorScreen } from '../../screens/admin/CustomerEditorScreen';
import { CustomerImportScreen } from '../../screens/admin/CustomerImportScreen';
import { CustomersScreen } from '../../screens/admin/CustomersScreen';
import { MixDesignEditorScreen } from '../../screens/admin/MixDesignEditorScreen';
import { MixDesignsScreen } from '../../screens/admin/MixDesignsScreen';
import { PlantEditorScreen } from '../../screens/admin/PlantEditorScreen';
import { PlantsScreen } from '../../screens/admin/PlantsScreen';
import { SiteEditorScreen } from '../../screens/admin/SiteEditorScreen';
import { TestStandardEditorScreen } from '../../screens/admin/TestStandardEditorScreen';
import { TestStandardsScreen } from '../../screens/admin/TestStandardsScreen';
import { TruckEditorScreen } from '../../screens/admin/TruckEditorScreen';
import { TrucksScreen } from '../../screens/admin/TrucksScreen';
import type { ScreenComponents } from '../routes';

export type MasterDataRoutes = {
  Plants: undefined;
  PlantEditor: { plantId: string } | undefined;
  Trucks: undefined;
  TruckEditor: { truckId: string } | undefined;
  Customers: undefined;
  CustomerDetail: { customerId: string };
  /** Saving a new customer opens it, unless `closeAfterSave` is set. */
  CustomerEditor: { customerId?: string; closeAfterSave?: boolean } | undefined;
  CustomerImport: undefined;
  SiteEditor: { customerId: string; siteId?: string };
  MixDesigns: undefined;
  MixDesignEditor: { mixId: string } | undefined;
  TestStandards: undefined;
  TestStandardEditor: { standardId: string } | undefined;
};

export const masterDataScreens: ScreenComponents<MasterDataRoutes> = {
  Plants: PlantsScreen,
  PlantEditor: PlantEditorScreen,
  Trucks: TrucksScreen,
  TruckEditor: TruckEditorScreen,
  Customers: CustomersScreen,
  CustomerDetail: CustomerDetailScreen,
  CustomerEditor: CustomerEditorScreen,
  CustomerImport: CustomerImportScreen,
  SiteEditor: SiteEditorScreen,
  MixDesigns: MixDesignsScreen,
  MixDesignEditor: MixDesignEditorScreen,
  TestStandards: TestStandardsScreen,
  TestStandardEditor: TestStandardEditorScreen,
};
