import { create } from 'zustand';
import { persist } from 'zustand/middleware';

const STORAGE_KEY = 'session';

export const useSessionStore = create(
  persist<{ token: string | null }>(() => ({ token: null }), {
    name: STORAGE_KEY,
  }),
);

export function startSession(token: string): void {
  useSessionStore.setState({ token });
}

export function endSession(): void {
  useSessionStore.setState({ token: null });
}

/** Calls `listener` whenever a session starts or ends. */
export function subscribeToToken(listener: () => void): void {
  useSessionStore.subscribe(({ token }, previousSession) => {
    if (token !== previousSession.token) listener();
  });
}

// Signing in or out in one tab applies to the others.
addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEY) void useSessionStore.persist.rehydrate();
});
