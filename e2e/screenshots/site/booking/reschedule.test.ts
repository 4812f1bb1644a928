import {
  createBookableShop,
  openReschedule,
} from '../../../support/features/bookable-shop';
import { test } from '../../../support/fixtures';
import { failRequests, stallRequests } from '../../../support/network';
import { captureSitePage } from '../../../support/site/pages';
import { captureCrowdedPage } from '../../../support/site/states';
import { lengthenNames } from '../../../support/site/account';
import { getOption } from '../../../support/site/booking';

test('movable booking', async ({ sitePage, backend }) => {
  await openReschedule(sitePage, backend, await createBookableShop(backend));
  await getOption(sitePage, '2:00 PM').check();
  await captureSitePage(sitePage, 'reschedule', 'default');

  await sitePage.context().setOffline(true);
  await sitePage.getByText("You're offline").waitFor();
  await captureSitePage(sitePage, 'reschedule', 'offline');
  await sitePage.context().setOffline(false);

  await failRequests(sitePage, 'POST', /reschedule$/);
  await sitePage.getByRole('button', { name: 'Move booking' }).click();
  await sitePage.getByRole('alert').waitFor();
  await captureSitePage(sitePage, 'reschedule', 'save-failed');

  await stallRequests(sitePage, 'POST', /reschedule$/);
  await sitePage.getByRole('button', { name: 'Move booking' }).click();
  await sitePage.locator('[aria-busy=true]').waitFor();
  await captureSitePage(sitePage, 'reschedule', 'saving');

  await stallRequests(sitePage, 'GET', /^\/customer\/bookings/);
  await sitePage.reload();
  await sitePage.getByRole('heading', { name: 'Reschedule' }).waitFor();
  await captureSitePage(sitePage, 'reschedule', 'loading');

  await failRequests(sitePage, 'GET', /^\/customer\/bookings/);
  await sitePage.reload();
  await sitePage.getByText("Couldn't load your booking").waitFor();
  await captureSitePage(sitePage, 'reschedule', 'load-failed');
});

test('crowded', async ({ sitePage, backend }) => {
  const shop = await createBookableShop(backend);
  await lengthenNames(shop);
  await openReschedule(sitePage, backend, shop);
  await getOption(sitePage, '2:00 PM').check();
  await captureCrowdedPage(sitePage, 'reschedule');
});

test('request that the shop has confirmed', async ({ sitePage, backend }) => {
  const shop = await createBookableShop(backend, { confirmMode: 'manual' });
  await openReschedule(sitePage, backend, shop, (bookingId) =>
    shop.api.changeBookingStatus(shop.shopId, bookingId, {
      status: 'confirmed',
    }),
  );

  await sitePage.getByText('has confirmed this time').waitFor();
  await captureSitePage(sitePage, 'reschedule', 'refused');
});
