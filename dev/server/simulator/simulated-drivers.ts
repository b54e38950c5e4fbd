import { signAccessToken } from '../../../apps/api/src/modules/auth/access-tokens.ts';
import { createApiClient, type ApiClient } from '../../../apps/api/test/support/api-client.ts';
import { PLANTS } from '../seed/company-data.ts';
import { DEV_LOGINS } from '../seed/dev-logins.ts';
import type { DevServer } from '../seed/dev-server.ts';

const SEEDED_DRIVER_NAMES = PLANTS.flatMap(({ trucks }) => trucks.map((truck) => truck.driverName));

export interface DriverClient extends ApiClient {
  email: string;
}

/** A client for each active seeded driver. Its token is signed directly, because a developer can change a password. */
export async function createDriverClients({ url, context }: DevServer): Promise<DriverClient[]> {
  const { db, accessTokenKey } = context;
  const drivers = await db
    .selectFrom('users')
    .select(['id', 'email', 'token_version'])
    .where('company_id', '=', db.selectFrom('users').select('company_id').where('email', '=', DEV_LOGINS.admin.email))
    .where('name', 'in', SEEDED_DRIVER_NAMES)
    .where('role', '=', 'driver')
    .where('active', '=', true)
    .execute();
  return Promise.all(
    drivers.map(async ({ id, email, token_version }) => {
      const accessToken = await signAccessToken(accessTokenKey, { sub: id, token_version });
      return { ...createApiClient(url, accessToken), email };
    }),
  );
}
