import { describe, expect, it } from 'vitest';
import { createTemporaryDatabase } from './support/databases.ts';
import { startServerForFile } from './support/file-server.ts';
import { runProductionProcess } from './support/production-process.ts';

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
});
