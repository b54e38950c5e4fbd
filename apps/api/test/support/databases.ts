import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import pg from 'pg';

const ENV_FILE = new URL('../../../../.env', import.meta.url);
if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);

/** The dev database. Tests and benchmarks create temporary databases on the same server. */
export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/pourpace_dev';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement in the server's `postgres` maintenance database. */
export async function queryMaintenanceDatabase(statement: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres'), connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(DEV_DATABASE_URL).host} (${message || code}). ` +
        'Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/pourpace_dev for a role that may create databases.',
      { cause: error },
    );
  }
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createTemporaryDatabase(templateName = 'template0'): Promise<TemporaryDatabase> {
  const name = `pourpace_test_${randomBytes(8).toString('hex')}`;
  await queryMaintenanceDatabase(`create database ${name} template ${templateName} encoding 'UTF8'`);
  return {
    name,
    url: getDatabaseUrl(name),
    async drop() {
      await queryMaintenanceDatabase(`drop database ${name} with (force)`);
    },
  };
}
