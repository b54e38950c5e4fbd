import type { ApiClient } from './api-client';

const HEALTH_TIMEOUT_MS = 3000;

export function checkServerReachable(api: ApiClient): Promise<boolean> {
  return api.sendRequest({ url: '/health', timeout: HEALTH_TIMEOUT_MS }).then(
    () => true,
    () => false,
  );
}
