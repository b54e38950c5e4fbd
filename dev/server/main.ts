// The dev entry point of the API: the real server with stand-ins for mail, push, geocoding and single sign-on.
import { argon2Hasher } from '../../apps/api/src/adapters/password-hasher.ts';
import { configSchema, readConfigOrExit } from '../../apps/api/src/config.ts';
import { createPool } from '../../apps/api/src/db/database.ts';
import { migrateDatabase } from '../../apps/api/src/db/migrate.ts';
import { createLogger } from '../../apps/api/src/logger.ts';
import { createServer } from '../../apps/api/src/server.ts';
import { createAdjustableClock } from '../../apps/api/test/support/adjustable-clock.ts';
import { DEV_DATABASE_URL } from '../../apps/api/test/support/databases.ts';
import { fakeGeocoder } from '../../apps/api/test/support/fake-geocoder.ts';
import { API_PORT, DEV_API_URL, METRO_PORT, PREVIEW_PORT } from './addresses.ts';
import { consoleMailer } from './console-mailer.ts';
import { createRecordingPushSender } from './recording-push-sender.ts';
import { DEV_LOGINS, DEV_PASSWORD } from './seed/dev-logins.ts';
import { seedDevData } from './seed/seed-dev-data.ts';
import { startSimulator } from './simulator/simulator.ts';
import { startDevSsoProvider } from './sso-provider.ts';

process.env.DATABASE_URL = DEV_DATABASE_URL;
process.env.PORT = API_PORT;
process.env.HOST ||= '127.0.0.1';
process.env.JWT_SECRET ||= 'a-dev-secret-that-protects-no-real-data';
process.env.LOG_LEVEL ||= 'warn';
process.env.PUBLIC_URL ||= DEV_API_URL;
process.env.SSO_PROVIDERS ||= await startDevSsoProvider(process.env.PUBLIC_URL);

const config = readConfigOrExit(configSchema);
const logger = createLogger(config.LOG_LEVEL);
const pool = createPool(config.DATABASE_URL, logger);
const clock = createAdjustableClock();
await migrateDatabase(pool, logger);

const { context } = await createServer({
  config,
  pool,
  logger,
  clock,
  passwordHasher: argon2Hasher,
  mailer: consoleMailer,
  geocoder: fakeGeocoder,
  pushSender: createRecordingPushSender(),
});
const server = { url: `http://${config.HOST === '0.0.0.0' ? '127.0.0.1' : config.HOST}:${API_PORT}`, context, clock };
await seedDevData(server);
await startSimulator(server);

const loginLines = Object.entries(DEV_LOGINS).map(([role, { email }]) => `  ${role.padEnd(12)}${email}`);
console.log(`
Pourpace is running.
  Preview     http://localhost:${PREVIEW_PORT}   (one browser tab per role)
  API         ${DEV_API_URL}
  Metro       http://localhost:${METRO_PORT}   (for a development build on a phone)

Test logins, with the password ${DEV_PASSWORD}
${loginLines.join('\n')}
`);
