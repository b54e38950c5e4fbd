import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/shared/test/**/*.test.ts', 'apps/api/test/**/*.test.ts', 'dev/test/**/*.test.ts'],
    globalSetup: 'apps/api/test/support/global-setup.ts',
    // Each test file has its own database and server, so files can share a worker's loaded modules.
    isolate: false,
    // More servers at once could exceed PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 3),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
