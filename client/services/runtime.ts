import {
  ChatClient,
  createApiClient,
  LiveConnection,
  type ApiClient,
} from '@dayline/api-client';
import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createSessionStore, type SessionStore } from '@/stores/session-store';
import { createTargetStore, type TargetStore } from '@/stores/target-store';
import { createToastStore, type ToastStore } from '@/stores/toast-store';
import { watchAccess } from './access';
import type { AppDependencies } from './dependencies';
import { clearImageCache } from './image-cache';
import { persistChatDrafts } from './offline/chat-drafts';
import { persistOfflineData, restoreOfflineData } from './offline/storage';
import { PushRegistration } from './push-registration';
import { createQueryClient } from './query-client';

/** The dependencies and the long-lived objects that one `App` builds from them. */
export interface Runtime extends AppDependencies {
  api: ApiClient;
  connection: LiveConnection;
  chat: ChatClient;
  pushRegistration: PushRegistration;
  queryClient: QueryClient;
  sessionStore: SessionStore;
  targetStore: TargetStore;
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
  const connection = new LiveConnection(
    dependencies.apiUrl,
    dependencies.createSocket,
  );
  const chat = new ChatClient({
    api,
    connection,
    side: 'shop',
    createClientId: randomUUID,
  });
  const queryClient = createQueryClient();
  const { files } = dependencies;
  watchAccess({ chat, files, queryClient, sessionStore, toastStore });
  return {
    ...dependencies,
    api,
    connection,
    chat,
    pushRegistration: new PushRegistration(api, dependencies.push),
    queryClient,
    sessionStore,
    targetStore: createTargetStore(),
    toastStore,
  };
}

/** Restores the previous launch's session and offline data, and erases any that no session owns. */
export async function restoreRuntime(runtime: Runtime): Promise<void> {
  const { files, sessionStore } = runtime;
  files.clearCache();
  files.deletePhotoCopies();
  await sessionStore.getState().restoreSession();
  if (sessionStore.getState().token === null) clearImageCache();
  await restoreOfflineData(runtime);
  persistOfflineData(runtime);
  persistChatDrafts(runtime);
}
