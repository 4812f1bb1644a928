import {
  createBookableShop,
  CUSTOMER,
  listShopBookings,
  MONDAY_START_AT,
  occupySlot,
  openDetailsSignedIn,
} from '../../../support/features/bookable-shop';
import { expect, test } from '../../../support/fixtures';
import {
  chooseTime,
  enterEmailedCode,
  fillDetails,
  getOption,
  getSubmitButton,
  waitForBookingPage,
} from '../../../support/site/booking';

async function openFilledDetails(page, backend) {
  const shop = await createBookableShop(backend);
  await page.goto(shop.timePath);
  await chooseTime(page, {
    staffName: 'Theo',
    day: 'Monday',
    time: '10:00 AM',
  });
  await fillDetails(page, CUSTOMER);
  return shop;
}

async function openCodeStep(page, backend) {
  const shop = await openFilledDetails(page, backend);
  await getSubmitButton(page).click();
  await page.getByLabel('Sign-in code').waitFor();
  return shop;
}

async function expectTypedDetails(page) {
  await expect(page.getByLabel('Name')).toHaveValue(CUSTOMER.name);
  await expect(page.getByLabel('Phone')).toHaveValue(CUSTOMER.phone);
  await expect(page.getByLabel('Anything we should know?')).toHaveValue(
    CUSTOMER.note,
  );
}

test("the browser's Back keeps the choice and the details", async ({
  sitePage,
  backend,
}) => {
  await openFilledDetails(sitePage, backend);

  await sitePage.goBack();

  await expect(getOption(sitePage, 'Theo')).toBeChecked();
  await expect(getOption(sitePage, '10:00 AM')).toBeChecked();
  await sitePage.getByRole('button', { name: 'Continue' }).click();
  await expectTypedDetails(sitePage);
});

test('the back arrow of the code step returns to the details', async ({
  sitePage,
  backend,
}) => {
  await openCodeStep(sitePage, backend);

  await sitePage.getByRole('link', { name: 'Back' }).click();

  await expectTypedDetails(sitePage);
});

test('the code still books after a reload', async ({ sitePage, backend }) => {
  const shop = await openCodeStep(sitePage, backend);

  await sitePage.reload();
  await enterEmailedCode(sitePage, backend, CUSTOMER.email);

  await waitForBookingPage(sitePage);
  expect(await listShopBookings(shop)).toMatchObject([
    { startAt: MONDAY_START_AT, note: CUSTOMER.note },
  ]);
});

test('a changed email gets the booking', async ({ sitePage, backend }) => {
  const shop = await openCodeStep(sitePage, backend);

  await sitePage.getByRole('button', { name: 'Change email' }).click();
  await sitePage.getByLabel('Email').fill('lind@mail.example');
  await getSubmitButton(sitePage).click();
  await enterEmailedCode(sitePage, backend, 'lind@mail.example');

  await waitForBookingPage(sitePage);
  expect(await listShopBookings(shop)).toMatchObject([
    { customerEmail: 'lind@mail.example' },
  ]);
});

test('a lost race shows fresh times and keeps the details', async ({
  sitePage,
  backend,
}) => {
  await occupySlot(await openCodeStep(sitePage, backend));

  await enterEmailedCode(sitePage, backend, CUSTOMER.email);

  await expect(sitePage.getByText('That time was just taken')).toBeVisible();
  await expect(getOption(sitePage, '10:00 AM')).toBeHidden();
  await chooseTime(sitePage, { time: '11:00 AM' });
  await expectTypedDetails(sitePage);
});

test('a time that left the booking window counts as taken', async ({
  sitePage,
  backend,
}) => {
  const { api, shopId } = await openCodeStep(sitePage, backend);
  await api.updateBookingSettings(shopId, { leadTimeMin: 3 * 24 * 60 });

  await enterEmailedCode(sitePage, backend, CUSTOMER.email);

  await expect(sitePage.getByText('That time was just taken')).toBeVisible();
});

test('an expired session asks for a code and then books', async ({
  sitePage,
  backend,
}) => {
  const shop = await createBookableShop(backend);
  const customer = await openDetailsSignedIn(sitePage, backend, shop);
  await customer.api.signOut();

  await getSubmitButton(sitePage).click();
  await enterEmailedCode(sitePage, backend, CUSTOMER.email);

  await waitForBookingPage(sitePage);
  expect(await listShopBookings(shop)).toMatchObject([
    { customerName: CUSTOMER.name },
  ]);
});
