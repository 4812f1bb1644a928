import {
  closeSetupChecklist,
  getVisibleText,
  launchApp,
  openShopRow,
  pressControl,
} from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { pickTime, pressCalendarAction } from '../../support/features/hours';
import { failRequests, stallRequests } from '../../support/network';
import { createCrowdedShop, createUnbookedShop } from '../../support/shops';
import { openMyProfile } from '../../support/features/staff';

const SCREEN = 'date-hours-editor';

async function pickDate(page, dateName) {
  await pressControl(page, /^Date:/);
  await pressControl(page, dateName);
}

test('the shop', async ({ page, backend }) => {
  const account = await createUnbookedShop(backend);
  await account.api.createDayOff(account.shopId, {
    startDate: '2027-01-13',
    endDate: '2027-01-13',
    label: 'Floor repairs',
  });
  await openShopRow(page, account, /^Hours/);
  await pressControl(page, 'Add hours for one date');
  await expect(getVisibleText(page, 'When are your hours')).toBeVisible();
  await captureScreen(page, SCREEN, 'choose-date');

  await pressControl(page, 'Sunday, Jan 10');
  await expect(getVisibleText(page, 'Usually closed')).toBeVisible();
  await captureScreen(page, SCREEN, 'closed-weekday');

  await pickDate(page, 'Wednesday, Jan 13');
  await expect(getVisibleText(page, 'change that day off')).toBeVisible();
  await captureScreen(page, SCREEN, 'day-off');

  await pickDate(page, 'Thursday, Jan 14');
  await pickTime(page, /^Closes/, 'AM', '8 AM');
  await expect(getVisibleText(page, 'must be after')).toBeVisible();
  await captureScreen(page, SCREEN, 'invalid');

  await pickTime(page, /^Closes/, 'PM', '9 PM');
  await captureScreen(page, SCREEN, 'open-late');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, SCREEN, 'offline');
  await page.context().setOffline(false);

  await failRequests(page, 'PUT', /date-hours$/);
  await pressControl(page, 'Save hours');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, SCREEN, 'save-failed');

  await page.unrouteAll();
  await pressControl(page, 'Retry');
  await getVisibleText(page, 'Thu, Jan 14').waitFor();
  await expect(page.getByRole('button', { name: 'Save hours' })).toBeHidden();
  await getVisibleText(page, 'Thu, Jan 14').scrollIntoViewIfNeeded();
  await captureScreen(page, 'hours', 'date-hours');

  await pressControl(page, /^Thu, Jan 14/);
  await pressControl(page, 'Restore usual hours');
  await expect(getVisibleText(page, 'Keep these hours')).toBeVisible();
  await captureScreen(page, SCREEN, 'restore');
});

test('one person', async ({ page, backend }) => {
  await openMyProfile(page, await createUnbookedShop(backend));
  await pressControl(page, /^Hours and days off/);
  await pressControl(page, 'Add hours for one date');
  await pressControl(page, 'Monday, Jan 11');
  await pickTime(page, /^Ends/, '9 PM');
  await pressControl(page, 'Add a break');
  await expect(getVisibleText(page, 'open only')).toBeVisible();
  await captureScreen(page, SCREEN, 'outside-shop-hours');

  await pressControl(page, 'Close');
  await expect(getVisibleText(page, 'Discard your changes?')).toBeVisible();
  await captureScreen(page, SCREEN, 'discard');

  await pressControl(page, 'Keep editing');
  await stallRequests(page, 'PUT', /date-hours$/);
  await pressControl(page, 'Save hours');
  await page.locator('[aria-busy="true"]').waitFor();
  await captureScreen(page, SCREEN, 'saving');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', /date-hours/);
  await launchApp(page, await createUnbookedShop(backend));
  await pressCalendarAction(page, /^Change opening hours/);
  await expect(getVisibleText(page, 'Hours for one date')).toBeVisible();
  await captureScreen(page, SCREEN, 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', /date-hours/);
  await launchApp(page, await createUnbookedShop(backend));
  await pressCalendarAction(page, /^Change opening hours/);
  await expect(getVisibleText(page, 'load your hours')).toBeVisible();
  await captureScreen(page, SCREEN, 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  await launchApp(page, await createCrowdedShop(backend));
  await closeSetupChecklist(page);
  await pressCalendarAction(page, /^Change opening hours/);
  await expect(getVisibleText(page, 'Who works')).toBeVisible();
  await captureCrowdedScreen(page, SCREEN);

  await page.getByRole('switch').nth(1).scrollIntoViewIfNeeded();
  await captureScreen(page, SCREEN, 'crowded-staff');
});
