import { screen } from '@testing-library/react-native';
import { findBookingDetail } from '@/test/screens/booking-form';
import { createOpenShop } from '@/test/create-shop';
import {
  fillField,
  openShop,
  openTab,
  pressControl,
  pressMenuAction,
} from '@/test/render-app';

async function openBookingDetail() {
  const shop = createOpenShop();
  const booking = shop.addBooking({
    startAt: '2027-06-08T10:00:00-04:00',
    customerPhone: '503 555 0142',
    customerEmail: 'nora@example.com',
  });
  await openShop(shop);
  await openTab('Bookings');
  await pressControl(/Nora Whitfield/);
  return booking;
}

async function pressEditAction() {
  await pressControl('More actions');
  await pressMenuAction('Edit customer details');
}

async function openEditor() {
  const booking = await openBookingDetail();
  await pressEditAction();
  return booking;
}

it("starts from the server's note, not the cached one", async () => {
  const booking = await openBookingDetail();
  booking.note = 'Allergic to ammonia';

  await pressEditAction();

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue(booking.note);
});

it('shows a corrected name on Booking detail', async () => {
  await openEditor();

  await fillField('Customer name', 'Nora Whitford');
  await pressControl('Save');

  await findBookingDetail();
  expect(screen.getByText('Nora Whitford')).toBeOnTheScreen();
});

it('removes an emptied email and keeps the phone', async () => {
  const booking = await openEditor();

  await fillField('Email', '');
  await pressControl('Save');

  await findBookingDetail();
  expect(booking).toMatchObject({
    customerEmail: null,
    customerPhone: '503 555 0142',
  });
});

it("keeps a colleague's change to another field", async () => {
  const booking = await openEditor();
  await fillField('Customer name', 'Nora Whitford');
  booking.note = 'Running late';

  await pressControl('Save');

  await findBookingDetail();
  expect(booking).toMatchObject({
    customerName: 'Nora Whitford',
    note: 'Running late',
  });
});
