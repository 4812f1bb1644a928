import { vi } from 'vitest';
import { LiveConnection } from '../live-connection';

/** A `LiveConnection` whose sockets the test opens, closes and feeds. */
export function createFakeConnection() {
  const sockets = [];
  const sentFrames = [];
  const connection = new LiveConnection('https://dayline.example', (url) => {
    sockets.push({
      url,
      send: (text) => sentFrames.push(JSON.parse(text)),
      close: vi.fn(),
    });
    return sockets.at(-1);
  });
  connection.connect('token-1');

  return {
    connection,
    sockets,
    sentFrames,
    openSocket: () => sockets.at(-1).onopen(),
    closeSocket: () => sockets.at(-1).onclose(),
    receiveFrame: (type, data) =>
      sockets.at(-1).onmessage({ data: JSON.stringify({ type, data }) }),
  };
}
