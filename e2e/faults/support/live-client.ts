import { randomUUID } from 'node:crypto';
import {
  ChatClient,
  LiveConnection,
  type ConnectionEvent,
  type SocketFactory,
} from '@dayline/api-client';
import type { ChatSide } from '@dayline/core';
import type { ServerProcess } from '@dayline/dev/server-process';
import { WebSocket } from 'ws';
import { createApi } from './shop';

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
  const connection = new LiveConnection(server.url, createSocket);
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

function createSocket(url: string): ReturnType<SocketFactory> {
  // Every error is followed by `close`.
  const socket = new WebSocket(url).on('error', () => undefined);
  // ws implements the browser's interface, but declares event types of its own.
  return socket as unknown as ReturnType<SocketFactory>;
}
