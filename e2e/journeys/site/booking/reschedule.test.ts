import { suspendShop } from '@dayline/server/services/shops/suspension';
import {
  createBookableShop,
  listShopBookings,
  occupySlot,
  openReschedule,
} from '../../../support/features/bookable-shop';
import { expect, test } from '../../../support/fixtures';
import { dropNextResponse } from '../../../support/network';
import { expectNoAxeViolations } from '../../../support/site/pages';
import { getOption } from '../../../support/site/booking';

const AFTERNOON_START_AT = '2027-01-11T23:00:00.000Z';

async function moveToAfternoon(page) {
  await getOption(page, '3:00 PM').check();
  await page.getByRole('button', { name: 'Move booking' }).click();
}

test('a customer moves a booking', async ({ sitePage, backend }) => {
  const shop = await createBookableShop(backend);
  await openReschedule(sitePage, backend, shop);
  await expect(getOption(sitePage, '10:00 AM, current time')).toBeDisabled();
  await expectNoAxeViolations(sitePage);

  await moveToAfternoon(sitePage);

  await expect(sitePage.getByText('Your booking was moved')).toBeVisible();
  expect(await listShopBookings(shop)).toMatchObject([
    { startAt: AFTERNOON_START_AT },
  ]);
});

test('a move whose response is lost still shows as done', async ({
  sitePage,
  backend,
}) => {
  await openReschedule(sitePage, backend, await createBookableShop(backend));
  await dropNextResponse(sitePage, /^\/customer\/.*\/reschedule$/);

  await moveToAfternoon(sitePage);

  await expect(sitePage.getByText('Your booking was moved')).toBeVisible();
});

test('a move that loses a race shows fresh times', async ({
  sitePage,
  backend,
}) => {
  const shop = await createBookableShop(backend);
  await openReschedule(sitePage, backend, shop);
  await sitePage.route('**/customer/**/reschedule', async (route) => {
    await occupySlot(shop, AFTERNOON_START_AT);
    await route.continue();
  });

  await moveToAfternoon(sitePage);

  await expect(sitePage.getByText('That time was just taken')).toBeVisible();
  await expect(getOption(sitePage, '3:00 PM')).toBeHidden();
});

test('a booking past the cutoff leads to its messages', async ({
  sitePage,
  backend,
}) => {
  const shop = await createBookableShop(backend, { cancelCutoffHours: 96 });
  await openReschedule(sitePage, backend, shop);
  await expect(sitePage.getByText('until 96 hours before')).toBeVisible();

  await sitePage.getByRole('link', { name: 'Message the shop' }).click();

  await expect(sitePage).toHaveURL(/\/messages$/);
});

test('a suspended shop offers no new time', async ({ sitePage, backend }) => {
  const shop = await createBookableShop(backend);

  await openReschedule(sitePage, backend, shop, () =>
    suspendShop(backend.dependencies, shop.slug),
  );

  await expect(
    sitePage.getByText(/^Please contact .* for another time/),
  ).toBeVisible();
});

test('a deactivated service leads to the messages', async ({
  sitePage,
  backend,
}) => {
  const shop = await createBookableShop(backend);

  await openReschedule(sitePage, backend, shop, () =>
    shop.api.updateService(shop.shopId, shop.haircutId, { active: false }),
  );

  await expect(
    sitePage.getByRole('link', { name: 'Message the shop' }),
  ).toBeVisible();
});
