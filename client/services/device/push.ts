import { pushDataSchema } from '@dayline/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushService } from '../dependencies';

/** The `defaultChannel` in `app.json`. */
const CHANNEL_ID = 'default';
const LAUNCH_NOTIFICATION_ID_KEY = 'launch-notification-id';
const TOKEN_TIMEOUT_MS = 15_000;

/** Uses the phone's own APNs or FCM token. Not part of `createDeviceServices`, because Expo Go has no such token. */
export function createPushService(): PushService {
  let knownToken: string | null = null;
  const mutedConversationIds = new Set<string>();

  function isMuted(notification: Notifications.Notification): boolean {
    const { data } = pushDataSchema.safeParse(getData(notification));
    return (
      data?.subject === 'message' &&
      mutedConversationIds.has(data.conversationId)
    );
  }

  // Without a handler, nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async (notification) => {
      const isShown = !isMuted(notification);
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    async register() {
      // Android 13 shows no permission prompt until a channel exists.
      if (Platform.OS === 'android') await createChannel();
      // On Android, even a request that shows no prompt can pause and resume the app, which refetches its queries.
      const isPermitted =
        (await hasPermission()) ||
        isGranted(await Notifications.requestPermissionsAsync());
      return isPermitted ? fetchToken() : null;
    },

    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    hasPermission,

    onReceive(handler) {
      function reportTap(notification: Notifications.Notification): void {
        handler({ data: getData(notification), isTapped: true });
      }

      const subscriptions = [
        Notifications.addNotificationReceivedListener((notification) =>
          handler({ data: getData(notification), isTapped: false }),
        ),
        Notifications.addNotificationResponseReceivedListener((response) => {
          Notifications.clearLastNotificationResponse();
          reportTap(response.notification);
        }),
      ];
      void takeLaunchNotification().then((notification) => {
        if (notification) reportTap(notification);
      });
      return () =>
        subscriptions.forEach((subscription) => subscription.remove());
    },

    onTokenChange(handler) {
      // The library emits this event for every token request too.
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        const hasChanged = knownToken !== null && data !== knownToken;
        knownToken = data;
        if (hasChanged) handler();
      });
      return () => subscription.remove();
    },

    muteConversation(conversationId) {
      mutedConversationIds.add(conversationId);
      return () => mutedConversationIds.delete(conversationId);
    },
  };
}

async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Bookings, messages and reviews',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function hasPermission(): Promise<boolean> {
  return isGranted(await Notifications.getPermissionsAsync());
}

/** On Android 13 and later, only `status` includes the app's switch in the system settings; `granted` does not. */
function isGranted({
  status,
}: Notifications.NotificationPermissionsStatus): boolean {
  return status === 'granted';
}

/** iOS never answers while it cannot reach APNs. */
function fetchToken(): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No push token within ${TOKEN_TIMEOUT_MS} ms`)),
      TOKEN_TIMEOUT_MS,
    );
    void Notifications.getDevicePushTokenAsync()
      .then(({ data }) => resolve(data), reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Only iOS has `payload`. It fills `content.data` only for a push from Expo's own service. */
function getData({ request }: Notifications.Notification): unknown {
  const { trigger, content } = request;
  return trigger && 'payload' in trigger ? trigger.payload : content.data;
}

/** Returns the notification whose tap launched the app, once. Android reports it again when it recreates the activity. */
async function takeLaunchNotification(): Promise<Notifications.Notification | null> {
  const notification =
    Notifications.getLastNotificationResponse()?.notification;
  if (!notification) return null;
  Notifications.clearLastNotificationResponse();

  const { identifier } = notification.request;
  const previousIdentifier = await AsyncStorage.getItem(
    LAUNCH_NOTIFICATION_ID_KEY,
  ).catch(() => null);
  await Promise.allSettled([
    AsyncStorage.setItem(LAUNCH_NOTIFICATION_ID_KEY, identifier),
  ]);
  return identifier === previousIdentifier ? null : notification;
}
