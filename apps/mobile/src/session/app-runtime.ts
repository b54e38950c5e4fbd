// The location task shows texts after a background launch, which renders no `App`.
import '../i18n/i18n';
import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceServices } from '../device/device-services';
import { createPublicClient, type ApiClient } from '../services/api-client';
import { createQueryClient } from '../services/query-client';
import { createTracker, type Tracker } from '../tracking/tracker';
import { createAuthManager, type AuthManager } from './auth-manager';

/** The app's state outside React. The screens and the headless location task share one instance. */
export interface AppRuntime {
  apiUrl: string;
  device: DeviceServices;
  publicApi: ApiClient;
  queryClient: QueryClient;
  /** Whether the API answered the latest request. */
  connectionStore: StoreApi<{ isReachable: boolean }>;
  auth: AuthManager;
  tracker: Tracker;
}

export function createAppRuntime(apiUrl: string, device: DeviceServices): AppRuntime {
  const connectionStore = createStore(() => ({ isReachable: true }));
  const publicApi = createPublicClient(apiUrl, (isReachable) => connectionStore.setState({ isReachable }));
  const queryClient = createQueryClient();
  const auth = createAuthManager({ apiUrl, publicApi, device, queryClient });
  return { apiUrl, device, publicApi, queryClient, connectionStore, auth, tracker: createTracker(auth, device) };
}
