import type { TestProject } from 'vitest/node';
import { createPool } from '../../src/db/database.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { createLogger } from '../../src/logger.ts';
import { createTemporaryDatabase } from './databases.ts';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const template = await createTemporaryDatabase();
  const logger = createLogger('silent');
  const pool = createPool(template.url, logger);
  await migrateDatabase(pool, logger);
  await pool.end();
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
