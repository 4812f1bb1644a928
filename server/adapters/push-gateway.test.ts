import { describe, expect, it } from 'vitest';
import {
  createGorushResponse,
  IOS_TOPIC,
  startPushGateway,
} from '../test/push-gateway';
import { DeadTokenError } from './push-gateway';

const DEVICE = { token: 'a1b2c3', platform: 'ios' };
const PUSH = {
  title: 'New booking',
  message: 'Ava Chen',
  data: { subject: 'booking', shopId: 'shop-1', bookingId: 'booking-1' },
};

describe('the request', () => {
  it('for iOS has platform 1 and the topic', async () => {
    const { pushGateway, notifications } = await startPushGateway();

    await pushGateway.sendPush(DEVICE, PUSH);

    expect(notifications).toMatchObject([
      { ...PUSH, tokens: ['a1b2c3'], platform: 1, topic: IOS_TOPIC },
    ]);
  });

  it('for Android has platform 2 and no topic', async () => {
    const { pushGateway, notifications } = await startPushGateway();

    await pushGateway.sendPush({ ...DEVICE, platform: 'android' }, PUSH);

    expect(notifications).toMatchObject([
      { ...PUSH, tokens: ['a1b2c3'], platform: 2, priority: 'high' },
    ]);
    expect(notifications[0]).not.toHaveProperty('topic');
  });

  it("for Android names the app's channel", async () => {
    const { pushGateway, notifications } = await startPushGateway();

    await pushGateway.sendPush({ ...DEVICE, platform: 'android' }, PUSH);

    expect(notifications[0].data.channelId).toBe('default');
  });
});

describe('a failure', () => {
  async function getPushError(respond, options) {
    const standIn = await startPushGateway(options);
    standIn.respond.mockImplementation(respond);
    return standIn.pushGateway.sendPush(DEVICE, PUSH).catch((error) => error);
  }

  function getLoggedError(reason) {
    return getPushError((response) =>
      response.json(createGorushResponse(reason)),
    );
  }

  it.each([
    'Unregistered',
    'BadDeviceToken',
    'Requested entity was not found.',
  ])('with "%s" means a dead token', async (reason) => {
    expect(await getLoggedError(reason)).toBeInstanceOf(DeadTokenError);
  });

  it('of the setup does not fault the token', async () => {
    const error = await getLoggedError('InvalidProviderToken');

    expect(error.constructor).toBe(Error);
  });

  it('does not quote the token', async () => {
    const error = await getLoggedError('Post /3/device/a1b2c3: remote error');

    expect(error.message).toContain('/3/device/[redacted]');
  });

  it('names an error status', async () => {
    const error = await getPushError((response) => response.sendStatus(503));

    expect(error.message).toBe('PUSH_GATEWAY_URL answered with status 503');
  });

  it('follows the timeout when the gateway does not answer', async () => {
    const error = await getPushError(() => undefined, { timeoutMs: 1 });

    expect(error.message).toContain('timeout');
  });
});
