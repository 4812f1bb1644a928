/** Only the account's pages import this module, which keeps it out of the shop page's download. */
import {
  ChatClient,
  LiveConnection,
  type ConnectionEvent,
} from '@dayline/api-client';
import { hasErrorCode } from '@dayline/core';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { persistChatDrafts } from '@/stores/chat-draft-store';
import { subscribeToToken, useSessionStore } from '@/stores/session-store';
import { api } from './api';
import { createClientId } from './client-id';
import { endRefusedSession, queryClient } from './query-client';
import { getAccountKey } from './query-keys';

const liveConnection = new LiveConnection(location.origin);

export const chatClient: ChatClient = new ChatClient({
  api,
  connection: liveConnection,
  side: 'customer',
  createClientId,
});

let isStarted = false;

/** Keeps a socket for each session until the tab closes, so that a message is still sent after its page is left. */
export function startLiveUpdates(): void {
  if (isStarted) return;
  isStarted = true;
  liveConnection.subscribe(handleEvent);
  focusManager.subscribe(checkConnection);
  onlineManager.subscribe(checkConnection);
  subscribeToToken(() => {
    chatClient.eraseThreads();
    connectSession();
  });
  persistChatDrafts(chatClient);
  connectSession();
}

function connectSession(): void {
  const { token } = useSessionStore.getState();
  if (token === null) liveConnection.disconnect();
  else liveConnection.connect(token);
}

/** A phone drops the socket of a hidden or offline tab without closing it. */
function checkConnection(isVisibleOrOnline: boolean): void {
  if (isVisibleOrOnline) liveConnection.checkConnection();
}

function handleEvent({ type }: ConnectionEvent): void {
  switch (type) {
    case 'connected':
    case 'booking.updated':
    case 'message.new':
    case 'message.read':
      void refreshBookings();
      break;
    case 'disconnected':
      checkSession();
  }
}

async function refreshBookings(): Promise<void> {
  const queryKey = getAccountKey('booking');
  const options = { cancelRefetch: false };
  // The response of a request in progress can predate the event, so another request follows it.
  await queryClient.refetchQueries(
    { queryKey, fetchStatus: 'fetching' },
    options,
  );
  await queryClient.invalidateQueries(
    {
      queryKey,
      // Reloading a missing booking would replace its explanation with a skeleton.
      predicate: ({ state }) => !hasErrorCode(state.error, 'not_found'),
    },
    options,
  );
}

/** The server closes the socket of an ended session, and a browser hides the 401 of a handshake. */
function checkSession(): void {
  if (useSessionStore.getState().token === null) return;
  api.getUser().catch(endRefusedSession);
}
