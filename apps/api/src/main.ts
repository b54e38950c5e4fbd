import { systemClock } from './adapters/clock.ts';
import { createNominatimGeocoder } from './adapters/geocoder.ts';
import { createSmtpMailer } from './adapters/mailer.ts';
import { argon2Hasher } from './adapters/password-hasher.ts';
import { createWebhookPushSender } from './adapters/push-sender.ts';
import { configSchema, readConfigOrExit } from './config.ts';
import { createDatabase, createPool } from './db/database.ts';
import { migrateDatabase } from './db/migrate.ts';
import { verifyConnectionOrExit } from './db/verify-connection.ts';
import { createLogger } from './logger.ts';
import { createServer } from './server.ts';

function exitWithStartupError(error: Error): never {
  console.error(`Cannot start the server: ${error.message}`);
  process.exit(1);
}

const config = readConfigOrExit(configSchema);
const logger = createLogger(config.LOG_LEVEL);
const pool = createPool(config.DATABASE_URL, logger);

await verifyConnectionOrExit(pool);
await migrateDatabase(pool, logger).catch(exitWithStartupError);

const server = await createServer({
  config,
  pool,
  logger,
  clock: systemClock,
  passwordHasher: argon2Hasher,
  mailer: config.SMTP_URL ? createSmtpMailer(config.SMTP_URL, config.MAIL_FROM) : null,
  geocoder: config.GEOCODER_URL ? createNominatimGeocoder(config.GEOCODER_URL) : null,
  pushSender: config.PUSH_WEBHOOK_URL ? createWebhookPushSender(config.PUSH_WEBHOOK_URL, createDatabase(pool)) : null,
}).catch(exitWithStartupError);
const stopSignal = new Promise<NodeJS.Signals>((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
logger.info({ host: config.HOST, port: server.port }, 'Server listening');

logger.info({ signal: await stopSignal }, 'Server shutting down');
await server.close();
await pool.end();
// After a database outage, the libraries' reconnection timers would keep the process running.
process.exit();
