import {
  getVisibleText,
  launchApp,
  openTab,
  pressControl,
} from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { pickTime, pressCalendarAction } from '../../support/features/hours';
import { failRequests, stallRequests } from '../../support/network';
import {
  createCrowdedShop,
  createLongName,
  createSeededShop,
} from '../../support/shops';

function createDayOff({ api, shopId }, date, label) {
  return api.createDayOff(shopId, {
    staffId: null,
    startDate: date,
    endDate: date,
    label,
  });
}

async function openConflictsFromHours(page) {
  await pressControl(page, /needs? a new time/);
  await expect(getVisibleText(page, 'Nothing changes until')).toBeVisible();
}

test('with a new day off', async ({ page, backend }) => {
  const account = await createSeededShop(backend);
  await createDayOff(account, '2027-01-09', 'Floor repairs');
  await launchApp(page, account);
  await openTab(page, 'Shop');
  await pressControl(page, /^Hours/);
  await openConflictsFromHours(page);
  await expect(getVisibleText(page, 'Floor repairs')).toBeVisible();
  await captureScreen(page, 'booking-conflicts', 'default');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'booking-conflicts', 'offline');
});

test('under a time block', async ({ page, backend }) => {
  const account = await createSeededShop(backend);
  const { api, shopId } = account;
  const [{ staffId }] = (await api.listMemberships()).items;
  await api.createTimeBlock(shopId, {
    staffId,
    startAt: '2027-01-09T09:00:00-08:00',
    endAt: '2027-01-09T18:00:00-08:00',
    label: 'Trade show',
  });
  await launchApp(page, account);
  await openTab(page, 'Shop');
  await pressControl(page, /^Hours/);
  await openConflictsFromHours(page);
  await expect(getVisibleText(page, 'Time blocked')).toBeVisible();
  await captureScreen(page, 'booking-conflicts', 'time-block');
});

test('on a personal day off', async ({ page, backend }) => {
  const account = await createSeededShop(backend);
  const { api, shopId } = account;
  const [{ staffId }] = (await api.listMemberships()).items;
  const date = '2027-01-09';
  await api.createDayOff(shopId, {
    staffId,
    startDate: date,
    endDate: date,
    label: '',
  });
  await launchApp(page, account);
  await openTab(page, 'Shop');
  await pressControl(page, /^Hours/);
  await openConflictsFromHours(page);
  await expect(getVisibleText(page, 'has the day off')).toBeVisible();
  await captureScreen(page, 'booking-conflicts', 'personal-day-off');
});

test('keeping a booking', async ({ page, backend }) => {
  const account = await createSeededShop(backend);
  await createDayOff(account, '2027-01-09', 'Floor repairs');
  await launchApp(page, account);
  await openTab(page, 'Shop');
  await pressControl(page, /^Hours/);
  await openConflictsFromHours(page);
  const keepButton = page.getByRole('button', { name: /^Keep/ }).first();

  await failRequests(page, 'POST', /\/reschedule$/);
  await keepButton.click();
  await expect(getVisibleText(page, "Couldn't keep")).toBeVisible();
  await captureScreen(page, 'booking-conflicts', 'save-failed');

  await stallRequests(page, 'POST', /\/reschedule$/);
  await pressControl(page, 'Retry');
  await page.locator('[aria-busy="true"]').waitFor();
  await captureScreen(page, 'booking-conflicts', 'saving');
});

/** Opens the screen from a save, since Hours would have loaded its list already. */
async function openUnloadedConflicts(page, backend, interceptRequests) {
  await launchApp(page, await createSeededShop(backend));
  await pressCalendarAction(page, /^Block time/);
  await pickTime(page, /^Ends/, 'PM', '6 PM');
  await pressControl(page, 'Save time block');
  await expect(getVisibleText(page, 'Review bookings')).toBeVisible();
  await interceptRequests(page, 'GET', /\/booking-conflicts$/);
  await pressControl(page, 'Review bookings');
}

test('loading', async ({ page, backend }) => {
  await openUnloadedConflicts(page, backend, stallRequests);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'booking-conflicts', 'loading');
});

test('load failed', async ({ page, backend }) => {
  await openUnloadedConflicts(page, backend, failRequests);
  await expect(getVisibleText(page, 'load these bookings')).toBeVisible();
  await captureScreen(page, 'booking-conflicts', 'load-failed');
});

test('all clear', async ({ page, backend }) => {
  const account = await createCrowdedShop(backend);
  const { api, shopId } = account;
  const [service] = (await api.listServices(shopId)).items;
  await api.createBooking(shopId, {
    serviceId: service.id,
    startAt: '2027-01-09T11:00:00-08:00',
    customerName: 'Jo Marsh',
  });
  await createDayOff(account, '2027-01-09', 'Floor repairs');
  await launchApp(page, account);
  await pressControl(page, /Opening hours/);
  await openConflictsFromHours(page);
  await pressControl(page, 'Cancel Jo Marsh');
  await pressControl(page, 'The customer', 'radio');
  await pressControl(page, 'Cancel booking');
  await expect(getVisibleText(page, 'All clear')).toBeVisible();
  await captureScreen(page, 'booking-conflicts', 'empty');
});

test('crowded', async ({ page, backend }) => {
  const account = await createCrowdedShop(backend);
  await createDayOff(account, '2027-01-08', createLongName('Wedding of'));
  await launchApp(page, account);
  await pressControl(page, /Opening hours/);
  await openConflictsFromHours(page);
  await captureCrowdedScreen(page, 'booking-conflicts');

  await page
    .getByRole('button', { name: /^Reschedule/ })
    .first()
    .scrollIntoViewIfNeeded();
  await captureCrowdedScreen(page, 'booking-conflicts', 'crowded-actions');
});
