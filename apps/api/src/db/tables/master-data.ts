import type { CustomerInput } from '@pourpace/shared/schemas/customers';
import type { MixDesignInput } from '@pourpace/shared/schemas/mix-designs';
import type { PlantInput } from '@pourpace/shared/schemas/plants';
import type { SiteInput } from '@pourpace/shared/schemas/sites';
import type { TestStandardInput } from '@pourpace/shared/schemas/test-standards';
import type { TruckInput } from '@pourpace/shared/schemas/trucks';
import type { CompanyTable, InputColumns } from './common.ts';

export interface MasterDataTables {
  plants: CompanyTable & InputColumns<PlantInput>;
  trucks: CompanyTable & InputColumns<TruckInput>;
  customers: CompanyTable & InputColumns<CustomerInput>;
  sites: CompanyTable & InputColumns<SiteInput>;
  mix_designs: CompanyTable & InputColumns<MixDesignInput>;
  test_standards: CompanyTable & InputColumns<TestStandardInput>;
}
