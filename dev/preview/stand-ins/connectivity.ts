import type { Connectivity } from '@pourpace/mobile/src/device/connectivity';

export const browserConnectivity: Connectivity = {
  addReconnectListener(listener) {
    window.addEventListener('online', listener);
    return () => window.removeEventListener('online', listener);
  },
};
