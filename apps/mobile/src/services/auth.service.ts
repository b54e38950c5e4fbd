import type { Login, TokenPair } from '@pourpace/shared/schemas/auth';
import type { Profile } from '@pourpace/shared/schemas/users';
import type { ApiClient } from './api-client';
import { addAccessToken } from './authorized-client';

export function requestTokens(publicApi: ApiClient, login: Login): Promise<TokenPair> {
  return publicApi.post('/auth/login', login);
}

export function revokeTokens(publicApi: ApiClient, { refresh_token }: TokenPair): Promise<void> {
  return publicApi.post('/auth/logout', { refresh_token });
}

export function fetchProfile(api: ApiClient): Promise<Profile> {
  return api.get('/me');
}

/** For tokens that belong to no session yet. */
export function fetchProfileWithTokens(publicApi: ApiClient, tokens: TokenPair): Promise<Profile> {
  return publicApi.sendRequest(addAccessToken({ url: '/me' }, tokens));
}
