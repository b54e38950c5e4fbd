import type { LocationService } from '@pourpace/mobile/src/device/location';
import type { AppRuntime } from '@pourpace/mobile/src/session/app-runtime';

// TODO
export const previewLocation: LocationService = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  getRecentPosition: async () => null,
  getCurrentPosition: () => Promise.reject(new Error('No position is set')),
};

export function mountLocationControls(runtime: AppRuntime): void {
  void runtime;
}
