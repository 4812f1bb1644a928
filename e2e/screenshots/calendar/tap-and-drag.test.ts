import {
  closeSetupChecklist,
  getVisibleText,
  launchApp,
  pressControl,
} from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { scrollContainerBy } from '../../support/scroll';
import {
  createCrowdedShop,
  createSeededShop,
  createUnbookedShop,
} from '../../support/shops';
import {
  dragBlock,
  getBlock,
  getDraggedBlock,
  HOUR_HEIGHT,
} from '../../support/features/timeline';

/** Taps `offsetY` below the top of `block`. */
async function tapBelow(page, block, offsetY) {
  const { x, y, width } = await block.boundingBox();
  await page.touchscreen.tap(x + width / 2, y + offsetY);
}

test('a drag, its confirmation and a refusal', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await pressControl(page, 'Hide summary');
  const block = getBlock(page, /^Jo Marsh/);
  await getBlock(page, /^Supplier meeting/).scrollIntoViewIfNeeded();
  await block.evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'timeline', 'time-blocks');

  await dragBlock(page, block, { x: 95, y: HOUR_HEIGHT + 8 });
  await expect(page.getByLabel(/^Chosen time, 2:45/)).toBeVisible();
  await captureScreen(page, 'timeline', 'dragging');

  await page.mouse.up();
  await page.getByRole('button', { name: 'Move booking' }).waitFor();
  await captureScreen(page, 'timeline', 'dropped');

  await pressControl(page, 'Keep it');
  await expect(getDraggedBlock(page)).toHaveCount(0);
  await dragBlock(page, block, { x: 0, y: -HOUR_HEIGHT * 1.5 });
  await page.mouse.up();
  await expect(getVisibleText(page, /^That overlaps/)).toBeVisible();
  await captureScreen(page, 'timeline', 'drop-refused');
});

test('an empty class and a tap', async ({ page, backend }) => {
  await launchApp(page, await createUnbookedShop(backend));
  await pressControl(page, 'Hide summary');
  const emptyClass = getBlock(page, /^Braiding class, 0 of 6 booked/);
  await expect(emptyClass).toBeVisible();
  await captureScreen(page, 'timeline', 'empty-class');

  await tapBelow(page, emptyClass, HOUR_HEIGHT * 1.3);
  await page.getByRole('heading', { name: /^Today, 12:15/ }).waitFor();
  await captureScreen(page, 'timeline', 'tap-menu');

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Block time' })).toBeDisabled();
  await captureCrowdedScreen(page, 'timeline', 'tap-menu-offline');
});

test('a week, and a drag to another date', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await pressControl(page, 'Hide summary');
  await pressControl(page, 'Week view');
  await page.getByRole('button', { name: 'Monday, Jan 4' }).waitFor();
  await getBlock(page, /^Nora Whitfield.*Confirmed$/).waitFor();
  await captureScreen(page, 'timeline', 'week');

  await dragBlock(page, getBlock(page, /^Nora Whitfield.*Confirmed$/), {
    x: 40,
    y: 50,
  });
  await expect(page.getByLabel(/^Chosen time, 11:30/)).toBeVisible();
  await captureScreen(page, 'timeline', 'week-dragging');
});

test('12 staff, scrolled sideways', async ({ page, backend }) => {
  await launchApp(page, await createCrowdedShop(backend));
  await closeSetupChecklist(page);
  await pressControl(page, 'Hide summary');
  await scrollContainerBy(getBlock(page, /with Maya, 11:05/), 'x', 60);
  await expect(page.getByRole('button', { name: /^Stylist 3/ })).toBeInViewport(
    {
      ratio: 0.5,
    },
  );
  await captureScreen(page, 'timeline', '12-staff');
});
