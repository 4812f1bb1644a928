import { once } from 'node:events';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { signIn } from './fixtures/accounts';
import { readBody } from './client';
import { serverUrl } from './test-server';

export function createWebSocket(path, { url = serverUrl, ...options } = {}) {
  const webSocket = new WebSocket(`${url}${path}`, options);
  // A reset is followed by `close`, which is what tests observe.
  webSocket.on('error', () => undefined);
  onTestFinished(() => webSocket.terminate());
  return webSocket;
}

/** Returns the response to an upgrade request. Status 101 has no body. */
export function requestUpgrade(path, options) {
  return new Promise((resolve) => {
    createWebSocket(path, options)
      .on('open', () => resolve({ status: 101 }))
      .on('unexpected-response', async (_request, response) => {
        const { statusCode: status, headers } = response;
        resolve({ status, headers, body: await json(response) });
      });
  });
}

/** Opens a socket of `account` for the current test, and records the frames that it receives. */
export async function openSocket({ token }, options) {
  const webSocket = createWebSocket(`/ws?token=${token}`, options);
  const frames = [];
  webSocket.on('message', (data) => frames.push(JSON.parse(data)));
  const closeCode = new Promise((resolve) => webSocket.on('close', resolve));
  await once(webSocket, 'open');

  async function waitForFrame(isMatch, startIndex = 0) {
    while (!frames.slice(startIndex).some(isMatch)) {
      await once(webSocket, 'message');
    }
    return frames.slice(startIndex).find(isMatch);
  }

  function sendFrame(type, data) {
    webSocket.send(JSON.stringify({ type, data }));
  }

  return {
    webSocket,
    frames,
    closeCode,
    sendFrame,
    waitForFrame,
    /** Returns the `data` of the first frame of `type`. */
    async waitForData(type) {
      const { data } = await waitForFrame((frame) => frame.type === type);
      return data;
    },
    /** Resolves once the server has handled every frame that was sent before. */
    waitForPong() {
      sendFrame('ping');
      return waitForFrame(({ type }) => type === 'pong', frames.length);
    },
  };
}

/** Resolves once the main server has delivered every event so far. */
export async function waitForDeliveries() {
  // Events are delivered in order, so this sign-out closes its socket after all of them.
  const account = await signIn();
  const socket = await openSocket(account);
  await socket.waitForPong();
  await readBody(account.post('/auth/sign-out'));
  await socket.closeCode;
}

/** Returns the `data` of each frame of `type` that the events so far have caused. */
export async function listReceivedData(socket, type) {
  await waitForDeliveries();
  await socket.waitForPong();
  return socket.frames
    .filter((frame) => frame.type === type)
    .map(({ data }) => data);
}

/** Returns the name of an account for each frame of `type` that it receives because of `action`. */
export async function listRecipients(type, accountByName, action) {
  await waitForDeliveries();
  const names = Object.keys(accountByName);
  const sockets = await Promise.all(
    names.map((name) => openSocket(accountByName[name])),
  );
  await action();
  const recipients = [];
  for (const [index, socket] of sockets.entries()) {
    const frames = await listReceivedData(socket, type);
    recipients.push(...frames.map(() => names[index]));
  }
  return recipients;
}
