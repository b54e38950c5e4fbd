import type { TokenPair } from '@pourpace/shared/schemas/auth';
import type { Page } from '@pourpace/shared/schemas/common';
import { createApiClient, getBody, type ApiClient } from '../../../apps/api/test/support/api-client.ts';
import type { TestServer } from '../../../apps/api/test/support/test-server.ts';
import { DEV_PASSWORD } from './dev-logins.ts';

/** A running API. The seed sets its clock back to record what happened earlier. */
export type DevServer = Pick<TestServer, 'url' | 'context' | 'clock'>;

export async function signInDevUser({ url }: DevServer, email: string): Promise<ApiClient> {
  const tokens = await getBody<TokenPair>(createApiClient(url).post('/auth/login', { email, password: DEV_PASSWORD }));
  return createApiClient(url, tokens.access_token);
}

export async function fetchItems<Item>(client: ApiClient, path: string): Promise<Item[]> {
  return (await getBody<Page<Item>>(client.get(path))).items;
}
