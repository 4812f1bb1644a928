import {
  fillField,
  getVisibleText,
  launchApp,
  pressControl,
} from '../support/app';
import { getBookingRow, openBookings } from '../support/features/bookings';
import { expect, test } from '../support/fixtures';
import { createSeededShop } from '../support/shops';

const TODAY = '2027-01-08';

async function findBookings({ api, shopId }, customerName) {
  return (await api.listBookings(shopId, { q: customerName, from: TODAY }))
    .items;
}

/** Fills in New booking for Maya's last free time tomorrow, up to the save button. */
async function fillNewBooking(page, customerName) {
  await pressControl(page, 'New booking');
  await pressControl(page, 'Maya', 'radio');
  await pressControl(page, 'Saturday, Jan 9', 'radio');
  await page
    .getByRole('radio', { name: /^\d+:\d\d/ })
    .last()
    .click();
  await pressControl(page, 'Continue');
  await fillField(page, 'Customer name', customerName);
}

/** Runs `handleRequest` in place of the app's next request to create a booking. */
async function interceptCreation(page, handleRequest) {
  await page.route(/\/bookings$/, handleRequest, { times: 1 });
}

test('confirms a request from Today in two taps', async ({ page, backend }) => {
  const account = await createSeededShop(backend);
  await launchApp(page, account);

  await pressControl(page, /^\d+ Requests/i);
  await pressControl(page, 'Confirm Leo Park');

  await expect
    .poll(async () => (await findBookings(account, 'Leo Park'))[0].status)
    .toBe('confirmed');
});

test('reschedules a booking to another day', async ({ page, backend }) => {
  await openBookings(page, await createSeededShop(backend));
  await getBookingRow(page, 'Leo Park').click();

  await pressControl(page, /^Reschedule/);
  await pressControl(page, 'Saturday, Jan 9', 'radio');
  await page
    .getByRole('radio', { name: /^\d+:\d\d/ })
    .last()
    .click();
  await pressControl(page, 'Save');

  await expect(
    getVisibleText(page, /^(Moved|Rescheduled) by Maya/),
  ).toBeVisible();
});

test('keeps the form when a colleague takes the time first', async ({
  page,
  backend,
}) => {
  const account = await createSeededShop(backend);
  await launchApp(page, account);
  await fillNewBooking(page, 'Zora Quill');
  await interceptCreation(page, async (route, request) => {
    await account.api.createBooking(account.shopId, {
      ...request.postDataJSON(),
      clientId: 'colleague',
      customerName: 'Someone Else',
    });
    await route.continue();
  });

  await pressControl(page, 'Save booking');
  await expect(getVisibleText(page, 'That time was just taken')).toBeVisible();
  await page
    .getByRole('radio', { name: /^\d+:\d\d/ })
    .first()
    .click();
  await pressControl(page, 'Continue');
  await pressControl(page, 'Save booking');

  await expect(getVisibleText(page, 'History')).toBeVisible();
  expect(await findBookings(account, 'Zora Quill')).toHaveLength(1);
});

test('stores one booking when Retry follows a lost response', async ({
  page,
  backend,
}) => {
  const account = await createSeededShop(backend);
  await launchApp(page, account);
  await fillNewBooking(page, 'Zora Quill');
  await interceptCreation(page, async (route) => {
    await route.fetch();
    await route.abort();
  });

  const slotReload = page.waitForResponse(/\/slots/);
  await pressControl(page, 'Save booking');
  await slotReload;
  await pressControl(page, 'Retry');

  await expect(getVisibleText(page, 'History')).toBeVisible();
  expect(await findBookings(account, 'Zora Quill')).toHaveLength(1);
});

test.describe('on a phone in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test("shows Today in the shop's timezone", async ({ page, backend }) => {
    await launchApp(page, await createSeededShop(backend));

    await expect(getVisibleText(page, 'Friday, Jan 8')).toBeVisible();
    await expect(
      getVisibleText(page, '11:00 AM · Maya · Balayage'),
    ).toBeVisible();
    await expect(
      getVisibleText(page, 'Times are in Pacific Time'),
    ).toBeVisible();
  });
});
