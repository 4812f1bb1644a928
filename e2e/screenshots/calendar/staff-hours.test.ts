import { TEST_LOGINS } from '@dayline/dev/test-logins';
import { fillField, getVisibleText, pressControl } from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  createCrowdedShop,
  createLongName,
  createSeededShop,
} from '../../support/shops';
import { openMyProfile } from '../../support/features/staff';

async function openOwnHours(page, account) {
  await openMyProfile(page, account);
  await pressControl(page, /^Hours and days off/);
}

test('editing the week', async ({ page, backend }) => {
  await openOwnHours(page, await createSeededShop(backend));
  await expect(getVisibleText(page, 'Same as the shop')).toBeVisible();
  await captureScreen(page, 'staff-hours', 'default');

  await pressControl(page, 'Same as the shop', 'switch');
  await captureScreen(page, 'staff-hours', 'same-as-shop');

  await pressControl(page, 'Same as the shop', 'switch');
  await pressControl(page, /^Saturday, 9/);
  await pressControl(page, '8 AM', 'radio');
  await pressControl(page, 'Done');
  await pressControl(page, 'Sunday', 'switch');
  await getVisibleText(page, 'Shop closed').scrollIntoViewIfNeeded();
  await captureScreen(page, 'staff-hours', 'outside-shop-hours');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'staff-hours', 'offline');
  await page.context().setOffline(false);

  await failRequests(page, 'PUT', /hours$/);
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'staff-hours', 'save-failed');

  await stallRequests(page, 'PUT', /hours$/);
  await pressControl(page, 'Save');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'staff-hours', 'saving');
});

test('every day off', async ({ page, backend }) => {
  await openOwnHours(page, await createSeededShop(backend));
  for (const dayName of [/^Mon/, /^Tue/, /^Wed/, /^Thu/, /^Fri/, /^Sat/]) {
    await pressControl(page, dayName, 'switch');
  }
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'at least one day')).toBeInViewport();
  await captureScreen(page, 'staff-hours', 'invalid');
});

test('a day off with bookings', async ({ page, backend }) => {
  await openOwnHours(page, await createSeededShop(backend));
  await pressControl(page, 'Add day off');
  await pressControl(page, 'Thursday, Jan 14');
  await pressControl(page, 'Saturday, Jan 16');
  await fillField(page, 'Label', 'Color workshop');
  await captureScreen(page, 'day-off-editor', 'personal');

  await pressControl(page, 'Save day off');
  await expect(getVisibleText(page, 'Find cover')).toBeVisible();
  await captureScreen(page, 'day-off-editor', 'cover-offer');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(getVisibleText(page, 'a new time')).toBeVisible();
  await getVisibleText(page, '3 days').scrollIntoViewIfNeeded();
  await captureScreen(page, 'staff-hours', 'conflicts');
});

test('the staff role', async ({ page, backend }) => {
  await openOwnHours(page, await createSeededShop(backend, TEST_LOGINS.staff));
  await expect(getVisibleText(page, 'Ask an owner')).toBeVisible();
  await captureScreen(page, 'staff-hours', 'staff-role');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', /days-off$/);
  await openOwnHours(page, await createSeededShop(backend));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'staff-hours', 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', /days-off$/);
  await openOwnHours(page, await createSeededShop(backend));
  await expect(getVisibleText(page, 'load these hours')).toBeVisible();
  await captureScreen(page, 'staff-hours', 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  const account = await createCrowdedShop(backend);
  const { api, shopId } = account;
  const [{ staffId }] = (await api.listMemberships()).items;
  await api.updateStaffMember(shopId, staffId, {
    displayName: createLongName('Maya'),
  });
  await openOwnHours(page, account);
  await expect(getVisibleText(page, 'Same as the shop')).toBeVisible();
  await captureCrowdedScreen(page, 'staff-hours');

  await getVisibleText(page, 'Thursday').scrollIntoViewIfNeeded();
  await captureScreen(page, 'staff-hours', 'crowded-week');
});
