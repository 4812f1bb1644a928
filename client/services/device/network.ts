import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkMonitor } from '../dependencies';

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability probe calls a Google host, and a shop's server may be on its own network.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      // `isConnected` is null until the first reading.
      const unsubscribe = NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false),
      );
      // iOS reports no change that happens while the app is in the background.
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        subscription.remove();
      };
    },
  };
}
