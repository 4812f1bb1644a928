import { signIn } from '../../../support/backend';
import {
  bookHaircut,
  createBookableShop,
  CUSTOMER,
  listShopBookings,
  MONDAY_START_AT,
  openDetailsSignedIn,
} from '../../../support/features/bookable-shop';
import { expect, test } from '../../../support/fixtures';
import { expectNoAxeViolations, openSiteAs } from '../../../support/site/pages';
import {
  bookOnSite,
  chooseService,
  chooseTime,
  enterEmailedCode,
  fillDetails,
  getOption,
  getSubmitButton,
  waitForBookingPage,
} from '../../../support/site/booking';

const MONDAY_HAIRCUT = {
  ...CUSTOMER,
  serviceName: 'Haircut',
  day: 'Monday, Jan 11',
  time: '10:00 AM',
};

test('a new customer books, with the emailed code last', async ({
  sitePage,
  backend,
}) => {
  const shop = await createBookableShop(backend);
  await sitePage.goto(`/book/${shop.slug}`);

  await bookOnSite(sitePage, backend, { ...MONDAY_HAIRCUT, staffName: 'Theo' });

  await expect(
    sitePage.getByText(`We emailed the details to ${CUSTOMER.email}`),
  ).toBeVisible();
  expect(await listShopBookings(shop)).toMatchObject([
    {
      status: 'confirmed',
      staffName: 'Theo',
      startAt: MONDAY_START_AT,
      customerName: CUSTOMER.name,
      customerPhone: CUSTOMER.phone,
      customerEmail: CUSTOMER.email,
      note: CUSTOMER.note,
    },
  ]);
});

test('a returning customer books in four taps from the shop page', async ({
  sitePage,
  backend,
}) => {
  const shop = await createBookableShop(backend);
  const customer = await signIn(backend, CUSTOMER.email);
  await bookHaircut(customer, shop);
  await openSiteAs(sitePage, customer, `/book/${shop.slug}`);

  await sitePage.getByRole('link', { name: 'Book Haircut' }).tap();
  await getOption(sitePage, '2:00 PM').tap();
  await sitePage.getByRole('button', { name: 'Continue' }).tap();
  await expect(
    sitePage.getByText(`Signed in as ${CUSTOMER.email}`),
  ).toBeVisible();
  await sitePage.getByRole('button', { name: 'Confirm booking' }).tap();

  await waitForBookingPage(sitePage);
  const [booking] = await listShopBookings(shop);
  expect(booking).toMatchObject({
    startAt: '2027-01-08T22:00:00.000Z',
    customerName: CUSTOMER.name,
    customerPhone: CUSTOMER.phone,
  });
});

test('"Not you?" removes the account and its details', async ({
  sitePage,
  backend,
}) => {
  await openDetailsSignedIn(
    sitePage,
    backend,
    await createBookableShop(backend),
  );

  await sitePage.getByRole('button', { name: 'Not you?' }).click();

  await expect(sitePage.getByLabel('Email')).toHaveValue('');
  await expect(sitePage.getByLabel('Name')).toHaveValue('');
});

test('a party books seats in a class at the total price', async ({
  sitePage,
  backend,
}) => {
  const shop = await createBookableShop(backend);
  await sitePage.goto(`/book/${shop.slug}/time?service=${shop.classId}`);

  await sitePage.getByRole('button', { name: 'Increase' }).dblclick();
  await expect(getOption(sitePage, '2:00 PM, 4 seats left')).toBeVisible();
  await chooseTime(sitePage);
  await expect(sitePage.getByText('$90 on the day')).toBeVisible();
  await fillDetails(sitePage, CUSTOMER);
  await getSubmitButton(sitePage).click();
  await enterEmailedCode(sitePage, backend, CUSTOMER.email);

  await waitForBookingPage(sitePage);
  expect(await listShopBookings(shop)).toMatchObject([
    { partySize: 3, priceMinor: 9000 },
  ]);
});

for (const staffName of ['Theo', 'Anyone']) {
  test(`Back from a new booking with ${staffName} says that the time is booked`, async ({
    sitePage,
    backend,
  }) => {
    const shop = await createBookableShop(backend);
    await sitePage.goto(`/book/${shop.slug}/services`);
    await bookOnSite(sitePage, backend, { ...MONDAY_HAIRCUT, staffName });

    await sitePage.goBack();

    await expect(
      sitePage.getByText('You already took this time'),
    ).toBeVisible();
  });
}

test('a staff member who left during the booking is reported', async ({
  sitePage,
  backend,
}) => {
  const shop = await createBookableShop(backend);
  await openDetailsSignedIn(sitePage, backend, shop);
  await shop.api.updateStaffMember(shop.shopId, shop.theoId, { active: false });

  await getSubmitButton(sitePage).click();

  await expect(
    sitePage.getByText('no longer offers this service'),
  ).toBeVisible();
});

test('the next booking starts from an empty draft', async ({
  sitePage,
  backend,
}) => {
  const shop = await createBookableShop(backend);
  await sitePage.goto(`/book/${shop.slug}/services`);
  await bookOnSite(sitePage, backend, MONDAY_HAIRCUT);

  await sitePage.goBack();
  await chooseTime(sitePage, { time: '3:00 PM' });
  await getSubmitButton(sitePage).click();

  await waitForBookingPage(sitePage);
  expect(await listShopBookings(shop)).toMatchObject([
    { note: CUSTOMER.note },
    { note: '' },
  ]);
});

test('every step passes axe', async ({ sitePage, backend }) => {
  const shop = await createBookableShop(backend);
  await sitePage.goto(`/book/${shop.slug}/services`);
  await sitePage.getByText('Choose a service').waitFor();
  await expectNoAxeViolations(sitePage);

  await chooseService(sitePage, 'Haircut');
  await getOption(sitePage, '2:00 PM').check();
  await expectNoAxeViolations(sitePage);

  await chooseTime(sitePage);
  await expectNoAxeViolations(sitePage);

  await fillDetails(sitePage, CUSTOMER);
  await getSubmitButton(sitePage).click();
  await sitePage.getByLabel('Sign-in code').waitFor();
  await expectNoAxeViolations(sitePage);
});

test.describe('in a browser where it is already Saturday', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test("the time step opens on the shop's today and names its timezone", async ({
    sitePage,
    backend,
  }) => {
    await sitePage.goto((await createBookableShop(backend)).timePath);

    await expect(getOption(sitePage, 'Friday, Jan 8')).toBeChecked();
    await expect(sitePage.getByText('Times are in Pacific Time')).toBeVisible();
  });

  test("a chosen time is booked on the shop's clock", async ({
    sitePage,
    backend,
  }) => {
    const shop = await createBookableShop(backend);
    await sitePage.goto(`/book/${shop.slug}/services`);

    await bookOnSite(sitePage, backend, MONDAY_HAIRCUT);

    expect(await listShopBookings(shop)).toMatchObject([
      { startAt: MONDAY_START_AT },
    ]);
  });
});
