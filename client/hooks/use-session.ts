import { useStore } from 'zustand';
import type { SessionState } from '@/stores/session-store';
import { useRuntime } from './use-runtime';

export function useSession(): SessionState {
  return useStore(useRuntime().sessionStore);
}
