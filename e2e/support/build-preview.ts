import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import express from 'express';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../dev/preview', import.meta.url));

/** Exports the preview and serves it on a free loopback port until the tests end. */
export default async function buildPreview() {
  execSync(`npx expo export --platform web --no-minify --max-workers ${availableParallelism()}`, {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const root = `${PREVIEW_DIRECTORY}/dist`;
  const server = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  return () => void server.close();
}
