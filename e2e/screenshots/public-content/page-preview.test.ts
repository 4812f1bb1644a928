import { getVisibleText, pressControl } from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests } from '../../support/network';
import {
  createCustomerReview,
  openPreview,
} from '../../support/features/reviews';
import {
  createCrowdedShop,
  createEmptyShop,
  createLongName,
  createSeededShop,
  createSuspendedShop,
} from '../../support/shops';

/** Opens a section and scrolls its tab to the top. */
async function openSection(page, name) {
  const tab = page.getByRole('tab', { name, exact: true });
  await tab.click();
  await tab.evaluate((element) => element.scrollIntoView());
}

async function createPrivateSalon(backend) {
  const account = await createSeededShop(backend);
  await account.api.updateShop(account.shopId, { visibility: 'private' });
  return account;
}

test('a public shop', async ({ page, backend }) => {
  await openPreview(page, await createSeededShop(backend));
  await expect(getVisibleText(page, 'Everyone can see this')).toBeVisible();
  await captureScreen(page, 'page-preview', 'default');

  await pressControl(page, /^Shop photo 1/);
  await captureScreen(page, 'page-preview', 'photo');
  await pressControl(page, 'Close');

  await pressControl(page, /^Balayage/);
  await captureScreen(page, 'page-preview', 'service');
  await pressControl(page, 'Close');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'page-preview', 'offline');
});

test('the sections', async ({ page, backend }) => {
  await openPreview(page, await createSeededShop(backend));
  for (const name of ['Team', 'Work', 'Reviews', 'About']) {
    await openSection(page, name);
    await captureScreen(page, 'page-preview', name.toLowerCase());
  }
});

test('private, with a code', async ({ page, backend }) => {
  const account = await createPrivateSalon(backend);
  await account.api.createAccessCode(account.shopId, { label: 'Regulars' });
  await openPreview(page, account);
  await expect(getVisibleText(page, 'a code can see this')).toBeVisible();
  await captureScreen(page, 'page-preview', 'private');
});

test('private, with no active code', async ({ page, backend }) => {
  await openPreview(page, await createPrivateSalon(backend));
  await expect(getVisibleText(page, 'Manage access')).toBeVisible();
  await captureScreen(page, 'page-preview', 'no-active-code');
});

test('suspended', async ({ page, backend }) => {
  const account = await createSuspendedShop(backend);
  await openPreview(page, account);
  await expect(getVisibleText(page, 'Nobody can see this')).toBeVisible();
  await captureScreen(page, 'page-preview', 'suspended');
});

test('an empty draft', async ({ page, backend }) => {
  await openPreview(page, await createEmptyShop(backend));
  await expect(getVisibleText(page, 'Nothing to book yet')).toBeVisible();
  await captureScreen(page, 'page-preview', 'empty');
  for (const name of ['Work', 'Reviews', 'About']) {
    await pressControl(page, name, 'tab');
    await captureScreen(page, 'page-preview', `empty-${name.toLowerCase()}`);
  }
});

// Public content loads the page before it offers the preview, so only a refresh can fail here.
test('refresh failed', async ({ page, backend }) => {
  await openPreview(page, await createEmptyShop(backend));
  await failRequests(page, 'GET', /\/preview$/);
  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await page.context().setOffline(false);
  await expect(getVisibleText(page, "Couldn't refresh.")).toBeVisible();
  await captureScreen(page, 'page-preview', 'refresh-failed');
});

test('crowded', async ({ page, backend }) => {
  const account = await createCrowdedShop(backend);
  await createCustomerReview(backend, account, {
    customerName: createLongName('Alexandria'),
    rating: 4,
    text: createLongName('Thanks to').repeat(25),
  });
  await openPreview(page, account);
  await expect(getVisibleText(page, 'Nobody can see this')).toBeVisible();
  await captureCrowdedScreen(page, 'page-preview');

  for (const name of ['Team', 'Reviews', 'About', 'Services']) {
    await openSection(page, name);
    await captureCrowdedScreen(
      page,
      'page-preview',
      `crowded-${name.toLowerCase()}`,
    );
  }
  await pressControl(page, /^Express/);
  await captureCrowdedScreen(page, 'page-preview', 'crowded-service');
});
