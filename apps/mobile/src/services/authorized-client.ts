import type { TokenPair } from '@pourpace/shared/schemas/auth';
import type { AxiosRequestConfig } from 'axios';
import { createApiClient, type ApiClient } from './api-client';
import { hasErrorCode } from './api-errors';

export type AccessLoss = 'invalid_token' | 'no_company_access';

export interface AuthorizedClient extends ApiClient {
  getTokens(): TokenPair;
  /** Concurrent callers share one request. */
  refreshTokens(): Promise<void>;
}

interface AuthorizedClientOptions {
  publicApi: ApiClient;
  initialTokens: TokenPair;
  saveTokens(tokens: TokenPair): Promise<void>;
  /** The server has refused the refresh token or the user. A network failure never calls this. */
  onAccessLost(cause: AccessLoss): void;
}

export function addAccessToken(config: AxiosRequestConfig, { access_token }: TokenPair): AxiosRequestConfig {
  return { ...config, headers: { ...config.headers, Authorization: `Bearer ${access_token}` } };
}

/** A client for one user. On a 401 it refreshes the tokens once and repeats the request. */
export function createAuthorizedClient({
  publicApi,
  initialTokens,
  saveTokens,
  onAccessLost,
}: AuthorizedClientOptions): AuthorizedClient {
  let tokens = initialTokens;
  let runningRefresh: Promise<void> | null = null;

  async function requestNewTokens(): Promise<void> {
    try {
      const newTokens = await publicApi.post<TokenPair>('/auth/refresh', { refresh_token: tokens.refresh_token });
      // Saved before use, because using the new refresh token revokes the stored one.
      await saveTokens(newTokens);
      tokens = newTokens;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_token')) onAccessLost('invalid_token');
      if (hasErrorCode(error, 'no_company_access')) onAccessLost('no_company_access');
      throw error;
    } finally {
      runningRefresh = null;
    }
  }

  function refreshTokens(): Promise<void> {
    runningRefresh ??= requestNewTokens();
    return runningRefresh;
  }

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const usedTokens = tokens;
    try {
      return await publicApi.sendRequest<Body>(addAccessToken(config, usedTokens));
    } catch (error) {
      if (hasErrorCode(error, 'no_company_access')) onAccessLost('no_company_access');
      if (!hasErrorCode(error, 'invalid_token')) throw error;
      if (tokens === usedTokens) await refreshTokens();
      return publicApi.sendRequest<Body>(addAccessToken(config, tokens));
    }
  }

  return { ...createApiClient(sendRequest), getTokens: () => tokens, refreshTokens };
}
