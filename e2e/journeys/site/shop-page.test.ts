import { gzipSync } from 'node:zlib';
import { expect, test } from '../../support/fixtures';
import { failRequests } from '../../support/network';
import { createCustomerReview } from '../../support/features/reviews';
import {
  PUBLIC_SHOP_PATH,
  publishMinimalShop,
} from '../../support/site/shop-page';
import {
  createCrowdedShop,
  createEmptyShop,
  createSeededShop,
  createUnbookedShop,
} from '../../support/shops';
import { expectNoAxeViolations } from '../../support/site/pages';

const MAX_SCRIPT_BYTES = 150_000;

async function openSalon(page) {
  await page.goto(PUBLIC_SHOP_PATH);
  await expect(page.getByText(/^Today, /)).toBeVisible();
}

test('a shop page needs less than 150,000 bytes of gzipped JavaScript', async ({
  request,
  backend,
}) => {
  const shopPath = await publishMinimalShop(await createEmptyShop(backend));
  const html = await (await request.get(backend.siteUrl + shopPath)).text();

  let byteCount = 0;
  for (const path of html.match(/\/assets\/[^"]+\.js/g)) {
    const response = await request.get(backend.siteUrl + path);
    byteCount += gzipSync(await response.body()).length;
  }

  expect(byteCount).toBeLessThan(MAX_SCRIPT_BYTES);
});

test.describe('the sample salon', () => {
  test.beforeEach(async ({ sitePage, backend }) => {
    await createUnbookedShop(backend);
    await openSalon(sitePage);
  });

  test('leads to My bookings on a phone', async ({ sitePage }) => {
    await sitePage.getByRole('link', { name: 'My bookings' }).click();

    await expect(sitePage).toHaveURL('/account');
  });

  test('lets the keyboard skip to the team and book a person', async ({
    sitePage,
  }) => {
    await sitePage.getByRole('link', { name: 'Team' }).press('Enter');
    await sitePage.keyboard.press('Tab');
    await sitePage.keyboard.press('Enter');

    await expect(sitePage).toHaveURL(/\/services\?staff=/);
  });

  test('moves through the lightbox with the arrow keys', async ({
    sitePage,
  }) => {
    await sitePage.getByLabel('Our yellow door').press('Enter');
    await sitePage.keyboard.press('ArrowRight');

    const lightbox = sitePage.getByRole('dialog');
    await expect(lightbox.getByText('The lounge')).toBeInViewport();
    await expect(lightbox.getByRole('status')).toHaveText('3 of 3');
  });

  test("returns from a service's photo to its dialog on Escape", async ({
    sitePage,
  }) => {
    await sitePage.getByRole('button', { name: 'Cut and finish' }).click();
    const photoButton = sitePage.getByRole('button', {
      name: 'Tools of the trade',
    });
    await photoButton.press('Enter');

    await sitePage.keyboard.press('Escape');

    await expect(photoButton).toBeFocused();
  });

  test("stays clear of a phone's notch in landscape", async ({ sitePage }) => {
    const insets = { left: 47, right: 47 };
    const devTools = await sitePage.context().newCDPSession(sitePage);
    await sitePage.setViewportSize({ width: 844, height: 390 });

    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

    const heading = sitePage.getByRole('heading', { level: 1 });
    await expect
      .poll(async () => (await heading.boundingBox()).x)
      .toBeGreaterThanOrEqual(insets.left);
  });

  test('shows the lowest price when the next free time fails to load', async ({
    sitePage,
  }) => {
    await failRequests(sitePage, 'GET', /\/slots$/);

    await sitePage.reload();

    await expect(sitePage.getByText(/^From \$\d+$/)).toBeVisible();
  });
});

test.describe('the sample salon with its reviews', () => {
  test.beforeEach(async ({ sitePage, backend }) => {
    await createSeededShop(backend);
    await openSalon(sitePage);
  });

  test('passes axe', async ({ sitePage }) => {
    await expectNoAxeViolations(sitePage);
  });

  test('marks the link of the section in view', async ({ sitePage }) => {
    await sitePage
      .getByRole('region', { name: 'Reviews' })
      .evaluate((section) => section.scrollIntoView());

    await expect(sitePage.locator('a[aria-current="true"]')).toHaveText(
      'Reviews',
    );
  });

  test('pages through all reviews', async ({ sitePage }) => {
    await sitePage.getByRole('button', { name: /^See all/ }).click();
    const reviews = sitePage.getByRole('dialog').getByRole('listitem');
    await expect(reviews).toHaveCount(20);

    await sitePage.getByRole('button', { name: 'Show more reviews' }).click();

    await expect(reviews.nth(20)).toBeVisible();
  });

  test('keeps Close in view at the end of a long dialog', async ({
    sitePage,
  }) => {
    await sitePage.getByRole('button', { name: /^See all/ }).click();

    await sitePage.getByText('Show more reviews').scrollIntoViewIfNeeded();

    await expect(
      sitePage.getByRole('button', { name: 'Close' }),
    ).toBeInViewport();
  });
});

test('a day off today moves the next free time and closes the hours', async ({
  sitePage,
  backend,
}) => {
  const account = await createEmptyShop(backend);
  await account.api.createDayOff(account.shopId, {
    startDate: '2027-01-08',
    endDate: '2027-01-08',
    label: '',
  });

  await sitePage.goto(await publishMinimalShop(account));

  await expect(sitePage.getByText(/^Tomorrow, 11:00\sAM$/)).toBeVisible();
  await expect(sitePage.locator('[aria-current="date"] dd')).toHaveText(
    'Closed',
  );
});

test("HTML and quotes in a shop's text stay text", async ({
  sitePage,
  backend,
}) => {
  const text = `<b>Jo's</b> "Cuts" &amp; <img src=x>`;
  const account = await createEmptyShop(backend, {
    name: text,
    description: text,
  });
  const path = await publishMinimalShop(account);
  await createCustomerReview(backend, account, {
    customerName: 'Nora',
    rating: 5,
    text,
  });

  await sitePage.goto(path);

  await expect(sitePage.getByText(text, { exact: true })).toHaveCount(3);
  await expect(sitePage).toHaveTitle(`${text} · Dayline`);
});

test('80-character names fit a width of 320 px', async ({
  sitePage,
  backend,
}) => {
  await sitePage.setViewportSize({ width: 320, height: 640 });

  await sitePage.goto(
    await publishMinimalShop(await createCrowdedShop(backend)),
  );

  await expect(sitePage.getByText(/^Today, /)).toBeVisible();
  await expect(sitePage.locator('html')).toHaveJSProperty('scrollWidth', 320);
});
