import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Runtime } from '@/services/runtime';
import { startLiveUpdates } from './live/live-updates';
import { useIsOnline } from './use-is-online';

/** Keeps the socket open, and the cache following it, while there is a session and a network. */
export function useLiveConnection(runtime: Runtime): void {
  const { connection, sessionStore } = runtime;
  const token = useStore(sessionStore, (session) => session.token);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (token === null || !isOnline) return;
    const stopLiveUpdates = startLiveUpdates(runtime);
    connection.connect(token);
    return () => {
      stopLiveUpdates();
      connection.disconnect();
    };
  }, [runtime, connection, token, isOnline]);

  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (isFocused) connection.checkConnection();
      }),
    [connection],
  );
}
