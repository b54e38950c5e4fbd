import type { Database } from '../../db/database.ts';

export const insertDefaultTestStandards: (db: Database, companyId: string) => Promise<void> = async () => {}; // TODO
