import { getBookingPath } from '@dayline/core';
import { pressControl } from '../../../support/app';
import { signIn } from '../../../support/backend';
import { failRequests, stallRequests } from '../../../support/network';
import { openSiteAs } from '../../../support/site/pages';
import {
  bookAsCustomer,
  confirmAction,
  createPastVisit,
  lengthenNames,
  MARKUP_TEXT,
  openBookingPage,
  requestAsCustomer,
  test,
} from '../../../support/site/account';
import { sendAsShop } from '../../../support/site/chat';
import {
  captureCrowdedPage,
  createStateCapturer,
} from '../../../support/site/states';

const BOOKING_PATTERN = /^\/customer\/bookings\//;
const captureState = createStateCapturer('booking-detail');

/** Reloads with the router state that the booking flow and a reschedule end with. */
async function reloadWithState(page, state) {
  await page.evaluate(
    (usr) => history.replaceState({ ...history.state, usr }, ''),
    state,
  );
  await page.reload();
}

test('confirmed', async ({ sitePage, salon }) => {
  const booking = await bookAsCustomer(salon, {
    startAt: '2027-01-09T16:30:00-08:00',
  });
  await openBookingPage(sitePage, salon, booking);
  await captureState(sitePage.getByText("You're booked"), 'confirmed');

  await reloadWithState(sitePage, { isMoved: true });
  await captureState(sitePage.getByText('details to nora@'), 'moved');

  await reloadWithState(sitePage, { isNew: true });
  await captureState(sitePage.getByText('details to nora@'), 'new');

  await sitePage.context().setOffline(true);
  await captureState(sitePage.getByText("You're offline"), 'offline');
});

test('pending, then declined', async ({ sitePage, backend, salon }) => {
  const booking = await requestAsCustomer(salon, {
    note: 'I would like to keep the length.',
  });
  await sendAsShop(backend, salon, booking, ['Would 11:00 also suit you?']);
  await openBookingPage(sitePage, salon, booking);
  await captureState(sitePage.getByText("We'll email nora@"), 'pending');

  await salon.api.changeBookingStatus(salon.shopId, booking.id, {
    status: 'declined',
    reason: 'Theo is at a training that morning. The afternoon is open.',
  });
  await captureState(sitePage.getByText('Request declined'), 'declined');
});

test('after the cutoff, then cancelled by the shop', async ({
  sitePage,
  salon,
}) => {
  const booking = await bookAsCustomer(salon, {
    startAt: '2027-01-08T15:00:00-08:00',
  });
  await openBookingPage(sitePage, salon, booking);
  await captureState(sitePage.getByText("It's too late"), 'cutoff-passed');

  await salon.api.changeBookingStatus(salon.shopId, booking.id, {
    status: 'cancelled_by_shop',
    reason: 'Theo is unwell today. We are sorry!',
  });
  await captureState(sitePage.getByText('had to cancel'), 'cancelled-by-shop');
});

test('cancelling', async ({ sitePage, salon }) => {
  await openBookingPage(sitePage, salon, await bookAsCustomer(salon));
  await pressControl(sitePage, 'Cancel booking');
  await captureState(sitePage.getByRole('dialog'), 'cancel');

  const confirmButton = sitePage
    .getByRole('dialog')
    .getByRole('button', { name: 'Cancel booking' });
  await failRequests(sitePage, 'POST', BOOKING_PATTERN);
  await confirmButton.click();
  await captureState(sitePage.getByRole('alert'), 'cancel-failed');

  await sitePage.unrouteAll();
  await confirmButton.click();
  await captureState(sitePage.getByText('Booking cancelled'), 'cancelled');
});

test('withdrawing', async ({ sitePage, salon }) => {
  await stallRequests(sitePage, 'POST', BOOKING_PATTERN);
  await openBookingPage(sitePage, salon, await requestAsCustomer(salon));
  await confirmAction(sitePage, 'Withdraw request');
  await captureState(sitePage.locator('[aria-busy=true]'), 'withdrawing');
});

test('completed, then reviewed', async ({ sitePage, salon }) => {
  const visit = await createPastVisit(salon);
  await openBookingPage(sitePage, salon, visit);
  await captureState(sitePage.getByText('Visit completed'), 'completed');

  const review = await salon.customer.api.createReview(visit.id, {
    rating: 5,
    text: 'Theo listened, and the cut is just what I asked for.',
  });
  await salon.api.updateReview(salon.shopId, review.id, {
    reply: 'Thank you, Nora. See you in the spring!',
  });
  await sitePage.reload();
  await captureState(sitePage.getByText('Reply from'), 'reviewed');
});

test('missed', async ({ sitePage, salon }) => {
  const visit = await createPastVisit(salon, '2027-01-04', 'no_show');
  await openBookingPage(sitePage, salon, visit);
  await captureState(sitePage.getByText('Missed booking'), 'missed');
});

test('past bookings that the shop left open', async ({ sitePage, salon }) => {
  await sitePage.clock.setSystemTime('2027-01-14T12:00:00-08:00');
  await openBookingPage(sitePage, salon, await bookAsCustomer(salon));
  await captureState(sitePage.getByText('has passed'), 'passed');

  const request = await requestAsCustomer(salon, {
    startAt: '2027-01-13T09:00:00-08:00',
  });
  await openBookingPage(sitePage, salon, request);
  await captureState(sitePage.getByText('Not confirmed in time'), 'overdue');
});

test('of another account', async ({ sitePage, backend, salon }) => {
  const { id } = await bookAsCustomer(salon);
  await openSiteAs(
    sitePage,
    await signIn(backend, 'ben@mail.example'),
    getBookingPath(id),
  );
  await captureState(sitePage.getByText('signed in as ben@'), 'other-account');
});

test('loading, then failed', async ({ sitePage, salon }) => {
  await stallRequests(sitePage, 'GET', BOOKING_PATTERN);
  await openBookingPage(sitePage, salon, await bookAsCustomer(salon));
  await captureState(
    sitePage.getByLabel('Loading', { exact: true }),
    'loading',
  );

  await failRequests(sitePage, 'GET', BOOKING_PATTERN);
  await sitePage.reload();
  await captureState(sitePage.getByText("Couldn't load"), 'load-failed');
});

test('refresh failed', async ({ sitePage, backend, salon }) => {
  const booking = await bookAsCustomer(salon);
  await openBookingPage(sitePage, salon, booking);
  await sitePage.getByText("You're booked").waitFor();
  await failRequests(sitePage, 'GET', BOOKING_PATTERN);
  await sendAsShop(backend, salon, booking, ['See you soon!']);
  await captureState(sitePage.getByRole('alert'), 'refresh-failed');
});

test('crowded', async ({ sitePage, salon }) => {
  await lengthenNames(salon);
  await openBookingPage(
    sitePage,
    salon,
    await requestAsCustomer(salon, { note: MARKUP_TEXT }),
  );
  await sitePage.getByText('Your note').waitFor();
  await captureCrowdedPage(sitePage, 'booking-detail');
});
