import { failRequests, stallRequests } from '../../../support/network';
import { openSiteAs } from '../../../support/site/pages';
import {
  bookAsCustomer,
  createPastVisit,
  createSalon,
  lengthenNames,
  requestAsCustomer,
  test,
} from '../../../support/site/account';
import { sendAsShop } from '../../../support/site/chat';
import {
  captureCrowdedPage,
  createStateCapturer,
} from '../../../support/site/states';

const captureState = createStateCapturer('bookings');

test('upcoming and past', async ({ sitePage, backend, salon }) => {
  const spa = await createSalon(backend, {
    name: 'Fern Spa',
    timezone: 'America/Denver',
  });
  await spa.api.updateService(spa.shopId, spa.haircutId, {
    name: 'Deep tissue massage',
  });
  await requestAsCustomer(spa);
  const booking = await bookAsCustomer(salon, {
    startAt: '2027-01-09T10:30:00-08:00',
  });
  await sendAsShop(backend, salon, booking, ['See you tomorrow!']);
  await createPastVisit(salon);
  await createPastVisit(spa, '2026-11-20', 'cancelled_by_customer');
  await openSiteAs(sitePage, salon.customer, '/account');
  await captureState(sitePage.getByText('1 new message'), 'default');

  await failRequests(sitePage, 'GET', /^\/customer\/bookings$/);
  await sendAsShop(backend, salon, booking, ['Bring a photo if you like.']);
  await captureState(sitePage.getByRole('alert'), 'refresh-failed');

  await sitePage.context().setOffline(true);
  await captureState(sitePage.getByText("You're offline"), 'offline');
});

test('empty, loading and failed', async ({ sitePage, salon }) => {
  await openSiteAs(sitePage, salon.customer, '/account');
  await captureState(sitePage.getByText('No upcoming bookings'), 'empty');

  await stallRequests(sitePage, 'GET', /^\/customer\/bookings$/);
  await sitePage.reload();
  await captureState(
    sitePage.getByLabel('Loading', { exact: true }),
    'loading',
  );

  await failRequests(sitePage, 'GET', /^\/customer\/bookings$/);
  await sitePage.reload();
  await captureState(sitePage.getByText("Couldn't load"), 'load-failed');
});

test('crowded', async ({ sitePage, salon }) => {
  await lengthenNames(salon);
  await requestAsCustomer(salon);
  await createPastVisit(salon, '2026-11-20');
  await openSiteAs(sitePage, salon.customer, '/account');
  await sitePage.getByText('Book again').waitFor();
  await captureCrowdedPage(sitePage, 'bookings');
});
