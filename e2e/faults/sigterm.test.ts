import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import { SOCKET_PATH } from '@dayline/core';
import { createDeployment } from '@dayline/dev/deployment';
import { stopServerProcess } from '@dayline/dev/server-process';
import { startTcpProxy } from '@dayline/server/test/tcp-proxy';
import { startGorushStandIn } from '@dayline/server/test/push-gateway';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { WebSocket } from 'ws';
import { bookAsNewCustomer } from './support/customer-bookings';
import {
  listDueJobs,
  listRecipients,
  registerOwnerDevice,
  startStalledInbox,
  WAIT_OPTIONS,
  waitForDueJobs,
  waitForNotifications,
} from './support/notifications';
import { createPublishedShop, OWNER_EMAIL } from './support/shop';

/** Resolves once the server has read the headers. The caller sends the body. */
async function startRequest(method, url, token, contentType) {
  const request = createRequest(url, {
    method,
    agent: new Agent({ keepAlive: true }),
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': contentType,
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');
  return request;
}

async function openSocket({ port }, token) {
  const socket = new WebSocket(
    `ws://127.0.0.1:${port}${SOCKET_PATH}?token=${token}`,
  );
  await once(socket, 'open');
  return socket;
}

function listLogMessages({ logLines }) {
  return logLines.map((line) => JSON.parse(line).msg);
}

describe.concurrent(
  'SIGTERM during a request, a job and an open socket',
  () => {
    let deployment;
    let inbox;
    let server;
    let closeCode;
    let connectionError;
    let response;

    beforeAll(async () => {
      deployment = await createDeployment();
      inbox = await startStalledInbox();
      server = await deployment.startServer({ SMTP_URL: inbox.url });
      const shop = await createPublishedShop({ ...deployment, inbox }, server);
      await bookAsNewCustomer(deployment, server, shop);
      await waitForNotifications(inbox, 2);
      const socket = await openSocket(server, shop.ownerToken);
      const request = await startRequest(
        'PATCH',
        `${server.url}/shops/${shop.id}`,
        shop.ownerToken,
        'application/json',
      );

      server.child.kill('SIGTERM');

      [closeCode] = await once(socket, 'close');
      [connectionError] = await once(
        createRequest(server.url, { agent: false }).end(),
        'error',
      );
      request.end(JSON.stringify({ name: 'Juniper & Co' }));
      [response] = await once(request, 'response');
      inbox.resumeReplies();
      await server.exitCode;
    });

    afterAll(async () => {
      await deployment.remove();
      await inbox.close();
    });

    it('closes the socket with 1001', () => {
      expect(closeCode).toBe(1001);
    });

    it('refuses a new connection', () => {
      expect(connectionError.code).toBe('ECONNREFUSED');
    });

    it('answers the request', () => {
      expect(response.statusCode).toBe(200);
    });

    it('ends the keep-alive connection with that response', () => {
      expect(response.headers.connection).toBe('close');
    });

    it('finishes the job', async () => {
      expect(await listDueJobs(deployment)).toEqual([]);
    });

    it('exits with 0', async () => {
      expect(await server.exitCode).toBe(0);
    });

    it('does not wait for the shutdown timeout', () => {
      expect(listLogMessages(server)).not.toContain('shutdown timed out');
    });
  },
);

describe.concurrent(
  'SIGTERM while clients, SMTP, the push gateway and PostgreSQL all hang',
  () => {
    let deployment;
    let inbox;
    let gateway;
    let databaseProxy;
    let server;
    let socket;
    let customerAddress;

    async function startStalledUpload({ id, ownerToken }) {
      const request = await startRequest(
        'POST',
        `${server.url}/shops/${id}/photos`,
        ownerToken,
        'multipart/form-data; boundary=part',
      );
      // The exit of the server resets the connection.
      request.on('error', () => undefined).write('--part\r\n');
    }

    beforeAll(async () => {
      deployment = await createDeployment();
      inbox = await startStalledInbox();
      gateway = await startGorushStandIn();
      gateway.respond.mockImplementationOnce(() => undefined);
      databaseProxy = await startTcpProxy(deployment.databaseUrl);
      server = await deployment.startServer({
        DATABASE_URL: databaseProxy.url,
        SMTP_URL: inbox.url,
        PUSH_GATEWAY_URL: gateway.url,
      });
      const shop = await createPublishedShop({ ...deployment, inbox }, server);
      await registerOwnerDevice(server, shop);
      await startStalledUpload(shop);
      socket = await openSocket(server, shop.ownerToken);
      socket.pause();
      customerAddress = await bookAsNewCustomer(deployment, server, shop);
      await waitForNotifications(inbox, 2);
      await vi.waitUntil(() => gateway.notifications.length > 0, WAIT_OPTIONS);
      databaseProxy.discardTraffic();

      await stopServerProcess(server, 'SIGTERM');

      await deployment.startServer({ PUSH_GATEWAY_URL: gateway.url });
      await waitForDueJobs(deployment);
    });

    afterAll(async () => {
      await deployment.remove();
      await databaseProxy.close();
      await inbox.close();
      gateway.close();
      socket.terminate();
    });

    it('exits with 0', async () => {
      expect(await server.exitCode).toBe(0);
    });

    it('logs the timeout, and only JSON lines', () => {
      expect(listLogMessages(server)).toContain('shutdown timed out');
    });

    it('leaves the interrupted emails to the next process', () => {
      expect(listRecipients(deployment.inbox)).toEqual(
        [customerAddress, OWNER_EMAIL].sort(),
      );
    });

    it('leaves the interrupted push to the next process', () => {
      const [interruptedPush, ...laterPushes] = gateway.notifications;

      expect(laterPushes).toEqual([interruptedPush]);
    });
  },
);
