import { createApiClient, type ApiClient } from '@dayline/api-client';
import { useSessionStore } from '@/stores/session-store';

export const api: ApiClient = createApiClient({
  baseUrl: location.origin,
  getToken: () => useSessionStore.getState().token,
});
