import type { VolumeUnit } from '@pourpace/shared/schemas/company';
import type { Role } from '@pourpace/shared/schemas/users';
import type { ServerContext } from '../../context.ts';
import { ApiError, createNoCompanyAccessError } from '../../http/api-error.ts';
import { verifyAccessToken } from './access-tokens.ts';

/** A signed-in user. The company fields are null for a first admin before Company setup. */
export interface Account {
  id: string;
  name: string;
  email: string;
  role: Role;
  customer_id: string | null;
  company_id: string | null;
  timezone: string | null;
  volume_unit: VolumeUnit | null;
}

export interface CurrentUser extends Account {
  company_id: string;
  timezone: string;
  volume_unit: VolumeUnit;
}

export function hasCompany(account: Account): account is CurrentUser {
  return account.company_id !== null;
}

/** Reads the account on every call, so that deactivation and role changes apply to the next request. */
export async function authenticateToken(
  { db, accessTokenKey }: Pick<ServerContext, 'db' | 'accessTokenKey'>,
  accessToken: string,
): Promise<Account> {
  const claims = await verifyAccessToken(accessTokenKey, accessToken);
  const account = await db
    .selectFrom('users')
    .leftJoin('companies', 'companies.id', 'users.company_id')
    .select(['users.id', 'users.name', 'email', 'role', 'customer_id', 'company_id', 'active', 'token_version'])
    .select(['timezone', 'volume_unit'])
    .where('users.id', '=', claims.sub)
    .executeTakeFirst();
  if (!account?.active) throw createNoCompanyAccessError();
  if (account.token_version !== claims.token_version)
    throw new ApiError('invalid_token', 'The access token is revoked');
  return account;
}
