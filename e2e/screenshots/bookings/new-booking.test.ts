import {
  closeSetupChecklist,
  getVisibleText,
  fillField,
  launchApp,
  pressControl,
} from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  createCrowdedShop,
  createEmptyShop,
  createLongName,
  createSeededShop,
} from '../../support/shops';

const SCREEN = 'new-booking';

async function openNewBooking(page, account) {
  await launchApp(page, account);
  await pressControl(page, 'New booking');
}

/** A draft shop opens on Setup checklist, which covers Today. */
async function openInDraftShop(page, account) {
  await launchApp(page, account);
  await closeSetupChecklist(page);
  await pressControl(page, 'New booking');
}

async function addService({ api, shopId }) {
  const { items: staff } = await api.listStaff(shopId);
  return api.createService(shopId, {
    name: 'Cut and finish',
    priceMinor: 5500,
    durationMin: 60,
    capacity: 1,
    bufferMin: 0,
    staffIds: staff.map(({ id }) => id),
  });
}

function getSlots(page) {
  return page.getByRole('radio', { name: /^\d+:\d\d/ });
}

async function captureWithText(page, text, state) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, SCREEN, state);
}

test('picking a time', async ({ page, backend }) => {
  await openNewBooking(page, await createSeededShop(backend));
  await captureWithText(page, 'Show earlier times', 'today');

  await pressControl(page, 'Show earlier times');
  await getSlots(page).first().click();
  await pressControl(page, 'Continue');
  await captureWithText(page, 'Use this time', 'window-warning');
  await pressControl(page, 'Go back');

  await pressControl(page, 'Theo', 'radio');
  await pressControl(page, /^Sunday/, 'radio');
  await captureWithText(page, /^Next free time/, 'closed');

  await pressControl(page, /^Tuesday/, 'radio');
  await captureWithText(page, /^Next free time/, 'day-off');

  await pressControl(page, /^Next free time/);
  await captureWithText(page, 'Afternoon', 'default');

  await pressControl(page, 'Choose a date');
  await captureWithText(page, 'Choose a date', 'calendar');
  await pressControl(page, 'Friday, Jan 8');

  await pressControl(page, /^Change service/);
  await captureWithText(page, 'Choose a service', 'services');
  await pressControl(page, /^Braiding class/, 'radio');
  await pressControl(page, 'Increase party size');
  await getSlots(page).first().click();
  await captureWithText(page, '2 left', 'class');

  await page.context().setOffline(true);
  await captureWithText(page, "You're offline.", 'offline');

  await page.context().setOffline(false);
  await captureCrowdedScreen(page, SCREEN, 'crowded-class');
});

test('entering the customer', async ({ page, backend }) => {
  await openNewBooking(page, await createSeededShop(backend));
  await pressControl(page, 'Theo', 'radio');
  await pressControl(page, /^Monday/, 'radio');
  await getSlots(page).first().click();
  await pressControl(page, 'Continue');
  await captureWithText(page, 'Customer name', 'customer');

  await fillField(page, 'Email', 'june@');
  await pressControl(page, 'Save booking');
  await captureWithText(page, "This can't be empty.", 'invalid');

  await fillField(page, 'Customer name', 'June Alvarez');
  await fillField(page, 'Phone', '(503) 555-0142');
  await fillField(page, 'Email', 'june@example.com');
  await failRequests(page, 'POST', /bookings$/);
  await pressControl(page, 'Save booking');
  await captureWithText(page, 'Retry', 'save-failed');

  await stallRequests(page, 'POST', /bookings$/);
  await pressControl(page, 'Retry');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, SCREEN, 'saving');
});

test('losing the last time of a day', async ({ page, backend }) => {
  const account = await createEmptyShop(backend, {
    timezone: 'America/New_York',
  });
  const { api, shopId } = account;
  const service = await addService(account);
  await api.replaceHours(shopId, {
    staffId: null,
    ranges: [1, 2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      openMin: 540,
      closeMin: 630,
    })),
  });
  await openInDraftShop(page, account);
  await captureWithText(page, /^Next free time/, 'day-over');

  await pressControl(page, /^Next free time/);
  await pressControl(page, 'Continue');
  await fillField(page, 'Customer name', 'June Alvarez');
  await api.createBooking(shopId, {
    serviceId: service.id,
    startAt: '2027-01-09T09:00:00-05:00',
    customerName: 'Leo Park',
  });
  await pressControl(page, 'Save booking');
  await captureWithText(page, /^Next free time/, 'slot-taken');

  await pressControl(page, 'Close');
  await captureWithText(page, 'Keep editing', 'discard');
});

test('with no service', async ({ page, backend }) => {
  const account = await createEmptyShop(backend);
  await openInDraftShop(page, account);
  await captureWithText(page, 'Go to Services', 'no-service');
});

test('with no hours', async ({ page, backend }) => {
  const account = await createEmptyShop(backend);
  await addService(account);
  await openInDraftShop(page, account);
  await captureWithText(page, 'Set opening hours', 'no-hours');
});

test('with no free time', async ({ page, backend }) => {
  const account = await createEmptyShop(backend);
  await addService(account);
  await account.api.replaceHours(account.shopId, {
    staffId: null,
    ranges: [{ weekday: 1, openMin: 540, closeMin: 570 }],
  });
  await openInDraftShop(page, account);
  await captureWithText(page, /^No free time/, 'no-free-time');
});

test('loading', async ({ page, backend }) => {
  const account = await createSeededShop(backend);
  await stallRequests(page, 'GET', /slots$/);
  await openNewBooking(page, account);
  await captureWithText(page, 'Anyone', 'loading-times');

  await failRequests(page, 'GET', /slots$/);
  await openNewBooking(page, account);
  await captureWithText(page, 'Try again', 'times-failed');

  await stallRequests(page, 'GET', /booking-settings$/);
  await openNewBooking(page, account);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, SCREEN, 'loading');

  await failRequests(page, 'GET', /booking-settings$/);
  await openNewBooking(page, account);
  await captureWithText(page, 'Try again', 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  await openInDraftShop(page, await createCrowdedShop(backend));
  await pressControl(page, /^Stylist 1 /, 'radio');
  await pressControl(page, /^Saturday/, 'radio');
  await getSlots(page).first().click();
  await captureCrowdedScreen(page, SCREEN);

  await getSlots(page).nth(20).scrollIntoViewIfNeeded();
  await captureCrowdedScreen(page, SCREEN, 'crowded-times');

  await pressControl(page, 'Continue');
  await fillField(page, 'Customer name', createLongName('Alexandria'));
  await captureCrowdedScreen(page, SCREEN, 'crowded-customer');
});
