import { createApiClient, type ApiClient } from '@dayline/api-client';
import type { QueryClient } from '@tanstack/react-query';
import { createSessionStore, type SessionStore } from '@/stores/session-store';
import { createToastStore, type ToastStore } from '@/stores/toast-store';
import type { AppDependencies } from './dependencies';
import { createQueryClient } from './query-client';

/** The dependencies and the long-lived objects that one `App` builds from them. */
export interface Runtime extends AppDependencies {
  api: ApiClient;
  queryClient: QueryClient;
  sessionStore: SessionStore;
  toastStore: ToastStore;
}

export function createRuntime(dependencies: AppDependencies): Runtime {
  const sessionStore = createSessionStore(dependencies.tokenStorage);
  const toastStore = createToastStore();
  const api = createApiClient({
    baseUrl: dependencies.apiUrl,
    adapter: dependencies.httpAdapter,
    getToken: () => sessionStore.getState().token,
  });
  const queryClient = createQueryClient(sessionStore, toastStore);
  return { ...dependencies, api, queryClient, sessionStore, toastStore };
}
