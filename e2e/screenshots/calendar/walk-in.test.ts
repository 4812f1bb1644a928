import {
  closeSetupChecklist,
  fillField,
  getVisibleText,
  launchApp,
  pressControl,
} from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  createCrowdedShop,
  createEmptyShop,
  createSeededShop,
  createUnbookedShop,
} from '../../support/shops';
import { getBlock } from '../../support/features/timeline';

const SCREEN = 'walk-in';

async function captureWithText(page, text, state) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, SCREEN, state);
}

function blockMorning({ api, shopId }, staffId, label) {
  return api.createTimeBlock(shopId, {
    staffId,
    startAt: '2027-01-08T10:30:00-08:00',
    endAt: '2027-01-08T11:00:00-08:00',
    label,
  });
}

test('on a busy morning', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await pressControl(page, 'Walk-in');
  await captureWithText(page, 'Fringe trim', 'default');

  await pressControl(page, /^Balayage/, 'radio');
  await captureWithText(page, 'Book another day', 'nobody-free');

  await pressControl(page, /^Skin fade/, 'radio');
  await captureWithText(page, /^Book for /, 'free-later');

  await pressControl(page, /^Cut and finish/, 'radio');
  await captureWithText(page, 'Start now', 'service-selected');

  await fillField(page, 'Customer name', 'Gra');
  await page.getByRole('button', { name: /^Choose Grace Bell/ }).waitFor();
  await captureScreen(page, SCREEN, 'suggestions');

  await fillField(page, 'Customer name', '');
  await pressControl(page, 'Start now');
  await captureWithText(page, /started with/, 'started');

  await getBlock(page, /^Walk-in, Cut and finish/).click();
  await expect(getVisibleText(page, 'Add name')).toBeVisible();
  await captureScreen(page, 'booking-detail', 'walk-in');
});

test('over a time block, offline and failing', async ({ page, backend }) => {
  const account = await createUnbookedShop(backend);
  const { items: staff } = await account.api.listStaff(account.shopId);
  const theo = staff.find(({ displayName }) => displayName === 'Theo');
  await blockMorning(account, theo.id, 'Stock count');
  await launchApp(page, account);
  await pressControl(page, 'Walk-in');
  await pressControl(page, /^Skin fade/, 'radio');
  await captureWithText(page, /^This overlaps/, 'warning');

  await failRequests(page, 'POST', /bookings$/);
  await pressControl(page, 'Start now');
  await captureWithText(page, 'Retry', 'save-failed');

  await page.context().setOffline(true);
  await captureWithText(page, "You're offline.", 'offline');

  await page.context().setOffline(false);
  await stallRequests(page, 'POST', /bookings$/);
  await pressControl(page, 'Start now');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, SCREEN, 'saving');
});

test('on a day off', async ({ page, backend }) => {
  const account = await createUnbookedShop(backend);
  await account.api.createDayOff(account.shopId, {
    staffId: null,
    startDate: '2027-01-08',
    endDate: '2027-01-08',
    label: 'Team training',
  });
  await launchApp(page, account);
  await pressControl(page, 'Walk-in');
  await pressControl(page, /^Cut and finish/, 'radio');
  await captureWithText(page, 'Book another day', 'closed');

  await fillField(page, 'Customer name', 'June Alvarez');
  await pressControl(page, 'Close');
  await captureWithText(page, 'Keep editing', 'discard');
});

test('with no service', async ({ page, backend }) => {
  await launchApp(page, await createEmptyShop(backend));
  await closeSetupChecklist(page);
  await pressControl(page, 'Walk-in');
  await captureWithText(page, 'Go to Services', 'empty');
});

test('with many services', async ({ page, backend }) => {
  const account = await createUnbookedShop(backend);
  const { api, shopId } = account;
  const { items: staff } = await api.listStaff(shopId);
  for (const area of ['Brow', 'Lash', 'Root']) {
    for (const treatment of ['tint', 'lift']) {
      await api.createService(shopId, {
        name: `${area} ${treatment}`,
        durationMin: 30,
        bufferMin: 0,
        capacity: 1,
        priceMinor: 2500,
        staffIds: staff.map(({ id }) => id),
      });
    }
  }
  await launchApp(page, account);
  await pressControl(page, 'Walk-in');
  await page.getByRole('searchbox', { name: 'Search services' }).fill('tint');
  await pressControl(page, /^Lash tint/, 'radio');
  await captureWithText(page, 'Start now', 'search');
});

test('loading', async ({ page, backend }) => {
  const account = await createUnbookedShop(backend);
  await stallRequests(page, 'GET', /booking-settings$/);
  await launchApp(page, account);
  await pressControl(page, 'Walk-in');
  await page.getByRole('heading', { name: 'Walk-in' }).waitFor();
  await captureScreen(page, SCREEN, 'loading');

  await failRequests(page, 'GET', /booking-settings$/);
  await launchApp(page, account);
  await pressControl(page, 'Walk-in');
  await captureWithText(page, 'Try again', 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  const account = await createCrowdedShop(backend);
  const { items: staff } = await account.api.listStaff(account.shopId);
  await blockMorning(account, staff[1].id, 'Training with the new supplier');
  await launchApp(page, account);
  await closeSetupChecklist(page);
  await pressControl(page, 'Walk-in');
  await pressControl(page, /^Express/, 'radio');
  await pressControl(page, /^Stylist 1 .*Training/, 'radio');
  await captureCrowdedScreen(page, SCREEN);
});
