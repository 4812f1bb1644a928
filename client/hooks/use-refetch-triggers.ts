import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { NetworkMonitor } from '@/services/dependencies';

/** Makes stale queries refetch on reconnect and when the app returns to the foreground. */
export function useRefetchTriggers(network: NetworkMonitor): void {
  useEffect(
    () => network.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
