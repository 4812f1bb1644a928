import { TEST_LOGINS } from '@dayline/dev/test-logins';
import {
  fillField,
  getVisibleText,
  launchApp,
  openTab,
  pressControl,
  pressMenuAction,
} from '../support/app';
import { signIn } from '../support/backend';
import { getBookingRow, openBookings } from '../support/features/bookings';
import { expect, test } from '../support/fixtures';
import { failRequests } from '../support/network';
import {
  LAUNCH_PATHS,
  NEXT_WEDNESDAY,
  reloadOffline,
  restoreNetwork,
  waitForOfflineData,
} from '../support/offline';
import { createSeededShop } from '../support/shops';

/** Shows only Today, on Friday. */
async function cacheShop(page, backend, email?) {
  const account = await createSeededShop(backend, email);
  await launchApp(page, account);
  await waitForOfflineData(page);
  return account;
}

async function findFirstBooking({ api, shopId }, date) {
  const query = { from: date, to: date, status: ['confirmed'] };
  return (await api.listBookings(shopId, query)).items[0];
}

async function openCustomerEditor(page) {
  await pressControl(page, 'More actions');
  await pressMenuAction(page, 'Edit customer details');
}

function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('airplane mode shows the banner and disables Save', async ({
  page,
  backend,
}) => {
  await openBookings(page, await createSeededShop(backend));
  await getBookingRow(page, 'Jo Marsh').click();
  await openCustomerEditor(page);
  await fillField(page, 'Customer name', 'Jo Park');
  const saveButton = page.getByRole('button', { name: /^Save/ });
  await expect(saveButton).toBeEnabled();

  await page.context().setOffline(true);

  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await expect(saveButton).toBeDisabled();
});

test('starts with no network days later, and opens a booking of the last cached day', async ({
  page,
  backend,
}) => {
  const account = await cacheShop(page, backend);
  const { customerName } = await findFirstBooking(account, '2027-01-15');
  await page.clock.setSystemTime(NEXT_WEDNESDAY);

  await reloadOffline(page);

  await expect(getVisibleText(page, /You're offline.*Jan\s8/)).toBeVisible();
  await expect(getVisibleText(page, 'Wednesday, Jan 13')).toBeVisible();
  await expect(page.getByTestId('timeline')).toBeVisible();
  await openTab(page, 'Bookings');
  await pressControl(page, 'Search');
  await page.getByRole('searchbox').fill(customerName);
  // The unfiltered list has that day too, and loses a tap when the search replaces it.
  await expect(page.getByTestId('booking-list')).toHaveText(/^Fri, Jan 15/);
  await getBookingRow(page, customerName).click();
  await expect(getVisibleText(page, 'History')).toBeVisible();
});

test('refreshes on reconnect', async ({ page, backend }) => {
  const { api, shopId } = await cacheShop(page, backend);
  await reloadOffline(page);
  await openTab(page, 'Shop');
  await pressControl(page, /^Services/);
  const [service] = (await api.listServices(shopId)).items;
  await expect(getVisibleText(page, service.name)).toBeVisible();
  await api.updateService(shopId, service.id, { name: 'Silk press' });

  await restoreNetwork(page);

  await expect(getVisibleText(page, 'Silk press')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('starts with the server unreachable, and recovers by itself', async ({
  page,
  backend,
}) => {
  await cacheShop(page, backend);
  await failRequests(page, 'GET', LAUNCH_PATHS);
  await page.reload();
  await expect(getVisibleText(page, "Couldn't refresh.")).toBeVisible();
  await expect(page.getByTestId('timeline')).toContainText('Nora Whitfield');

  await page.unrouteAll();
  // The app repeats a failed load within a minute.
  await page.clock.fastForward('01:00');

  await expect(page.getByRole('alert')).toHaveCount(0);
});

test("keeps no colleague's booking once a manager becomes staff", async ({
  page,
  backend,
}) => {
  const manager = await cacheShop(page, backend, TEST_LOGINS.manager);
  const { shopId } = manager;
  const [membership] = (await manager.api.listMemberships()).items;
  const { items } = await manager.api.listBookings(shopId, {
    from: '2027-01-08',
  });
  const booking = items.find(({ staffId }) => staffId !== membership.staffId);
  expect(await readStorage(page)).toContain(booking.id);
  await page.context().setOffline(true);
  const owner = await signIn(backend, TEST_LOGINS.owner);
  await owner.api.updateMembership(shopId, membership.id, { role: 'staff' });

  await page.context().setOffline(false);

  await expect(page.getByTestId('tab-Profile')).toBeVisible();
  await expect(page.getByTestId('timeline')).not.toContainText(
    booking.customerName,
  );
  expect(await readStorage(page)).not.toContain(booking.id);
});
