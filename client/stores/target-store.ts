import type { PushData } from '@dayline/core';
import { createStore, type StoreApi } from 'zustand';

interface TargetState {
  /** What a tapped notification or a link leads to, until it has been opened. */
  target: PushData | null;
  setTarget: (target: PushData | null) => void;
}

export type TargetStore = StoreApi<TargetState>;

export function createTargetStore(): TargetStore {
  return createStore<TargetState>((set) => ({
    target: null,
    setTarget: (target) => set({ target }),
  }));
}
