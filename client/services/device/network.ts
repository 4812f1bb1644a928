import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../dependencies';

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability probe calls a Google host, and a shop's server may be on its own network.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      // `isConnected` is null until the first reading.
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false),
      ),
  };
}
