import {
  fillField,
  getVisibleText,
  openShopTab,
  pressControl,
} from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  createEmptyShop,
  createLongName,
  createPrivateShop,
  createSeededShop,
  createSuspendedShop,
} from '../../support/shops';

const SCREEN = 'public-content';
const CODES_PATH = /\/access-codes$/;

async function openPublicContent(page, account) {
  await openShopTab(page, account);
  await pressControl(page, /^Public content/);
}

test('a public shop', async ({ page, backend }) => {
  await openPublicContent(page, await createSeededShop(backend));
  await expect(getVisibleText(page, 'Your page is live')).toBeVisible();
  await captureScreen(page, SCREEN, 'default');

  await pressControl(page, /^Private/, 'radio');
  await captureScreen(page, SCREEN, 'make-private-without-code');

  await pressControl(page, 'Make private anyway');
  await expect(getVisibleText(page, 'Nobody can open')).toBeVisible();
  await captureScreen(page, SCREEN, 'no-active-code');
});

test('a private shop', async ({ page, backend }) => {
  await openPublicContent(page, await createPrivateShop(backend));
  await expect(getVisibleText(page, 'Customers need a code')).toBeVisible();
  await captureScreen(page, SCREEN, 'private');

  await pressControl(page, /Wedding planners/);
  await captureScreen(page, SCREEN, 'code');

  await pressControl(page, 'Deactivate');
  await captureScreen(page, SCREEN, 'deactivate');
  await pressControl(page, 'Keep code');
  await pressControl(page, 'Close');

  await pressControl(page, /^SPRING-FAIR/);
  await captureScreen(page, SCREEN, 'inactive-code');

  await pressControl(page, 'Rename');
  await captureScreen(page, SCREEN, 'rename');
  await pressControl(page, 'Close');
  await pressControl(page, 'Close');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, SCREEN, 'offline');
});

test('changing the visibility', async ({ page, backend }) => {
  await openPublicContent(page, await createPrivateShop(backend));
  await pressControl(page, /^Public/, 'radio');
  await captureScreen(page, SCREEN, 'make-public');

  await pressControl(page, 'Make public');
  await expect(getVisibleText(page, 'Your page is live')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, SCREEN, 'public-with-codes');

  await pressControl(page, /^Private/, 'radio');
  await captureScreen(page, SCREEN, 'make-private');
});

test('a new code', async ({ page, backend }) => {
  await openPublicContent(page, await createEmptyShop(backend));
  await expect(getVisibleText(page, "Your page isn't live")).toBeVisible();
  await captureScreen(page, SCREEN, 'draft');

  await pressControl(page, 'Add access code');
  await captureScreen(page, SCREEN, 'new-code');

  await fillField(page, 'Name', 'Regulars');
  await fillField(page, 'Your own code', 'VIP');
  await pressControl(page, 'Create code');
  await expect(getVisibleText(page, 'Use at least')).toBeVisible();
  await captureScreen(page, SCREEN, 'invalid');

  await fillField(page, 'Your own code', 'VIP-2027');
  await failRequests(page, 'POST', CODES_PATH);
  await pressControl(page, 'Create code');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, SCREEN, 'save-failed');

  await stallRequests(page, 'POST', CODES_PATH);
  await pressControl(page, 'Retry');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, SCREEN, 'saving');
});

test('suspended', async ({ page, backend }) => {
  await openPublicContent(page, await createSuspendedShop(backend));
  await expect(getVisibleText(page, 'Your page is hidden')).toBeVisible();
  await captureScreen(page, SCREEN, 'suspended');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', CODES_PATH);
  await openPublicContent(page, await createEmptyShop(backend));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, SCREEN, 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', CODES_PATH);
  await openPublicContent(page, await createEmptyShop(backend));
  await expect(getVisibleText(page, "Couldn't load your page")).toBeVisible();
  await captureScreen(page, SCREEN, 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  const account = await createPrivateShop(backend);
  await account.api.createAccessCode(account.shopId, {
    label: createLongName('Friends of'),
    code: 'WELCOME-2027',
  });
  await openPublicContent(page, account);
  await expect(getVisibleText(page, 'Customers need a code')).toBeVisible();
  await captureCrowdedScreen(page, SCREEN);

  await page.getByRole('radiogroup').scrollIntoViewIfNeeded();
  await captureScreen(page, SCREEN, 'crowded-visibility');

  await getVisibleText(page, 'Inactive').scrollIntoViewIfNeeded();
  await captureScreen(page, SCREEN, 'crowded-end');

  await pressControl(page, /^WELCOME-2027/);
  await captureCrowdedScreen(page, SCREEN, 'crowded-code');
  await pressControl(page, 'Close');

  await pressControl(page, 'Add access code');
  await captureCrowdedScreen(page, SCREEN, 'crowded-new-code');
});
