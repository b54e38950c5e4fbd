import { systemClock } from './adapters/clock.ts';
import { createNominatimGeocoder } from './adapters/geocoder.ts';
import { createSmtpMailer } from './adapters/mailer.ts';
import { createWebhookPushSender } from './adapters/push-sender.ts';
import { configSchema, readConfigOrExit } from './config.ts';
import { createDatabase, createPool } from './db/database.ts';
import { migrateDatabase } from './db/migrate.ts';
import { createLogger } from './logger.ts';
import { createServer } from './server.ts';

const config = readConfigOrExit(configSchema);
const logger = createLogger(config.LOG_LEVEL);
const pool = createPool(config.DATABASE_URL, logger);

await migrateDatabase(pool, logger);

const server = await createServer({
  config,
  pool,
  logger,
  clock: systemClock,
  mailer: config.SMTP_URL ? createSmtpMailer(config.SMTP_URL, config.MAIL_FROM) : null,
  geocoder: config.GEOCODER_URL ? createNominatimGeocoder(config.GEOCODER_URL) : null,
  pushSender: config.PUSH_WEBHOOK_URL ? createWebhookPushSender(config.PUSH_WEBHOOK_URL, createDatabase(pool)) : null,
});
logger.info({ host: config.HOST, port: server.port }, 'Server listening');

const signal = await new Promise<NodeJS.Signals>((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
logger.info({ signal }, 'Server shutting down');
await server.close();
await pool.end();
