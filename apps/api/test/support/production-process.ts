import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const PRODUCTION_ENTRY_POINT = fileURLToPath(new URL('../../src/main.ts', import.meta.url));

export interface ServerProcess {
  url: string;
  pid: number;
  /** Resolves to the exit code, which is null if `signal` killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The process inherits no variable, so a developer's .env cannot reach it. */
function spawnEntryPoint(environment: Record<string, string>, entryPoint = PRODUCTION_ENTRY_POINT) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPoint], {
    env: { JWT_SECRET: 'a-test-secret-of-at-least-32-characters', HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  return { child, exitCode: once(child, 'exit').then(([code]) => code) };
}

/** Runs the production entry point with an `environment` that makes it exit by itself. */
export async function runProductionProcess(environment: Record<string, string>) {
  const { child, exitCode } = spawnEntryPoint({ NODE_NO_WARNINGS: '1', ...environment });
  return { stderr: await readText(child.stderr), exitCode: await exitCode };
}

/** Starts `entryPoint` on a free loopback port. */
export async function startProductionProcess(
  environment: Record<string, string>,
  entryPoint?: string,
): Promise<ServerProcess> {
  const { child, exitCode } = spawnEntryPoint(environment, entryPoint);
  child.stderr.pipe(process.stderr);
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
