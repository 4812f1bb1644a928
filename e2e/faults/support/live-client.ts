import { randomUUID } from 'node:crypto';
import {
  ChatClient,
  LiveConnection,
  type ConnectionEvent,
} from '@dayline/api-client';
import type { ChatSide } from '@dayline/core';
import type { ServerProcess } from '@dayline/dev/server-process';
import { vi } from 'vitest';
import { WebSocket } from 'ws';
import { createApi } from './shop';

/** As in a browser, an error needs no listener, and `close` follows it. */
class BrowserWebSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', () => undefined);
  }
}

// `LiveConnection` uses the global class, which Node 20 lacks.
vi.stubGlobal('WebSocket', BrowserWebSocket);

export interface LiveClient {
  /** It reconnects until `disconnect`, which the caller must call. */
  connection: LiveConnection;
  chat: ChatClient;
  /** Every event of `connection` so far. */
  events: ConnectionEvent[];
}

/** Opens the apps' own socket and chat client on `server`, and resolves once it is connected. */
export async function connectLiveClient(
  server: ServerProcess,
  token: string,
  side: ChatSide,
): Promise<LiveClient> {
  const connection = new LiveConnection(server.url);
  const chat = new ChatClient({
    api: createApi(server, token),
    connection,
    side,
    createClientId: randomUUID,
  });
  const events: ConnectionEvent[] = [];
  await new Promise<void>((resolve) => {
    connection.subscribe((event) => {
      events.push(event);
      if (event.type === 'connected') resolve();
    });
    connection.connect(token);
  });
  return { connection, chat, events };
}
