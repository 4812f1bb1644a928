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
import { createCrowdedShop, createSeededShop } from '../../support/shops';
import {
  dragBlock,
  getBlock,
  HOUR_HEIGHT,
} from '../../support/features/timeline';

async function captureWithText(page, text, screen, state) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, screen, state);
}

test('booking another time', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await pressControl(page, 'New booking');
  await pressControl(page, 'Maya', 'radio');
  await pressControl(page, 'Other time');
  await captureWithText(page, 'Minutes', 'new-booking', 'time-picker');

  await pressControl(page, 'Done');
  await captureWithText(page, /^That overlaps/, 'new-booking', 'time-refused');

  await pressControl(page, /^Sunday/, 'radio');
  await pressControl(page, 'Other time');
  await pressControl(page, 'Done');
  await captureWithText(
    page,
    'The shop is closed',
    'new-booking',
    'other-time',
  );

  await pressControl(page, 'Continue');
  await captureWithText(page, 'Use this time', 'new-booking', 'hours-warning');

  await pressControl(page, 'Use this time');
  await fillField(page, 'Customer name', 'June Alvarez');
  await pressControl(page, 'Save booking');
  await pressControl(page, 'Reschedule');
  await pressControl(page, 'Priya', 'radio');
  await pressControl(page, 'Other time');
  await pressControl(page, 'Done');
  await pressControl(page, 'Save');
  await pressControl(page, 'Use this time');
  await captureWithText(page, /^Moved from/, 'booking-detail', 'exception');
});

test('a day with no class', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await pressControl(page, 'New booking');
  await pressControl(page, /^Change service/);
  await pressControl(page, /^Braiding class/, 'radio');
  await pressControl(page, /^Monday/, 'radio');
  await captureWithText(page, /^Next class/, 'new-booking', 'no-class');
});

test('a move over a time block', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await pressControl(page, 'Hide summary');
  await dragBlock(page, getBlock(page, /^Ben Adler/), {
    x: 0,
    y: HOUR_HEIGHT / 2,
  });
  await page.mouse.up();
  await captureWithText(page, 'Move anyway', 'move-booking', 'warning');

  await failRequests(page, 'POST', /\/reschedule$/);
  await pressControl(page, 'Move anyway');
  await captureWithText(page, 'Retry', 'move-booking', 'save-failed');

  await stallRequests(page, 'POST', /\/reschedule$/);
  await pressControl(page, 'Retry');
  await page.locator('[aria-busy="true"]').waitFor();
  await captureScreen(page, 'move-booking', 'saving');
});

test('a crowded move', async ({ page, backend }) => {
  await launchApp(page, await createCrowdedShop(backend));
  await closeSetupChecklist(page);
  const block = getBlock(page, /with Stylist 1 .*11:30/);
  await dragBlock(page, block, { x: 0, y: -HOUR_HEIGHT / 3 });
  await page.mouse.up();
  await getVisibleText(page, 'Move anyway').waitFor();
  await captureCrowdedScreen(page, 'move-booking');
});
