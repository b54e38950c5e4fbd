import { parseArgs } from 'node:util';
import { emailSchema } from '@pourpace/shared/schemas/common';
import { systemClock } from './adapters/clock.ts';
import { databaseConfigSchema, readConfigOrExit } from './config.ts';
import { createDatabase, createPool } from './db/database.ts';
import { migrateDatabase } from './db/migrate.ts';
import { verifyConnectionOrExit } from './db/verify-connection.ts';
import { ApiError } from './http/api-error.ts';
import { createLogger } from './logger.ts';
import { createAdminResetCode } from './modules/auth/passwords.service.ts';
import { inviteFirstAdmin } from './modules/users/invitations.service.ts';

const { values } = parseArgs({
  options: { email: { type: 'string' }, 'reset-password': { type: 'boolean' } },
  strict: false,
});
const email = emailSchema.safeParse(values.email);
if (!email.success) {
  console.error('--email must be an email address. Usage: npm run create-admin -- --email ADDRESS [--reset-password]');
  process.exit(1);
}

const logger = createLogger('warn');
const pool = createPool(readConfigOrExit(databaseConfigSchema).DATABASE_URL, logger);
await verifyConnectionOrExit(pool);
try {
  await migrateDatabase(pool, logger);
  const createCode = values['reset-password'] ? createAdminResetCode : inviteFirstAdmin;
  const linkText = values['reset-password'] ? 'Forgot password?' : 'Enter your invitation code';
  const code = await createCode(createDatabase(pool), email.data, systemClock.getNow());
  console.log(`In the app, ${email.data} chooses "${linkText}" and types:\n${code}`);
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await pool.end();
}
