import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import {
  fillBooking,
  findBookingDetail,
  getSlotNames,
  openNewBooking,
} from '@/test/screens/booking-form';
import { createOpenShop } from '@/test/create-shop';
import { fillField, pressControl, setOnline } from '@/test/render-app';

const CREATE_ROUTE = 'POST /shops/:id/bookings';

function createShop(serviceFields) {
  const shop = createOpenShop(serviceFields);
  shop.settings.slotStepMin = 60;
  return shop;
}

function listCreateBodies({ server }) {
  return server.requests
    .filter(({ route }) => route === CREATE_ROUTE)
    .map(({ body }) => body);
}

it("saves a party's booking and opens its detail", async () => {
  const shop = createShop({ capacity: 4 });
  await openNewBooking(shop);
  await pressControl('Increase party size');
  await fillBooking('10:00 AM, 4 seats left');
  await fillField('Phone', '503 555 0142');
  await fillField('Email', 'june@example.com');
  await fillField('Note', 'First visit');

  await pressControl('Save booking');

  expect(await findBookingDetail()).toBeOnTheScreen();
  expect(shop.bookings).toMatchObject([
    {
      startAt: '2027-06-07T14:00:00.000Z',
      partySize: 2,
      customerName: 'June Alvarez',
      customerPhone: '503 555 0142',
      customerEmail: 'june@example.com',
      note: 'First visit',
    },
  ]);
});

it('sends nothing without a customer name', async () => {
  const shop = createShop();
  await openNewBooking(shop);
  await fillBooking('10:00 AM', '');

  await pressControl('Save booking');

  expect(await screen.findByText("This can't be empty.")).toBeOnTheScreen();
  expect(listCreateBodies(shop)).toEqual([]);
});

