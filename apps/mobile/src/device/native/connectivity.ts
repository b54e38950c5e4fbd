import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity';

export function createNetInfoConnectivity(apiUrl: string): Connectivity {
  // By default NetInfo probes a Google host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });
  return {
    addReconnectListener(listener) {
      let wasOnline = true;
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        const isOnline = isConnected !== false && isInternetReachable !== false;
        if (isOnline && !wasOnline) listener();
        wasOnline = isOnline;
      });
    },
  };
}
