import pg from 'pg';
import { onTestFinished, vi } from 'vitest';
import { queryMaintenanceDatabase, type TemporaryDatabase } from './databases.ts';

export const WAIT_OPTIONS = { timeout: 30_000 };

/** Resolves when every connection to `database` has ended. */
export async function terminateConnections(database: TemporaryDatabase): Promise<void> {
  const { rows } = await queryMaintenanceDatabase(
    'select pid, pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [database.name],
  );
  const pids = `{${rows.map(({ pid }) => pid).join()}}`;
  await vi.waitUntil(async () => {
    const { rowCount } = await queryMaintenanceDatabase('select from pg_stat_activity where pid = any($1)', [pids]);
    return rowCount === 0;
  }, WAIT_OPTIONS);
}

/** Runs `runAction` while `database` has no connection and refuses new ones. */
export async function runDuringOutage<Result>(
  database: TemporaryDatabase,
  runAction: () => PromiseLike<Result>,
): Promise<Result> {
  await queryMaintenanceDatabase(`alter database ${database.name} allow_connections false`);
  try {
    await terminateConnections(database);
    return await runAction();
  } finally {
    await queryMaintenanceDatabase(`alter database ${database.name} allow_connections true`);
  }
}

/** Runs `statement` in a transaction that holds its locks until `commit` or the end of the test. */
export async function startBlockingTransaction(database: TemporaryDatabase, statement: string, values: string[] = []) {
  const client = new pg.Client(database.url);
  // A test may terminate this connection too.
  client.on('error', () => undefined);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query(statement, values);
  return {
    commit: () => client.query('commit'),
    waitForBlockedStatements: (expectedCount = 1) =>
      vi.waitUntil(async () => {
        const { rowCount } = await queryMaintenanceDatabase(
          "select from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'",
          [database.name],
        );
        return rowCount >= expectedCount;
      }, WAIT_OPTIONS),
  };
}
