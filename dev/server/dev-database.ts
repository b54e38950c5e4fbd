import pg from 'pg';
import { DEV_DATABASE_URL, queryMaintenanceDatabase } from '../../apps/api/test/support/databases.ts';

/** Creates the database that DATABASE_URL names, unless it exists. */
export async function createDevDatabase(): Promise<void> {
  const name = decodeURIComponent(URL.parse(DEV_DATABASE_URL)?.pathname.slice(1) ?? '');
  if (!name) throw new Error('DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE');
  const { rowCount } = await queryMaintenanceDatabase('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    await queryMaintenanceDatabase(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
  }
}
