import { describe, expect, it, onTestFinished } from 'vitest';
import { createFirstAdmin } from './support/company-fixture.ts';
import { createTemporaryDatabase } from './support/databases.ts';
import { startServerForFile } from './support/file-server.ts';
import { runProductionProcess, startProductionProcess } from './support/production-process.ts';

const server = await startServerForFile();

describe('the production entry point', () => {
  it('names each missing or invalid variable', async () => {
    const { exitCode, stderr } = await runProductionProcess({ JWT_SECRET: 'short', PORT: 'eighty' });

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^Invalid configuration.*DATABASE_URL.*JWT_SECRET.*PORT\n$/s);
  });

  it('reports an unreachable database in one line', async () => {
    const database = await createTemporaryDatabase();
    await database.drop();

    const result = await runProductionProcess({ DATABASE_URL: database.url });

    expect(result).toEqual({ exitCode: 1, stderr: expect.stringMatching(/^Cannot connect .* DATABASE_URL: .+\n$/) });
  });

  it('reports a port that is in use in one line', async () => {
    const result = await runProductionProcess({ DATABASE_URL: server.database.url, PORT: new URL(server.url).port });

    expect(result).toEqual({ exitCode: 1, stderr: expect.stringMatching(/^Cannot start .*EADDRINUSE.*\n$/) });
  });

  it('hashes passwords with Argon2id at 19 MiB and two passes', async () => {
    const { url, stop } = await startProductionProcess({ DATABASE_URL: server.database.url });
    onTestFinished(() => stop());

    const { id } = await createFirstAdmin({ ...server, url });

    const user = await server.context.db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
    expect(user.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
  });
});
