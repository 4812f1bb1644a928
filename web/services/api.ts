import { createSiteApiClient, type SiteApiClient } from '@dayline/api-client';
import { useSessionStore } from '@/stores/session-store';

export const api: SiteApiClient = createSiteApiClient({
  baseUrl: location.origin,
  getToken: () => useSessionStore.getState().token,
});
