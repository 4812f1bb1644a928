import {
  createBookableShop,
  listShopBookings,
  MONDAY_START_AT,
  openDetailsSignedIn,
} from '../../../support/features/bookable-shop';
import { expect, test } from '../../../support/fixtures';
import { dropNextResponse, stallRequests } from '../../../support/network';
import {
  chooseTime,
  getOption,
  getSubmitButton,
  waitForBookingPage,
} from '../../../support/site/booking';

const CREATE_PATH = /^\/public\/.*\/bookings$/;

async function bookWithoutResponse(page, backend) {
  const shop = await createBookableShop(backend);
  await openDetailsSignedIn(page, backend, shop);
  await dropNextResponse(page, CREATE_PATH);
  await getSubmitButton(page).click();
  await page.getByText("We couldn't reach Dayline").waitFor();
  return shop;
}

async function submitAnotherTime(page) {
  await page.getByRole('link', { name: 'Back' }).click();
  await chooseTime(page, { time: '3:00 PM' });
  await getSubmitButton(page).click();
}

test('a retry after a reload books once', async ({ sitePage, backend }) => {
  const shop = await bookWithoutResponse(sitePage, backend);

  await sitePage.reload();
  await sitePage.getByLabel('Name').press('Enter');

  await waitForBookingPage(sitePage);
  expect(await listShopBookings(shop)).toHaveLength(1);
});

test('the time step says that the booking may exist', async ({
  sitePage,
  backend,
}) => {
  await bookWithoutResponse(sitePage, backend);

  await sitePage.getByRole('link', { name: 'Back' }).click();

  await expect(sitePage.getByText('may have gone through')).toBeVisible();
});

test('Back before the response says that the booking may exist', async ({
  sitePage,
  backend,
}) => {
  await openDetailsSignedIn(
    sitePage,
    backend,
    await createBookableShop(backend),
  );
  await stallRequests(sitePage, 'POST', CREATE_PATH);
  await getSubmitButton(sitePage).click();
  await expect(getSubmitButton(sitePage)).toHaveAttribute('aria-busy', 'true');

  await sitePage.getByRole('link', { name: 'Back' }).click();

  await expect(sitePage.getByText('may have gone through')).toBeVisible();
});

test('a refused request is not reported as a possible booking', async ({
  sitePage,
  backend,
}) => {
  const shop = await createBookableShop(backend);
  const customer = await openDetailsSignedIn(sitePage, backend, shop);
  await customer.api.signOut();
  await getSubmitButton(sitePage).click();
  await sitePage.getByLabel('Sign-in code').waitFor();

  await sitePage.goto(shop.timePath);

  await getOption(sitePage, '2:00 PM').waitFor();
  await expect(sitePage.getByText('may have gone through')).toBeHidden();
});

test('another time reports the first booking and adds none', async ({
  sitePage,
  backend,
}) => {
  const shop = await bookWithoutResponse(sitePage, backend);

  await submitAnotherTime(sitePage);

  await expect(sitePage.getByRole('dialog')).toContainText('10:00 AM');
  await sitePage.getByRole('button', { name: 'View this booking' }).click();
  await waitForBookingPage(sitePage);
  expect(await listShopBookings(shop)).toMatchObject([
    { startAt: MONDAY_START_AT },
  ]);
});

test('another time is booked too once the customer asks for both', async ({
  sitePage,
  backend,
}) => {
  const shop = await bookWithoutResponse(sitePage, backend);
  await submitAnotherTime(sitePage);

  await sitePage.getByRole('button', { name: 'Make a second booking' }).click();

  await waitForBookingPage(sitePage);
  expect(await listShopBookings(shop)).toHaveLength(2);
});

test('a retry books anew if the first booking was cancelled', async ({
  sitePage,
  backend,
}) => {
  const shop = await bookWithoutResponse(sitePage, backend);
  const [{ id }] = await listShopBookings(shop);
  await shop.api.changeBookingStatus(shop.shopId, id, {
    status: 'cancelled_by_customer',
  });

  await getSubmitButton(sitePage).click();

  await expect(sitePage.getByText("You're booked")).toBeVisible();
});
