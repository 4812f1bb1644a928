import { CUSTOMER } from '../../support/features/bookable-shop';
import { expect, test } from '../../support/fixtures';
import { addSamplePhotos } from '../../support/features/photos';
import {
  ACCESS_CODE,
  deactivateAccessCodes,
  enterAccessCode,
  PRIVATE_SHOP_PATH,
} from '../../support/site/shop-page';
import { createPrivateShop } from '../../support/shops';
import { expectNoAxeViolations } from '../../support/site/pages';
import { bookOnSite } from '../../support/site/booking';

let account;

test.beforeEach(async ({ sitePage, backend }) => {
  account = await createPrivateShop(backend);
  await sitePage.goto(PRIVATE_SHOP_PATH);
  await expect(sitePage.getByLabel('Access code')).toBeVisible();
});

function getShopName(page) {
  return page.getByRole('heading', { name: 'Willow Bridal Loft' });
}

async function openShop(page) {
  await enterAccessCode(page, ACCESS_CODE);
  await expect(page.getByText(/^Today, /)).toBeVisible();
  await expect(page.locator('img[src^="blob:"]')).toBeVisible();
}

async function returnToTab(page) {
  await page.evaluate(() => dispatchEvent(new Event('visibilitychange')));
}

test('the code form passes axe', async ({ sitePage }) => {
  await expectNoAxeViolations(sitePage);
});

test('a code typed in lower case with a wide space is remembered', async ({
  sitePage,
}) => {
  await enterAccessCode(sitePage, 'w7hk\u30004nra');
  await expect(getShopName(sitePage)).toBeVisible();

  await sitePage.reload();

  await expect(getShopName(sitePage)).toBeVisible();
});

test('a customer with the code books', async ({ sitePage, backend }) => {
  await openShop(sitePage);

  await bookOnSite(sitePage, backend, {
    name: CUSTOMER.name,
    email: CUSTOMER.email,
    serviceName: 'Bridal trial',
  });

  const { items } = await account.api.listBookings(account.shopId, {});
  expect(items).toContainEqual(
    expect.objectContaining({ customerEmail: CUSTOMER.email }),
  );
});

test('a refused code stays in the field, above the reason', async ({
  sitePage,
}) => {
  await enterAccessCode(sitePage, 'WRONG-CODE');

  const field = sitePage.getByLabel('Access code');
  await expect(field).toHaveAccessibleDescription(/That code isn't right/);
  await expect(field).toHaveValue('WRONG-CODE');
});

test('a half-typed code survives a visit to another tab', async ({
  sitePage,
}) => {
  await sitePage.getByLabel('Access code').fill('W7HK');
  await sitePage.clock.fastForward('01:00');

  await Promise.all([
    sitePage.waitForResponse(/\/public\/shops\//),
    returnToTab(sitePage),
  ]);

  await expect(sitePage.getByLabel('Access code')).toHaveValue('W7HK');
});

test('a deactivated code closes the page on return to its tab', async ({
  sitePage,
}) => {
  await openShop(sitePage);
  await deactivateAccessCodes(account);

  await returnToTab(sitePage);

  await expect(sitePage.getByText('no longer works')).toBeVisible();
  await expect(getShopName(sitePage)).toBeHidden();
});

test('a deactivated code stops a booking from the cached page', async ({
  sitePage,
}) => {
  await openShop(sitePage);
  await deactivateAccessCodes(account);

  await sitePage.getByRole('link', { name: 'Book now' }).click();

  await expect(sitePage.getByLabel('Access code')).toBeVisible();
});

test('a refused request for slots closes the loaded page', async ({
  sitePage,
}) => {
  await openShop(sitePage);
  await sitePage.route(
    '**/slots?*',
    async (route) => {
      await deactivateAccessCodes(account);
      await route.continue();
    },
    { times: 1 },
  );

  await sitePage.reload();

  await expect(sitePage.getByText('no longer works')).toBeVisible();
});

test('a photo downloads only once it is near the viewport', async ({
  sitePage,
}) => {
  await addSamplePhotos(account, [{ kind: 'work', caption: 'Updo' }]);
  await sitePage.setViewportSize({ width: 390, height: 400 });
  const thumbnailUrls = [];
  sitePage.on('request', (request) => {
    if (request.url().endsWith('/thumbnail')) thumbnailUrls.push(request.url());
  });
  await openShop(sitePage);
  expect(thumbnailUrls).toEqual([]);

  await sitePage.getByRole('link', { name: 'Work' }).click();

  await expect(sitePage.getByLabel('Updo').locator('img')).toHaveAttribute(
    'src',
    /^blob:/,
  );
});
