import {
  createBookableShop,
  openReschedule,
} from '../../../support/features/bookable-shop';
import { test } from '../../../support/fixtures';
import { failRequests, stallRequests } from '../../../support/network';
import { captureSitePage } from '../../../support/site/pages';
import { getOption } from '../../../support/site/booking';

test('movable booking', async ({ sitePage, backend }) => {
  await openReschedule(sitePage, backend, await createBookableShop(backend));
  await getOption(sitePage, '2:00 PM').check();
  await captureSitePage(sitePage, 'reschedule', 'default');

  await failRequests(sitePage, 'POST', /reschedule$/);
  await sitePage.getByRole('button', { name: 'Move booking' }).click();
  await sitePage.getByRole('alert').waitFor();
  await captureSitePage(sitePage, 'reschedule', 'save-failed');

  await stallRequests(sitePage, 'GET', /^\/customer\/bookings/);
  await sitePage.reload();
  await sitePage.getByRole('heading', { name: 'Reschedule' }).waitFor();
  await captureSitePage(sitePage, 'reschedule', 'loading');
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
