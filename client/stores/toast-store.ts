import { createStore, type StoreApi } from 'zustand';

export interface Toast {
  kind: 'success' | 'error';
  message: string;
  /** Adds a Retry button. */
  onRetry?: () => void;
}

export interface ToastState {
  toast: Toast | null;
  showToast: (toast: Toast) => void;
  /** Hides `toast` unless another has replaced it. */
  dismissToast: (toast: Toast | null) => void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set, get) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    dismissToast(toast) {
      if (toast && get().toast === toast) set({ toast: null });
    },
  }));
}
