import { once } from 'node:events';
import express from 'express';
import { onTestFinished, vi } from 'vitest';
import { createGorushGateway } from '../adapters/push-gateway';

export const IOS_TOPIC = 'com.example.dayline';

/** The answer of gorush in sync mode, whose `logs` holds one entry for each of `errors`. */
export function createGorushResponse(...errors) {
  const logs = errors.map((error) => ({
    type: 'failed-push',
    token: '*****',
    error,
  }));
  return { success: 'ok', counts: 1, logs };
}

/** Starts a stand-in for gorush. Mock `respond` to change its answer. */
export async function startGorushStandIn() {
  const notifications = [];
  const respond = vi.fn((response) => response.json(createGorushResponse()));
  const server = express()
    .post('/api/push', express.json(), ({ body }, response) => {
      notifications.push(...body.notifications);
      respond(response, body.notifications[0]);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    notifications,
    respond,
    close: () => server.close().closeAllConnections(),
  };
}

/** Starts the stand-in and a `pushGateway` for it during the current test. */
export async function startPushGateway({ timeoutMs } = {}) {
  const { url, notifications, respond, close } = await startGorushStandIn();
  onTestFinished(close);
  const pushGateway = createGorushGateway(url, IOS_TOPIC, timeoutMs);
  return { pushGateway, notifications, respond };
}
