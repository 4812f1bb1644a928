import { TEST_LOGINS } from '@dayline/dev/test-logins';
import {
  fillField,
  getVisibleText,
  launchApp,
  openTab,
  pressControl,
} from '../../support/app';
import { signIn } from '../../support/backend';
import {
  createBookableShop,
  openDetailsSignedIn,
} from '../../support/features/bookable-shop';
import { captureScreen } from '../../support/capture';
import { test } from '../../support/fixtures';
import { waitForOfflineData } from '../../support/offline';
import { createSeededShop } from '../../support/shops';
import { getSubmitButton } from '../../support/site/booking';
import { captureSitePage, openSiteAs } from '../../support/site/pages';

const API_PATHS =
  /^\/(auth|me|memberships|shops|public|customer|conversations)\b/;
const UNAVAILABLE_MESSAGE = "Dayline isn't available";

/** Answers each API request as the server does without PostgreSQL. */
async function startOutage(page) {
  await page.route(
    (url) => API_PATHS.test(url.pathname),
    (route) =>
      route.fulfill({
        status: 503,
        json: { code: 'unavailable', message: 'PostgreSQL is unreachable' },
      }),
  );
}

async function captureAppFailure(page, text, screen, state = 'unavailable') {
  await getVisibleText(page, text).waitFor();
  await captureScreen(page, screen, state);
}

async function captureSiteFailure(page, pageName) {
  await page.getByText('Try again in a few minutes').waitFor();
  await captureSitePage(page, pageName, 'unavailable');
}

test.describe('the app', () => {
  test('signing in', async ({ page }) => {
    await page.goto('/');
    await fillField(page, 'Email', 'maya@juniper.example');
    await pressControl(page, 'Send code');
    await getVisibleText(page, 'Check your email').waitFor();
    await startOutage(page);

    await page.clock.fastForward('00:30');
    await pressControl(page, 'Send a new code');
    await captureAppFailure(
      page,
      /Couldn't send/,
      'sign-in',
      'new-code-not-sent',
    );

    await pressControl(page, 'Change email');
    await pressControl(page, 'Send code');
    await captureAppFailure(page, 'on our side', 'sign-in', 'code-not-sent');
  });

  test('a launch with nothing stored', async ({ page, backend }) => {
    await startOutage(page);
    await launchApp(page, await createSeededShop(backend));
    await captureAppFailure(page, UNAVAILABLE_MESSAGE, 'opening-shop');
  });

  test('a launch with stored days', async ({ page, backend }) => {
    await launchApp(page, await createSeededShop(backend));
    await waitForOfflineData(page);
    await startOutage(page);
    await page.reload();
    await captureAppFailure(page, "Couldn't refresh.", 'today');

    await openTab(page, 'Messages');
    await captureAppFailure(page, UNAVAILABLE_MESSAGE, 'messages');

    await openTab(page, 'Bookings');
    await page
      .getByTestId('booking-list')
      .getByRole('button', { name: /Pending/ })
      .first()
      .click();
    await page
      .getByRole('button', { name: /^Confirm/ })
      .last()
      .click();
    await captureAppFailure(page, 'Retry', 'booking-detail');
  });
});

test.describe('the site', () => {
  test("a shop's page", async ({ sitePage, backend }) => {
    const { slug } = await createBookableShop(backend);
    await startOutage(sitePage);
    await sitePage.goto(`/book/${slug}`);
    await captureSiteFailure(sitePage, 'shop');
  });

  test('confirming a booking', async ({ sitePage, backend }) => {
    const shop = await createBookableShop(backend);
    await openDetailsSignedIn(sitePage, backend, shop);
    await startOutage(sitePage);
    await getSubmitButton(sitePage).click();
    await captureSiteFailure(sitePage, 'details-step');
  });

  test('My bookings', async ({ sitePage, backend }) => {
    const customer = await signIn(backend, TEST_LOGINS.customer);
    await startOutage(sitePage);
    await openSiteAs(sitePage, customer, '/account');
    await captureSiteFailure(sitePage, 'bookings');
  });
});
