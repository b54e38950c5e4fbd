import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';
import { createJobLogger } from '../jobs/job-logger.ts';
import { createDatabase } from './database.ts';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, 'migrations');

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter((fileName) => fileName.endsWith('.sql'));
  for (const fileName of fileNames) {
    const statements = await readFile(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8');
    migrations[path.basename(fileName, '.sql')] = {
      async up(db) {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

/** Applies the job queue's and the application's pending migrations. Concurrent callers run one at a time. */
export async function migrateDatabase(pool: pg.Pool, logger: Logger): Promise<void> {
  const db = createDatabase(pool);
  await db.transaction().execute(async (lockTransaction) => {
    await sql`select pg_advisory_xact_lock(hashtext('pourpace.migrate'))`.execute(lockTransaction);
    await runMigrations({ pgPool: pool, logger: createJobLogger(logger) });
    const { error } = await new Migrator({ db, provider: { getMigrations: readMigrations } }).migrateToLatest();
    if (error) throw error;
  });
}
