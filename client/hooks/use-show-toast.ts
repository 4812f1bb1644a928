import type { Toast } from '@/stores/toast-store';
import { useRuntime } from './use-runtime';

export function useShowToast(): (toast: Toast) => void {
  return useRuntime().toastStore.getState().showToast;
}
