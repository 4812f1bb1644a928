import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { signIn } from '../test/fixtures/accounts';
import { createConversation, listMessages } from '../test/fixtures/chat';
import { openSocket } from '../test/socket';
import { PING_INTERVAL_MS } from './client-socket';

/** The code of a connection that ends with no close frame. */
const ABNORMAL_CLOSE_CODE = 1006;

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
});

afterEach(() => {
  vi.useRealTimers();
});

describe('a burst of frames', () => {
  const CLIENT_IDS = Array.from({ length: 50 }, (_, index) => `draft-${index}`);

  async function sendBurst({ id: conversationId, customer }) {
    const socket = await openSocket(customer);
    const text = 'x'.repeat(2000);
    for (const clientId of CLIENT_IDS) {
      socket.sendFrame('message.send', { conversationId, clientId, text });
    }
    return socket;
  }

  it('is handled in order', async () => {
    const conversation = await createConversation();

    const socket = await sendBurst(conversation);
    await socket.waitForPong();

    const messages = await listMessages(conversation);
    expect(messages.map(({ clientId }) => clientId)).toEqual(CLIENT_IDS);
  });

  it('is handled in full when the client closes after it', async () => {
    const conversation = await createConversation();
    const ownerSocket = await openSocket(conversation.owner);

    const socket = await sendBurst(conversation);
    socket.webSocket.close();

    await ownerSocket.waitForFrame(
      ({ data }) => data.clientId === CLIENT_IDS.at(-1),
    );
    expect(await listMessages(conversation)).toHaveLength(CLIENT_IDS.length);
  });
});

describe('a client that stops reading', () => {
  it('is dropped', async () => {
    const { webSocket, sendFrame, closeCode } = await openSocket(
      await signIn(),
    );
    webSocket.pause();

    // Each error frame repeats the clientId, which fills the buffers.
    while (webSocket.readyState === webSocket.OPEN) {
      if (webSocket.bufferedAmount === 0)
        sendFrame('message.send', { clientId: 'x'.repeat(60_000) });
      await setImmediate();
    }

    expect(await closeCode).toBe(ABNORMAL_CLOSE_CODE);
  });
});

describe('protocol pings', () => {
  async function advanceTwoIntervals(socket) {
    vi.advanceTimersByTime(PING_INTERVAL_MS);
    await once(socket.webSocket, 'ping');
    // The server reads this ping after the client's pong, if it sent one.
    socket.webSocket.ping();
    await once(socket.webSocket, 'pong');
    vi.advanceTimersByTime(PING_INTERVAL_MS);
  }

  it('keep a client that answers', async () => {
    const socket = await openSocket(await signIn());

    await advanceTwoIntervals(socket);

    expect(await socket.waitForPong()).toEqual({ type: 'pong' });
  });

  it('drop a client that does not answer', async () => {
    const socket = await openSocket(await signIn(), { autoPong: false });

    await advanceTwoIntervals(socket);

    expect(await socket.closeCode).toBe(ABNORMAL_CLOSE_CODE);
  });
});
