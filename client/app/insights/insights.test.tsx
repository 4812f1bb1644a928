import { act, screen, waitFor } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { openShop, openTab, pressControl } from '@/test/render-app';

const INSIGHTS_ROUTE = 'GET /shops/:id/insights';
const STALE_AFTER_MS = 16_000;

/** It is 8:00 AM on a Monday. The device's week starts on Sunday. */
const TODAY = '2027-06-07';
const THIS_SUNDAY = '2027-06-06';
const LAST_SUNDAY = '2027-05-30';
const LAST_MONDAY = '2027-05-31';
const LAST_FRIDAY = '2027-06-04';

/** Creates a shop with a booking of $55 at 10:00 AM on each of `dates`. */
function createBookedShop(dates, status = 'completed') {
  const shop = createOpenShop();
  for (const date of dates) {
    shop.addBooking({ startAt: `${date}T10:00:00-04:00`, status });
  }
  return shop;
}

async function openInsights(shop, options = {}) {
  const app = await openShop(shop, options);
  await openTab('Shop');
  await pressControl('Insights');
  return app;
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function expectLabel(label) {
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

it('compares a week in progress with last week up to the same time', async () => {
  await openInsights(
    createBookedShop([LAST_SUNDAY, LAST_MONDAY, THIS_SUNDAY, THIS_SUNDAY]),
  );

  await expectLabel(
    /\$110, up 100%\. Compared with \$55 by this time last week/,
  );
});

it('shows no change against a period without bookings', async () => {
  await openInsights(createBookedShop([THIS_SUNDAY]));
  await screen.findByText('Time filled');

  expect(screen.queryByText(/↑|↓|No change/)).not.toBeOnTheScreen();
});

it("starts the week on the device's first weekday", async () => {
  await openInsights(createBookedShop([THIS_SUNDAY]), {
    locale: { firstWeekday: 1 },
  });

  await expectText('No bookings so far this week');
});

it('steps back no further than the first booking', async () => {
  await openInsights(createBookedShop([LAST_FRIDAY]));

  await pressControl('See the week before');

  await expectText('Last week');
  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
});

it('still steps forward once the first booking is cancelled', async () => {
  const shop = createBookedShop(['2027-05-24', THIS_SUNDAY], 'confirmed');
  await openInsights(shop);
  await screen.findByText('Time filled');
  await pressControl('Previous week');
  await screen.findByText('Last week');
  shop.bookings[0].status = 'cancelled_by_shop';
  await act(() => jest.advanceTimersByTimeAsync(STALE_AFTER_MS));
  await pressControl('Previous week');
  await screen.findByText('2 weeks ago');
  await screen.findByText('No bookings that week');

  await pressControl('Next week');

  await expectText('Last week');
});

it('shows the value of a pressed bar', async () => {
  await openInsights(createBookedShop([LAST_SUNDAY, LAST_FRIDAY, THIS_SUNDAY]));
  await pressControl('Year', 'radio');

  await pressControl(/^May 2027/, 'radio');

  await expectText('$55 · 1 booking');
});

it('gives each row of the busy times a text alternative', async () => {
  await openInsights(createBookedShop([THIS_SUNDAY]));

  await expectLabel(/^Sunday: 1 booking at 10\sAM$/);
});

describe('while another period loads', () => {
  beforeEach(async () => {
    const { server } = await openInsights(createBookedShop([THIS_SUNDAY]));
    await screen.findByText('Top services');
    server.pauseRoute(INSIGHTS_ROUTE);
    await pressControl('Month', 'radio');
  });

  it('first keeps the figures with their own label', () => {
    expect(screen.getByText('This week')).toBeOnTheScreen();
    expect(screen.getByText('Top services')).toBeOnTheScreen();
  });

  it('shows the new label over a skeleton after a delay', async () => {
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByText('June 2027')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });
});

it("exports the shown period's bookings", async () => {
  const { device } = await openInsights(createBookedShop([LAST_FRIDAY]));
  await pressControl('See the week before');
  await screen.findByText('Last week');

  await pressControl("Export this week's bookings");

  const { shareCsvDownload } = device.files;
  await waitFor(() => expect(shareCsvDownload).toHaveBeenCalled());
  const [[request]] = shareCsvDownload.mock.calls;
  expect(request.url).toMatch('bookings.csv?from=2027-05-30&to=2027-06-05');
});

it('lists the bookings that have ended and are not marked', async () => {
  const shop = createBookedShop([THIS_SUNDAY]);
  shop.addBooking({
    startAt: `${THIS_SUNDAY}T11:00:00-04:00`,
    customerName: 'Leo Park',
  });
  shop.addBooking({
    startAt: `${TODAY}T11:00:00-04:00`,
    customerName: 'Jo Marsh',
  });
  await openInsights(shop);

  await pressControl(/^1 booking not marked yet/);

  await expectText('Leo Park');
  expect(screen.queryByText('Jo Marsh')).not.toBeOnTheScreen();
});

it('marks an ended booking completed from that list', async () => {
  const shop = createBookedShop([THIS_SUNDAY], 'confirmed');
  await openInsights(shop);
  await pressControl(/^1 booking not marked yet/);

  await pressControl(/^Mark completed/);

  await expectText('Nothing left to mark');
  expect(shop.bookings).toMatchObject([{ status: 'completed' }]);
});

it('tells a new shop what will appear', async () => {
  await openInsights(createOpenShop());

  await expectText('No insights yet');
});

it('names the date of a first booking that is still to come', async () => {
  await openInsights(createBookedShop([TODAY], 'confirmed'));

  await expectText(/appear here from Monday, Jun 7/);
});
