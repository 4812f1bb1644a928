import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import { addSamplePhotos } from '../../support/features/photos';
import { createCustomerReview } from '../../support/features/reviews';
import {
  ACCESS_CODE,
  deactivateAccessCodes,
  deletePhotos,
  enterAccessCode,
  PRIVATE_SHOP_PATH,
  PUBLIC_SHOP_PATH,
  publishMinimalShop,
} from '../../support/site/shop-page';
import {
  createCrowdedShop,
  createEmptyShop,
  createLongName,
  createPrivateShop,
  createSeededShop,
} from '../../support/shops';
import { captureSitePage } from '../../support/site/pages';
import { captureCrowdedPage } from '../../support/site/states';

const PAGE_PATTERN = /^\/public\/shops\//;

async function waitForNextFreeTime(page) {
  await expect(page.getByText(/^Today, /)).toBeVisible();
}

test('a public shop', async ({ sitePage, backend }) => {
  await createSeededShop(backend);
  await sitePage.goto(PUBLIC_SHOP_PATH);
  await waitForNextFreeTime(sitePage);
  await captureSitePage(sitePage, 'shop', 'default');
  await captureSitePage(sitePage, 'shop', 'sections', { fullPage: true });

  await sitePage.context().setOffline(true);
  await expect(sitePage.getByText("You're offline.")).toBeVisible();
  await captureSitePage(sitePage, 'shop', 'offline');
});

test('its dialogs', async ({ sitePage, backend }) => {
  await createSeededShop(backend);
  await sitePage.goto(PUBLIC_SHOP_PATH);

  await sitePage.getByRole('button', { name: 'Our yellow door' }).click();
  await captureSitePage(sitePage, 'shop', 'photo');
  await sitePage.keyboard.press('Escape');

  await sitePage.getByRole('button', { name: 'Cut and finish' }).click();
  await captureSitePage(sitePage, 'shop', 'service');
  await sitePage.keyboard.press('Escape');

  const allReviewsButton = sitePage.getByRole('button', { name: /^See all/ });
  await failRequests(sitePage, 'GET', /reviews$/);
  await allReviewsButton.click();
  await expect(sitePage.getByText("Couldn't load the reviews")).toBeVisible();
  await captureSitePage(sitePage, 'shop', 'reviews-load-failed');
  await sitePage.keyboard.press('Escape');

  await sitePage.unrouteAll();
  await allReviewsButton.click();
  await expect(sitePage.getByText('Show more reviews')).toBeVisible();
  await captureSitePage(sitePage, 'shop', 'reviews');
});

test('a shop with little to show', async ({ sitePage, backend }) => {
  const account = await createEmptyShop(backend, { phone: '(503) 555-0100' });
  const path = await publishMinimalShop(account);
  await deletePhotos(account);
  await sitePage.goto(path);
  await waitForNextFreeTime(sitePage);
  await captureSitePage(sitePage, 'shop', 'minimal', { fullPage: true });

  const { api, shopId } = account;
  const [service] = (await api.listServices(shopId)).items;
  await api.updateService(shopId, service.id, { active: false });
  await sitePage.reload();
  await expect(sitePage.getByText('Nothing to book online')).toBeVisible();
  await captureSitePage(sitePage, 'shop', 'empty', { fullPage: true });
});

test('a private shop', async ({ sitePage, backend }) => {
  const account = await createPrivateShop(backend);
  await sitePage.goto(PRIVATE_SHOP_PATH);
  await expect(sitePage.getByLabel('Access code')).toBeVisible();
  await captureSitePage(sitePage, 'access-code', 'default');

  await enterAccessCode(sitePage, 'spring-fair');
  await expect(sitePage.getByText("That code isn't right")).toBeVisible();
  await captureSitePage(sitePage, 'access-code', 'invalid');

  await failRequests(sitePage, 'POST', PAGE_PATTERN);
  await enterAccessCode(sitePage, ACCESS_CODE);
  await expect(sitePage.getByRole('alert')).toBeVisible();
  await captureSitePage(sitePage, 'access-code', 'save-failed');

  await sitePage.unrouteAll();
  await enterAccessCode(sitePage, ACCESS_CODE);
  await waitForNextFreeTime(sitePage);
  await expect(sitePage.locator('img[src^="blob:"]')).toBeVisible();
  await captureSitePage(sitePage, 'shop', 'private');

  await deactivateAccessCodes(account);
  await sitePage.reload();
  await expect(sitePage.getByText('no longer works')).toBeVisible();
  await captureSitePage(sitePage, 'access-code', 'deactivated');
});

test('an access code that is being checked', async ({ sitePage, backend }) => {
  await createPrivateShop(backend);
  await sitePage.goto(PRIVATE_SHOP_PATH);
  await stallRequests(sitePage, 'POST', PAGE_PATTERN);

  await enterAccessCode(sitePage, ACCESS_CODE);
  await sitePage.locator('[aria-busy=true]').waitFor();
  await captureSitePage(sitePage, 'access-code', 'saving');
});

test('an access code while offline', async ({ sitePage, backend }) => {
  await createPrivateShop(backend);
  await sitePage.goto(PRIVATE_SHOP_PATH);
  await expect(sitePage.getByLabel('Access code')).toBeVisible();

  await sitePage.context().setOffline(true);
  await sitePage.getByText("You're offline").waitFor();
  await captureSitePage(sitePage, 'access-code', 'offline');
});

test('loading', async ({ sitePage }) => {
  await stallRequests(sitePage, 'GET', PAGE_PATTERN);
  await sitePage.goto(PUBLIC_SHOP_PATH);
  await expect(sitePage.getByLabel('Loading', { exact: true })).toBeVisible();
  await captureSitePage(sitePage, 'shop', 'loading');

  await sitePage.goto(`${PUBLIC_SHOP_PATH}/services`);
  await expect(sitePage.getByLabel('Loading', { exact: true })).toBeVisible();
  await captureSitePage(sitePage, 'service-step', 'loading');
});

test('load failed', async ({ sitePage }) => {
  await failRequests(sitePage, 'GET', PAGE_PATTERN);
  await sitePage.goto(PUBLIC_SHOP_PATH);
  await expect(sitePage.getByText("Couldn't load this shop")).toBeVisible();
  await captureSitePage(sitePage, 'shop', 'load-failed');
});

test('unknown shop', async ({ sitePage }) => {
  await sitePage.goto(PUBLIC_SHOP_PATH);
  await expect(sitePage.getByText("We can't find this shop")).toBeVisible();
  await captureSitePage(sitePage, 'shop', 'not-found');
});

test.describe(() => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('crowded, seen from another timezone', async ({ sitePage, backend }) => {
    const account = await createCrowdedShop(backend);
    const text = createLongName('Thanks to').repeat(25);
    await account.api.updateShop(account.shopId, { description: text });
    await addSamplePhotos(account, Array(5).fill({ kind: 'shop' }));
    const path = await publishMinimalShop(account);
    await createCustomerReview(backend, account, {
      customerName: createLongName('Alexandria'),
      rating: 4,
      text,
    });
    await sitePage.goto(path);
    await waitForNextFreeTime(sitePage);
    await expect(sitePage.getByText('Times are in Pacific Time')).toBeVisible();
    await captureCrowdedPage(sitePage, 'shop', { fullPage: true });
  });
});
