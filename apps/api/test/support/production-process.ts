import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const PRODUCTION_ENTRY_POINT = fileURLToPath(new URL('../../src/main.ts', import.meta.url));

export interface ServerProcess {
  url: string;
  pid: number;
  /** Resolves to the exit code, which is null if `signal` killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts `entryPoint` on a free loopback port. It inherits no variable, so a developer's .env cannot reach it. */
export async function startProductionProcess(
  environment: Record<string, string>,
  entryPoint = PRODUCTION_ENTRY_POINT,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPoint], {
    env: { JWT_SECRET: 'a-test-secret-of-at-least-32-characters', HOST: '127.0.0.1', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const logLines = createInterface(child.stdout);
  for await (const line of logLines) {
    const { msg, port, pid } = JSON.parse(line);
    if (msg !== 'Server listening') continue;
    logLines.close();
    child.stdout.resume();
    return {
      url: `http://127.0.0.1:${port}`,
      pid,
      stop(signal = 'SIGTERM') {
        child.kill(signal);
        return exitCode;
      },
    };
  }
  throw new Error(`${entryPoint} exited with code ${await exitCode} before listening`);
}
