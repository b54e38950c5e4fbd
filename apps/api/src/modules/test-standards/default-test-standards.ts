import type { TestStandardInput } from '@pourpace/shared/schemas/test-standards';
import type { Database } from '../../db/database.ts';

const DEFAULT_TEST_STANDARDS: TestStandardInput[] = [
  { code: 'ASTM C39', specimen: 'cylinder', ages_days: [7, 28], acceptance_pct: 85 },
  { code: 'EN 12390-3', specimen: 'cube', ages_days: [7, 28], acceptance_pct: 85 },
];

export async function insertDefaultTestStandards(db: Database, companyId: string): Promise<void> {
  await db
    .insertInto('test_standards')
    .values(DEFAULT_TEST_STANDARDS.map((standard) => ({ ...standard, company_id: companyId })))
    .execute();
}
