import type { Device, PushData } from '@dayline/core';
import { z } from 'zod';

const GATEWAY_TIMEOUT_MS = 8000;

/** The app's `defaultChannel`. In the foreground, expo-notifications uses it only if the push names it. */
const ANDROID_CHANNEL_ID = 'default';

/** How APNs and then FCM say that a token will never work. gorush passes on only this text. */
const DEAD_TOKEN_ERRORS = [
  'Unregistered',
  'ExpiredToken',
  'BadDeviceToken',
  'NotRegistered',
  'Requested entity was not found',
  'not a valid FCM registration token',
];

/** gorush answers 200 for a failed push too, and lists only failures in `logs`. */
const responseSchema = z.object({
  logs: z.array(z.object({ error: z.string() })),
});

/** The device can no longer be reached with its token, so a retry cannot help. */
export class DeadTokenError extends Error {}

export interface Push {
  title: string;
  message: string;
  data: PushData;
}

export interface PushGateway {
  sendPush(device: Device, push: Push): Promise<void>;
}

/** Posts one token per request, since gorush masks the tokens in its response. */
export function createGorushGateway(
  gatewayUrl: string,
  iosTopic: string,
  timeoutMs = GATEWAY_TIMEOUT_MS,
): PushGateway {
  return {
    async sendPush(device, push) {
      const response = await fetch(`${gatewayUrl}/api/push`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({
          notifications: [toNotification(device, push, iosTopic)],
        }),
        signal: AbortSignal.timeout(timeoutMs),
      }).catch((error: Error) => {
        throw new Error(
          `PUSH_GATEWAY_URL is unreachable: ${error.cause ?? error}`,
        );
      });
      const failure = await readFailure(response);
      if (failure === undefined) return;

      // The error of a failed request to APNs quotes its URL, which holds the token.
      const reason = failure.replaceAll(device.token, '[redacted]');
      throw DEAD_TOKEN_ERRORS.some((text) => failure.includes(text))
        ? new DeadTokenError(reason)
        : new Error(`PUSH_GATEWAY_URL reported a failed push: ${reason}`);
    },
  };
}

function toNotification(
  { token, platform }: Device,
  push: Push,
  iosTopic: string,
): object {
  const notification = { ...push, tokens: [token], priority: 'high' };
  // On Android, `topic` would broadcast to the subscribers of an FCM topic.
  if (platform === 'android') {
    const data = { ...push.data, channelId: ANDROID_CHANNEL_ID };
    return { ...notification, platform: 2, data };
  }
  return {
    ...notification,
    platform: 1,
    topic: iosTopic,
    push_type: 'alert',
    sound: 'default',
    'thread-id':
      'bookingId' in push.data ? push.data.bookingId : push.data.shopId,
  };
}

/** Returns the error of the push, or undefined if the gateway reports none. */
async function readFailure(response: Response): Promise<string | undefined> {
  const body: unknown = await response.json().catch(() => null);
  if (!response.ok) {
    throw new Error(`PUSH_GATEWAY_URL answered with status ${response.status}`);
  }
  return responseSchema.safeParse(body).data?.logs?.[0]?.error;
}
