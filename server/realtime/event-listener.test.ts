import { describe, expect, it, vi } from 'vitest';
import { createConversation, sendMessage } from '../test/fixtures/chat';
import { startDatabaseProxy } from '../test/database-proxy';
import { POLL_OPTIONS } from '../test/shop-lock';
import { openSocket, requestUpgrade } from '../test/socket';
import { executeSql, logLines, startSecondServer } from '../test/test-server';

/** Starts a second server behind a database proxy, and opens a customer's socket on it. */
async function startProxiedServer() {
  const conversation = await createConversation();
  const proxy = await startDatabaseProxy();
  const url = await startSecondServer({ databaseUrl: proxy.url });
  const socket = await openSocket(conversation.customer, { url });

  async function getUpgradeStatus() {
    const path = `/ws?token=${conversation.customer.token}`;
    return (await requestUpgrade(path, { url })).status;
  }
  return { conversation, proxy, url, socket, getUpgradeStatus };
}

function terminateNewestListener() {
  return executeSql(
    `select pg_terminate_backend((
       select pid from pg_stat_activity
       where datname = current_database() and application_name = 'live_events'
       order by backend_start desc limit 1
     ))`,
  );
}

describe('a server that loses LISTEN', () => {
  it('closes its sockets with 1013', async () => {
    const { socket } = await startProxiedServer();

    await terminateNewestListener();

    expect(await socket.closeCode).toBe(1013);
  });

  it('refuses upgrades with 503 while it cannot listen', async () => {
    const { proxy, socket, getUpgradeStatus } = await startProxiedServer();
    proxy.resetConnections(/listen live_events/);

    await terminateNewestListener();
    await socket.closeCode;

    expect(await getUpgradeStatus()).toBe(503);
  });

  it('delivers events again after a failed attempt to reconnect', async () => {
    const { conversation, proxy, url, getUpgradeStatus } =
      await startProxiedServer();
    proxy.resetConnections(/listen live_events/);
    await terminateNewestListener();
    await vi.waitUntil(
      () => logLines.join().includes('LISTEN failed'),
      POLL_OPTIONS,
    );

    proxy.restore();
    await vi.waitUntil(
      async () => (await getUpgradeStatus()) === 101,
      POLL_OPTIONS,
    );
    const socket = await openSocket(conversation.customer, { url });
    const message = await sendMessage(conversation.owner, conversation);

    expect(await socket.waitForData('message.new')).toEqual(message);
  });
});

describe('a server that fails to deliver an event', () => {
  it('closes its sockets with 1013', async () => {
    const { conversation, proxy, socket } = await startProxiedServer();
    proxy.resetConnections(/find_message/);

    await sendMessage(conversation.owner, conversation);

    expect(await socket.closeCode).toBe(1013);
  });
});
