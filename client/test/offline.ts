import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, waitFor } from '@testing-library/react-native';
import { createOpenShop } from './create-shop';
import { openShop, renderApp } from './render-app';

export const WEDNESDAY_MORNING_MS = Date.parse('2027-06-09T08:30:00-04:00');

/** The user, the memberships, the shop's profile and six lists, two weeks of time blocks and eight days. */
const STORED_QUERY_COUNT = 19;

/** On Monday, Jun 7, the app caches Jun 7 to Jun 14. */
export function createBookedShop() {
  const shop = createOpenShop();
  const { id: theoId } = shop.addStaffMember({ displayName: 'Theo' });
  const bookings = [
    { date: '06-07', customerName: 'Ava Chen', staffId: theoId },
    { date: '06-09', customerName: 'Leo Park' },
    { date: '06-14', customerName: 'Zoë Adler' },
    { date: '06-15', customerName: 'Omar Haddad' },
    { date: '07-01', customerName: 'Clara Voss', status: 'pending' },
  ];
  for (const { date, ...fields } of bookings) {
    shop.addBooking({ startAt: `2027-${date}T10:00:00-04:00`, ...fields });
  }
  return shop;
}

export async function listOfflineKeys() {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith('offline:'));
}

/** Returns every key and value of AsyncStorage as one string. */
export async function readStorage() {
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return pairs.flat().join('\n');
}

/** Opens `shop` on Today, and waits until its offline data is in AsyncStorage. */
export async function openCachedShop(shop) {
  const app = await openShop(shop);
  await waitFor(async () =>
    expect(await listOfflineKeys()).toHaveLength(STORED_QUERY_COUNT),
  );
  return app;
}

/** Ends the app and starts it again, by default in the same session and with no network. */
export async function relaunchApp(server, options = {}) {
  await cleanupAsync();
  return renderApp(server, {
    token: server.token,
    isOnline: false,
    ...options,
  });
}