it('keeps the time and the customer across Back', async () => {
  await openNewBooking(createShop());
  await fillBooking('10:00 AM');

  await pressControl('Back');
  await pressControl('Continue');

  expect(screen.getByText('Today, 10:00 AM')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('June Alvarez')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it("returns to the first step on Android's back", async () => {
    await openNewBooking(createShop());
    await fillBooking('10:00 AM');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByRole('radio', { name: '10:00 AM' })).toBeChecked();
  });
}

it('asks before closing with a customer entered', async () => {
  await openNewBooking(createShop());
  await fillBooking('10:00 AM');
  await pressControl('Back');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('reloads the slots and keeps the customer when the time was taken', async () => {
  const shop = createShop();
  await openNewBooking(shop);
  await fillBooking('10:00 AM');
  shop.addBooking({ startAt: '2027-06-07T10:00:00-04:00' });

  await pressControl('Save booking');

  await screen.findByText('That time was just taken');
  await waitFor(() => expect(getSlotNames()).not.toContain('10:00 AM'));
  await pressControl('11:00 AM', 'radio');
  await pressControl('Continue');
  expect(screen.getByDisplayValue('June Alvarez')).toBeOnTheScreen();
});

it('books a past time after one accepted warning', async () => {
  const shop = createShop();
  shop.server.nowMs = Date.parse('2027-06-07T09:30:00-04:00');
  await openNewBooking(shop);
  await pressControl('Show earlier times');
  await pressControl('9:00 AM', 'radio');
  await pressControl('Continue');
  await screen.findByText('This time has already passed');

  await pressControl('Use this time');
  await fillField('Customer name', 'June Alvarez');
  await pressControl('Save booking');

  await findBookingDetail();
  expect(listCreateBodies(shop)).toMatchObject([{ overrideWindow: true }]);
});

it('warns again for another time than the accepted one', async () => {
  const shop = createShop();
  shop.server.nowMs = Date.parse('2027-06-07T09:30:00-04:00');
  await openNewBooking(shop);
  await pressControl('10:00 AM', 'radio');
  await pressControl('Continue');
  await pressControl('Use this time');
  await pressControl(/^Change time/);

  await pressControl('Show earlier times');
  await pressControl('9:00 AM', 'radio');
  await pressControl('Continue');

  expect(
    await screen.findByText('This time has already passed'),
  ).toBeOnTheScreen();
});

it('warns when the time left the window while the form was open', async () => {
  const shop = createShop();
  await openNewBooking(shop);
  await fillBooking('10:00 AM');
  shop.server.nowMs = Date.parse('2027-06-07T09:30:00-04:00');

  await pressControl('Save booking');
  await screen.findByText('This is short notice');
  await pressControl('Use this time');

  await findBookingDetail();
  expect(listCreateBodies(shop)).toMatchObject([
    { overrideWindow: false },
    { overrideWindow: true },
  ]);
});

it('retries with the same clientId and the time that is chosen now', async () => {
  const shop = createShop();
  const restoreRoute = shop.server.failRoute(CREATE_ROUTE);
  await openNewBooking(shop);
  await fillBooking('10:00 AM');
  await pressControl('Save booking');
  await screen.findByText('Retry');
  restoreRoute();
  await pressControl(/^Change time/);
  await fillBooking('11:00 AM');

  await pressControl('Retry');

  await findBookingDetail();
  const [firstBody, secondBody] = listCreateBodies(shop);
  expect(firstBody.clientId).toEqual(expect.any(String));
  expect(secondBody).toMatchObject({
    clientId: firstBody.clientId,
    startAt: '2027-06-07T15:00:00.000Z',
  });
});

describe('after a save whose response was lost', () => {
  async function saveWithLostResponse(shop) {
    shop.server.loseNextResponse(CREATE_ROUTE);
    await openNewBooking(shop);
    await fillBooking(/^10:00/);
    await pressControl('Save booking');
    await screen.findByText('Retry');
  }

  it('applies a new time and name to the stored booking', async () => {
    const shop = createShop();
    await saveWithLostResponse(shop);
    await pressControl(/^Change time/);
    await fillBooking('11:00 AM', 'June Alvarado');

    await pressControl('Save booking');

    await screen.findByText('Booking saved');
    expect(shop.bookings).toMatchObject([
      { startAt: '2027-06-07T15:00:00.000Z', customerName: 'June Alvarado' },
    ]);
  });

  it('logs no reschedule when only the customer changed', async () => {
    const shop = createShop();
    await saveWithLostResponse(shop);
    await fillField('Note', 'First visit');

    await pressControl('Save booking');

    await screen.findByText('Booking saved');
    expect(shop.bookings[0].events).toHaveLength(1);
  });

  it('says that the party size could not change', async () => {
    await saveWithLostResponse(createShop({ capacity: 4 }));
    await pressControl(/^Change time/);
    await pressControl('Increase party size');
    await fillBooking(/^11:00/);

    await pressControl('Save booking');

    expect(
      await screen.findByText(/already booked for 1 person/),
    ).toBeOnTheScreen();
  });
});

it('shows the booking on Today before the refetch', async () => {
  const { server } = await openNewBooking(createShop());
  await fillBooking('10:00 AM');
  server.pauseRoute('GET /shops/:id/bookings');

  await pressControl('Save booking');
  await findBookingDetail();
  await pressControl('Back');

  expect(
    await screen.findByLabelText(/^June Alvarez, Cut and finish/),
  ).toBeOnTheScreen();
});

it('disables Save booking while offline', async () => {
  const { device } = await openNewBooking(createShop());
  await fillBooking('10:00 AM');

  await setOnline(device, false);

  expect(screen.getByRole('button', { name: 'Save booking' })).toBeDisabled();
});

it('offers no time while the shop is suspended', async () => {
  const shop = createShop();
  shop.profile.status = 'suspended';

  await openNewBooking(shop);

  expect(await screen.findByText('Bookings are paused')).toBeOnTheScreen();
});

it('leads a manager to Services when none can be booked', async () => {
  await openNewBooking(createShop({ active: false }));

  await pressControl('Go to Services');

  expect(
    await screen.findByRole('heading', { name: 'Services' }),
  ).toBeOnTheScreen();
});

it('refers the staff role to a manager when the shop has no hours', async () => {
  const shop = createShop();
  shop.hours = [];
  shop.membership.role = 'staff';

  await openNewBooking(shop);

  expect(
    await screen.findByText("Ask a manager to set the shop's opening hours."),
  ).toBeOnTheScreen();
});
