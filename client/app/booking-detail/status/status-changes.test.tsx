import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { openBookingDetail } from '@/test/screens/open-bookings';
import { fillField, pressControl, pressMenuAction } from '@/test/render-app';

const STATUS_ROUTE = 'POST /shops/:id/bookings/:id/status';

async function openStartedBooking(bookingFields = {}) {
  const shop = createOpenShop();
  const booking = shop.addBooking({
    startAt: '2027-06-07T07:30:00-04:00',
    ...bookingFields,
  });
  const { server } = await openBookingDetail(shop, booking);
  return { server, booking };
}

async function openCancelSheet(bookingFields = {}) {
  const result = await openStartedBooking(bookingFields);
  await pressControl('More actions');
  await pressMenuAction('Cancel booking');
  await screen.findByText('Who called it off?');
  return result;
}

function getCancelButton() {
  return screen.getByRole('button', { name: 'Cancel booking' });
}

it('completes a booking that has started', async () => {
  await openStartedBooking();

  await pressControl('Mark completed');

  expect(await screen.findByText('Marked completed by Maya')).toBeOnTheScreen();
});

it('asks before it records a no-show', async () => {
  const { booking } = await openStartedBooking();

  await pressControl('Mark no-show');
  expect(screen.getByText(/This is final/)).toBeOnTheScreen();
  expect(booking.status).toBe('confirmed');
  await pressControl('Mark no-show');

  expect(await screen.findByText('No-show')).toBeOnTheScreen();
});

it.each([
  { customerEmail: 'nora@mail.example', expectedText: /gets an email/ },
  { customerEmail: null, expectedText: /won't be told/ },
])(
  'says whether a customer with email $customerEmail is told',
  async ({ customerEmail, expectedText }) => {
    await openCancelSheet({ customerEmail });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('reports a response that is lost after leaving the screen as uncertain', async () => {
  const { server } = await openStartedBooking();
  const resumeRoute = server.pauseRoute(STATUS_ROUTE);
  server.loseNextResponse(STATUS_ROUTE);
  await pressControl('Mark completed');
  await pressControl('Back');

  resumeRoute();

  expect(await screen.findByText(/may not have been saved/)).toBeOnTheScreen();
});

it('disables Cancel booking until it knows who called it off', async () => {
  await openCancelSheet();

  expect(getCancelButton()).toBeDisabled();
});

it('cancels for the customer without a reason', async () => {
  const { booking } = await openCancelSheet();

  await pressControl('The customer', 'radio');
  await pressControl('Cancel booking');

  await screen.findByText('Cancelled');
  expect(booking.status).toBe('cancelled_by_customer');
});

it('cancels for the shop only with a reason', async () => {
  const { booking } = await openCancelSheet();
  await pressControl('The shop', 'radio');
  expect(getCancelButton()).toBeDisabled();

  await pressControl('Staff unavailable', 'radio');
  await pressControl('Cancel booking');

  await screen.findByText('Why the shop cancelled');
  expect(booking).toMatchObject({
    status: 'cancelled_by_shop',
    statusReason: 'Staff unavailable',
  });
});

it('clears a reason suggested for the shop when the customer is chosen', async () => {
  await openCancelSheet();
  await pressControl('The shop', 'radio');
  await pressControl('Staff unavailable', 'radio');

  await pressControl('The customer', 'radio');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('');
});

it('sends the edited reason on Retry after a failed save', async () => {
  const { server, booking } = await openCancelSheet();
  const restoreRoute = server.failRoute(STATUS_ROUTE);
  await pressControl('The customer', 'radio');
  await pressControl('Cancel booking');
  await screen.findByText("Couldn't update this booking.");

  restoreRoute();
  await fillField('Reason', 'Flight delayed');
  await pressControl('Retry');

  await screen.findByText('Cancelled');
  expect(booking.statusReason).toBe('Flight delayed');
});

it('reports success on Retry of a change whose response was lost', async () => {
  const { server } = await openStartedBooking();
  server.loseNextResponse(STATUS_ROUTE);
  await pressControl('Mark no-show');
  await pressControl('Mark no-show');

  await pressControl('Retry');

  expect(
    await screen.findByText('Booking marked as a no-show'),
  ).toBeOnTheScreen();
});

it('closes the sheet and shows the current status on invalid_transition', async () => {
  const { booking } = await openStartedBooking();
  await pressControl('Mark no-show');

  booking.status = 'completed';
  await pressControl('Mark no-show');

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
  expect(screen.getByText(/changed by someone else/)).toBeOnTheScreen();
});

describe('closing a sheet that holds a reason', () => {
  async function closeWithReason() {
    await openCancelSheet();
    await pressControl('The shop', 'radio');
    await fillField('Reason', 'Burst pipe');
    await pressControl('Close');
  }

  it('keeps the reason on Keep editing', async () => {
    await closeWithReason();

    await pressControl('Keep editing');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Burst pipe');
  });

  it('returns to the booking on Discard changes', async () => {
    await closeWithReason();

    await pressControl('Discard changes');

    expect(
      screen.getByRole('button', { name: 'More actions' }),
    ).toBeOnTheScreen();
  });
});
