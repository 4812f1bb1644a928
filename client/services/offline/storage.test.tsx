import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import {
  createBookedShop,
  listOfflineKeys,
  openCachedShop,
  readStorage,
  relaunchApp,
} from '@/test/offline';
import { findBookingRow, openBookings } from '@/test/screens/open-bookings';
import { openTab, pressControl, setOnline } from '@/test/render-app';

const writePairs = AsyncStorage.multiSet.getMockImplementation();

afterEach(() => AsyncStorage.multiSet.mockImplementation(writePairs));

async function signOut() {
  await openTab('Shop');
  await pressControl('My profile');
  await pressControl('Sign out');
  await screen.findByRole('heading', { name: 'Sign out?' });
  await pressControl('Sign out');
  await screen.findByRole('heading', { name: 'Sign in or sign up' });
}

async function waitForEmptyStorage() {
  await waitFor(async () => expect(await readStorage()).toBe(''));
}

async function expectDiscardedCache() {
  expect(await screen.findByText("Couldn't load your shop")).toBeOnTheScreen();
  expect(await listOfflineKeys()).toEqual([]);
}

it('erases AsyncStorage and the image cache on sign-out', async () => {
  await openCachedShop(createBookedShop());
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');

  await signOut();

  await waitForEmptyStorage();
  expect(clearDiskCache).toHaveBeenCalled();
});

it('erases what a write in flight stores after the sign-out', async () => {
  const { device } = await openCachedShop(createBookedShop());
  let resumeWrite;
  let pausedWrite;
  AsyncStorage.multiSet.mockImplementationOnce((pairs) => {
    const resumption = new Promise((resolve) => (resumeWrite = resolve));
    pausedWrite = resumption.then(() => writePairs(pairs));
    return pausedWrite;
  });
  await setOnline(device, false);
  await setOnline(device, true);
  await signOut();

  resumeWrite();
  await pausedWrite;

  await waitForEmptyStorage();
});

it('erases data that is left without a token', async () => {
  const { server } = await openCachedShop(createBookedShop());

  await relaunchApp(server, { token: null });

  await waitForEmptyStorage();
});

it("discards another session's data", async () => {
  const { server } = await openCachedShop(createBookedShop());

  await relaunchApp(server, { token: server.createSession() });

  await expectDiscardedCache();
});

it("discards another app version's data", async () => {
  const { server } = await openCachedShop(createBookedShop());

  await relaunchApp(server, { appVersion: '1.1.0' });

  await expectDiscardedCache();
});

it.each([
  ['is cut short', (json) => json.slice(0, -5)],
  ['has the wrong shape', (json) => json.replace('"events"', '"other"')],
])('discards all data if one value %s', async (_name, corruptJson) => {
  const { server } = await openCachedShop(createBookedShop());
  const dayKey = (await listOfflineKeys()).find((key) => /06-07/.test(key));
  const json = await AsyncStorage.getItem(dayKey);
  await AsyncStorage.setItem(dayKey, corruptJson(json));

  await relaunchApp(server);

  await expectDiscardedCache();
});

describe('when writes fail', () => {
  beforeEach(() => {
    // The first write is openShop's, before the app starts.
    AsyncStorage.multiSet
      .mockImplementationOnce(writePairs)
      .mockRejectedValue(new Error('database or disk is full'));
  });

  it('works from memory', async () => {
    await openBookings(createBookedShop());

    expect(await findBookingRow('Leo Park')).toBeOnTheScreen();
  });

  it('stores the data once writing works again', async () => {
    const { device } = await openBookings(createBookedShop());
    await setOnline(device, false);

    AsyncStorage.multiSet.mockImplementation(writePairs);
    await setOnline(device, true);

    await waitFor(async () =>
      expect(await readStorage()).toContain('Leo Park'),
    );
  });
});

it('erases a shop that is missing from a fresh list of memberships', async () => {
  const shop = createBookedShop();
  const otherShop = shop.server.addShop({ name: 'Fern Day Spa' });
  const { server, device } = await openCachedShop(shop);
  await pressControl(/switch shop$/);
  await pressControl(/Fern Day Spa/);
  await screen.findByLabelText('Fern Day Spa, switch shop');
  await setOnline(device, false);

  server.shops = [otherShop];
  await setOnline(device, true);

  await waitFor(async () =>
    expect(await readStorage()).not.toContain(shop.profile.id),
  );
});

it("erases colleagues' bookings when a manager becomes staff", async () => {
  const shop = createBookedShop();
  const { server } = await openCachedShop(shop);
  shop.membership.role = 'staff';
  server.pauseRoute('GET /shops/:id/bookings');

  await relaunchApp(server, { isOnline: true });
  await screen.findByTestId('tab-Profile');
  await openTab('Bookings');

  expect(
    screen.queryAllByText(/Ava Chen/, { includeHiddenElements: true }),
  ).toHaveLength(0);
  expect(await readStorage()).not.toContain('Ava Chen');
});

it("does not cache a colleague's booking from a save that outlasts the manager role", async () => {
  const shop = createBookedShop();
  shop.addBooking({
    startAt: '2027-06-08T10:00:00-04:00',
    staffId: shop.staff[1].id,
    customerName: 'Eli Brooks',
    status: 'pending',
  });
  const { server, device } = await openBookings(shop);
  const resumeSave = server.pauseRoute('POST /shops/:id/bookings/:id/status');
  await pressControl('Confirm Eli Brooks');
  shop.membership.role = 'staff';
  await setOnline(device, false);
  await setOnline(device, true);
  await screen.findByTestId('tab-Profile');
  await screen.findByTestId('timeline');

  await act(async () => resumeSave());

  expect(await readStorage()).not.toContain('Eli Brooks');
});
