import { DEFAULT_PAGE_SIZE } from '@dayline/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { findBookingRow, openBookings } from '@/test/screens/open-bookings';
import { pressControl } from '@/test/render-app';

const LIST_ROUTE = 'GET /shops/:id/bookings';
const BOOKING_COUNT = DEFAULT_PAGE_SIZE + 2;
const startAt = '2027-06-07T10:00:00-04:00';

async function openFirstOfTwoPages() {
  const shop = createOpenShop();
  for (let index = 0; index < BOOKING_COUNT; index++) {
    shop.addBooking({ startAt });
  }
  const app = await openBookings(shop);
  await screen.findByText(`${DEFAULT_PAGE_SIZE}+ bookings`);
  return app;
}

function scrollToEnd() {
  fireEvent(screen.getByTestId('booking-list'), 'endReached');
}

function pullToRefresh() {
  const { refreshControl } = screen.getByTestId('booking-list').props;
  act(() => refreshControl.props.onRefresh());
}

function findTotalCount() {
  return screen.findByText(`${BOOKING_COUNT} bookings`);
}

it('loads the next page at the end of the list', async () => {
  await openFirstOfTwoPages();

  scrollToEnd();

  expect(await findTotalCount()).toBeOnTheScreen();
});

it('loads a failed page on Try again', async () => {
  const { server } = await openFirstOfTwoPages();
  const restoreRoute = server.failRoute(LIST_ROUTE);
  scrollToEnd();
  await screen.findByText("Couldn't load more bookings.");

  restoreRoute();
  await pressControl('Try again');

  expect(await findTotalCount()).toBeOnTheScreen();
});

it('loads the next page when the end was reached during a refetch', async () => {
  const { server } = await openFirstOfTwoPages();
  const resumeRoute = server.pauseRoute(LIST_ROUTE);
  pullToRefresh();

  scrollToEnd();
  resumeRoute();

  expect(await findTotalCount()).toBeOnTheScreen();
});

it('shows a colleague’s new booking after a pull to refresh', async () => {
  const shop = createOpenShop();
  await openBookings(shop);
  await screen.findByText('No upcoming bookings');

  shop.addBooking({ startAt, customerName: 'Leo Park' });
  pullToRefresh();

  expect(await findBookingRow('Leo Park')).toBeOnTheScreen();
});
