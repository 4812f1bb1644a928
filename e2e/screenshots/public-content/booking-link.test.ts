import { getVisibleText, openShopTab, pressControl } from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  createCrowdedShop,
  createEmptyShop,
  createPrivateShop,
  createSeededShop,
  createSuspendedShop,
} from '../../support/shops';

const SCREEN = 'booking-link';
const PREVIEW_PATH = /\/preview$/;

async function openBookingLink(page, account) {
  await openShopTab(page, account);
  await pressControl(page, 'Share your booking link');
}

async function createShopWithoutCode(backend) {
  const account = await createSeededShop(backend);
  await account.api.updateShop(account.shopId, { visibility: 'private' });
  return account;
}

test('a public shop', async ({ page, backend }) => {
  await openBookingLink(page, await createSeededShop(backend));
  await expect(getVisibleText(page, 'Scan to book')).toBeVisible();
  await captureScreen(page, SCREEN, 'default');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, SCREEN, 'offline');
});

for (const [state, createShop] of [
  ['private', createPrivateShop],
  ['no-active-code', createShopWithoutCode],
  ['draft', createEmptyShop],
  ['suspended', createSuspendedShop],
]) {
  test(state, async ({ page, backend }) => {
    await openBookingLink(page, await createShop(backend));
    await expect(getVisibleText(page, 'Scan to book')).toBeVisible();
    await captureScreen(page, SCREEN, state);
  });
}

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', PREVIEW_PATH);
  await openBookingLink(page, await createEmptyShop(backend));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, SCREEN, 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', PREVIEW_PATH);
  await openBookingLink(page, await createEmptyShop(backend));
  await expect(getVisibleText(page, "Couldn't load your link")).toBeVisible();
  await captureScreen(page, SCREEN, 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  await openBookingLink(page, await createCrowdedShop(backend));
  await expect(getVisibleText(page, 'Scan to book')).toBeVisible();
  await captureCrowdedScreen(page, SCREEN);

  await getVisibleText(page, 'Print a sign').scrollIntoViewIfNeeded();
  await captureScreen(page, SCREEN, 'crowded-end');
});
