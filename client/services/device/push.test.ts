import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import appConfig from '@/app.json';
import { createId } from '@/test/fake-server/ids';
import { createPushService } from './push';

jest.mock('expo-notifications', () => {
  const mockSubscribe = () => jest.fn(() => ({ remove: jest.fn() }));
  return {
    AndroidImportance: { HIGH: 6 },
    addNotificationReceivedListener: mockSubscribe(),
    addNotificationResponseReceivedListener: mockSubscribe(),
    addPushTokenListener: mockSubscribe(),
    clearLastNotificationResponse: jest.fn(),
    getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
    getLastNotificationResponse: jest.fn(() => null),
    getPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
    requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
});

const library = jest.mocked(Notifications);
const DATA = { subject: 'booking', shopId: createId(), bookingId: createId() };

/** A push from gorush, as each platform's native module serializes it. */
function createNotification(data) {
  return {
    request: {
      identifier: 'notification-1',
      ...Platform.select({
        ios: {
          content: { data: null },
          trigger: { type: 'push', payload: { aps: {}, ...data } },
        },
        android: {
          content: { data: { 'google.message_id': 'notification-1', ...data } },
          trigger: { type: 'push', channelId: null },
        },
      }),
    },
  };
}

const notification = createNotification(DATA);

/** Returns the handler, once it has had the chance to get the launch tap. */
async function subscribeToPushes() {
  const handler = jest.fn();
  createPushService().onReceive(handler);
  await jest.runAllTimersAsync();
  return handler;
}

function emitEvent(addListener, event) {
  const [listener] = addListener.mock.lastCall;
  listener(event);
}

function expectOnePush(handler, isTapped) {
  const data = expect.objectContaining(DATA);
  expect(handler.mock.calls).toEqual([[{ data, isTapped }]]);
}

describe('a message in the foreground', () => {
  const conversationId = createId();

  async function isBannerShown() {
    const [handler] = library.setNotificationHandler.mock.lastCall;
    const { shouldShowBanner } = await handler.handleNotification(
      createNotification({ ...DATA, subject: 'message', conversationId }),
    );
    return shouldShowBanner;
  }

  it('shows no banner while its conversation is muted', async () => {
    createPushService().muteConversation(conversationId);

    expect(await isBannerShown()).toBe(false);
  });

  it('shows a banner while another conversation is muted', async () => {
    createPushService().muteConversation(createId());

    expect(await isBannerShown()).toBe(true);
  });

  it('shows a banner once its conversation is unmuted', async () => {
    const unmuteConversation =
      createPushService().muteConversation(conversationId);

    unmuteConversation();

    expect(await isBannerShown()).toBe(true);
  });
});

it('has no permission when Android reports it as granted but disabled', async () => {
  library.getPermissionsAsync.mockResolvedValueOnce({
    status: 'denied',
    granted: true,
  });

  expect(await createPushService().hasPermission()).toBe(false);
});

describe('register', () => {
  it("resolves to the device's token", async () => {
    expect(await createPushService().register()).toBe('device-token');
  });

  it('resolves to null when the permission is refused', async () => {
    library.requestPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });

    expect(await createPushService().register()).toBeNull();
  });

  it('does not ask for a permission that it has', async () => {
    library.getPermissionsAsync.mockResolvedValueOnce({ status: 'granted' });

    await createPushService().register();

    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it("creates Android's default channel before it asks", async () => {
    const [, { defaultChannel }] = appConfig.expo.plugins.find(
      ([name]) => name === 'expo-notifications',
    );
    let channelIds;
    library.requestPermissionsAsync.mockImplementationOnce(async () => {
      channelIds = library.setNotificationChannelAsync.mock.calls.map(
        ([id]) => id,
      );
      return { status: 'granted' };
    });

    await createPushService().register();

    expect(channelIds).toEqual(
      Platform.select({ ios: [], android: [defaultChannel] }),
    );
  });

  it('rejects when no token arrives', async () => {
    library.getDevicePushTokenAsync.mockReturnValueOnce(new Promise(() => {}));

    await Promise.all([
      expect(createPushService().register()).rejects.toThrow('No push token'),
      jest.runAllTimersAsync(),
    ]);
  });
});

describe('onReceive', () => {
  it('reports a push that arrives in the foreground', async () => {
    const handler = await subscribeToPushes();

    emitEvent(library.addNotificationReceivedListener, notification);

    expectOnePush(handler, false);
  });

  it('reports a tap', async () => {
    const handler = await subscribeToPushes();

    emitEvent(library.addNotificationResponseReceivedListener, {
      notification,
    });

    expectOnePush(handler, true);
  });

  it('reports the tap that launched the app', async () => {
    library.getLastNotificationResponse.mockReturnValueOnce({ notification });

    expectOnePush(await subscribeToPushes(), true);
  });

  it('ignores the tap of an earlier launch', async () => {
    library.getLastNotificationResponse
      .mockReturnValueOnce({ notification })
      .mockReturnValueOnce({ notification });
    await subscribeToPushes();

    expect(await subscribeToPushes()).not.toHaveBeenCalled();
  });
});

it('reports only a token that differs from the previous one', () => {
  const handler = jest.fn();
  createPushService().onTokenChange(handler);

  for (const data of ['first', 'first', 'second', 'second']) {
    emitEvent(library.addPushTokenListener, { data });
  }

  expect(handler).toHaveBeenCalledTimes(1);
});
