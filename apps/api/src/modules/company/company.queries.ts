import type { Company } from '@pourpace/shared/schemas/company';
import type { Database } from '../../db/database.ts';

export function getCompany(db: Database, companyId: string): Promise<Company> {
  return db.selectFrom('companies').selectAll().where('id', '=', companyId).executeTakeFirstOrThrow();
}

/** Serializes changes to company-wide settings. */
export function lockCompany(db: Database, companyId: string): Promise<Company> {
  return db.selectFrom('companies').selectAll().where('id', '=', companyId).forNoKeyUpdate().executeTakeFirstOrThrow();
}
