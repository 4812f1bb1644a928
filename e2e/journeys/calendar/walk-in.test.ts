import { launchApp, pressControl } from '../../support/app';
import { expect, test } from '../../support/fixtures';
import { createUnbookedShop } from '../../support/shops';
import { getBlock } from '../../support/features/timeline';

/** Runs in the page. */
function countTaps() {
  window.tapCount = 0;
  window.addEventListener('pointerup', () => window.tapCount++, true);
}

test('starts a walk-in in three taps from Today', async ({ page, backend }) => {
  const account = await createUnbookedShop(backend);
  await page.addInitScript(countTaps);
  await launchApp(page, account);

  await pressControl(page, 'Walk-in');
  await pressControl(page, /^Skin fade/, 'radio');
  await pressControl(page, 'Start now');

  await expect(getBlock(page, /^Walk-in, Skin fade/)).toBeInViewport();
  expect(await page.evaluate(() => window.tapCount)).toBe(3);
  const { items } = await account.api.listBookings(account.shopId, {});
  expect(items).toMatchObject([
    { isWalkIn: true, staffName: 'Theo', startAt: '2027-01-08T18:42:00.000Z' },
  ]);
});
