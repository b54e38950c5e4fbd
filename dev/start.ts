// `npm run dev`: prepares the dev database, then runs the API, Metro and the preview until Ctrl-C.
import concurrently from 'concurrently';
import { DEV_API_URL, METRO_PORT, PREVIEW_PORT } from './server/addresses.ts';
import { createDevDatabase } from './server/dev-database.ts';

try {
  await createDevDatabase();
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}

const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

const { result } = concurrently(
  [
    { name: 'api', command: 'tsx watch --clear-screen=false dev/server/main.ts' },
    {
      name: 'phone',
      cwd: 'apps/mobile',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL || DEV_API_URL },
    },
    {
      name: 'preview',
      cwd: 'dev/preview',
      command: `expo start --web --localhost --port ${PREVIEW_PORT}`,
      env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: DEV_API_URL },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
await result.catch(() => process.exit(1));
