import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Runtime } from '@/services/runtime';
import { useIsOnline } from './use-is-online';

/** Keeps the socket open while there is a session and a network. */
export function useLiveConnection({ connection, sessionStore }: Runtime): void {
  const token = useStore(sessionStore, (session) => session.token);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (token === null || !isOnline) return;
    connection.connect(token);
    return () => connection.disconnect();
  }, [connection, token, isOnline]);

  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (isFocused) connection.checkConnection();
      }),
    [connection],
  );
}
