import { TEST_LOGINS } from '@dayline/dev/test-logins';
import {
  closeSetupChecklist,
  fillField,
  getVisibleText,
  launchApp,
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
  createUnbookedShop,
} from '../../support/shops';

const SCREEN = 'time-block-editor';

async function openNewBlock(page) {
  await pressCalendarAction(page, /^Block time/);
  await expect(getVisibleText(page, 'What for')).toBeVisible();
}

test('a new block', async ({ page, backend }) => {
  await launchApp(page, await createUnbookedShop(backend));
  await openNewBlock(page);
  await captureScreen(page, SCREEN, 'default');

  await pressControl(page, /^Ends/);
  await pressControl(page, '9 AM', 'radio');
  await captureScreen(page, SCREEN, 'time-picker');

  await pressControl(page, 'Done');
  await pressControl(page, 'Save time block');
  await expect(getVisibleText(page, 'must be after')).toBeVisible();
  await captureScreen(page, SCREEN, 'invalid');

  await pressControl(page, '30 min', 'radio');
  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, SCREEN, 'offline');
  await page.context().setOffline(false);

  await failRequests(page, 'POST', /time-blocks$/);
  await pressControl(page, 'Save time block');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, SCREEN, 'save-failed');

  await stallRequests(page, 'POST', /time-blocks$/);
  await pressControl(page, 'Save time block');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, SCREEN, 'saving');
});

test('over bookings', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await openNewBlock(page);
  await pickTime(page, /^Ends/, 'PM', '6 PM');
  await expect(getVisibleText(page, /^Overlaps/)).toBeVisible();
  await captureScreen(page, SCREEN, 'overlap');

  await pressControl(page, 'Save time block');
  await expect(getVisibleText(page, 'Review bookings')).toBeVisible();
  await captureScreen(page, SCREEN, 'conflicts');
});

test('a block of the staff role', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend, TEST_LOGINS.staff));
  await pressControl(page, /Lunch/);
  await expect(getVisibleText(page, 'Edit time block')).toBeVisible();
  await captureScreen(page, SCREEN, 'edit');

  await pressControl(page, 'Delete time block');
  await expect(getVisibleText(page, 'Keep time block')).toBeVisible();
  await captureScreen(page, SCREEN, 'delete');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', /\/staff$/);
  await launchApp(page, await createUnbookedShop(backend));
  await pressCalendarAction(page, /^Block time/);
  await page.getByRole('heading', { name: 'Block time' }).waitFor();
  await captureScreen(page, SCREEN, 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', /\/staff$/);
  await launchApp(page, await createUnbookedShop(backend));
  await pressCalendarAction(page, /^Block time/);
  await expect(getVisibleText(page, 'load your staff')).toBeVisible();
  await captureScreen(page, SCREEN, 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  await launchApp(page, await createCrowdedShop(backend));
  await closeSetupChecklist(page);
  await openNewBlock(page);
  await pressControl(page, 'Other', 'radio');
  await fillField(page, 'Label', createLongName('Meeting with'));
  await pickTime(page, /^Ends/, 'PM');
  await captureCrowdedScreen(page, SCREEN);

  await getVisibleText(page, /^Overlaps/).scrollIntoViewIfNeeded();
  await captureScreen(page, SCREEN, 'crowded-times');

  await pressControl(page, 'Save time block');
  await expect(getVisibleText(page, 'Review bookings')).toBeVisible();
  await captureCrowdedScreen(page, SCREEN, 'crowded-conflicts');
});
