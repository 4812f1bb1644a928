import { screen } from '@testing-library/react-native';
import { findBookingDetail, openNewBooking } from '@/test/screens/booking-form';
import { createOpenShop } from '@/test/create-shop';
import { openBookingDetail } from '@/test/screens/open-bookings';
import { createTwoPersonShop, toTodayInstant } from '@/test/screens/placement';
import { fillField, pressControl } from '@/test/render-app';
import { openTimeline, tapFreeTime } from '@/test/screens/timeline';

/** The sheet opens at noon, so `hourName` is an afternoon's. */
async function pickOtherTime(hourName) {
  await pressControl('Other time');
  await pressControl(hourName, 'radio');
  await pressControl('Done');
}

it('books a closed day after one warning, and the detail says so', async () => {
  const shop = createOpenShop();
  shop.addDayOff({ startDate: '2027-06-07' });
  await openNewBooking(shop);
  await pickOtherTime('2 PM');
  await pressControl('Continue');
  await screen.findByText('The shop is closed for the day');

  await pressControl('Use this time');
  await fillField('Customer name', 'June Alvarez');
  await pressControl('Save booking');

  expect(await screen.findByText('Booked on a day off')).toBeOnTheScreen();
});

it("merges the booking window's warning with that of the hours", async () => {
  const shop = createOpenShop();
  shop.server.nowMs = Date.parse(toTodayInstant('18:30'));
  await openNewBooking(shop);
  await pickOtherTime('7 PM');

  await pressControl('Continue');

  await screen.findByText('This is outside opening hours');
  expect(screen.getByText('This is short notice')).toBeOnTheScreen();
});

it('says why a time cannot be booked', async () => {
  const shop = createOpenShop();
  shop.addBooking({ startAt: toTodayInstant('14:30') });
  await openNewBooking(shop);

  await pickOtherTime('2 PM');

  await screen.findByText("That overlaps Nora Whitfield's 2:30 PM booking.");
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('keeps the time while another service is chosen', async () => {
  const shop = createOpenShop();
  shop.addService({ name: 'Balayage', durationMin: 120 });
  await openNewBooking(shop);
  await pickOtherTime('5 PM');

  await pressControl(/^Change service/);
  await pressControl(/^Balayage/, 'radio');

  expect(
    await screen.findByRole('button', { name: /^Change time: 5:00/ }),
  ).toBeOnTheScreen();
});

it('reschedules a booking over a time block', async () => {
  const shop = createOpenShop();
  const booking = shop.addBooking({ startAt: toTodayInstant('15:00') });
  shop.addTimeBlock({
    startAt: toTodayInstant('13:00'),
    endAt: toTodayInstant('13:30'),
  });
  await openBookingDetail(shop, booking);
  await pressControl('Reschedule');
  await pickOtherTime('1 PM');
  await pressControl('Save');
  await screen.findByText('This overlaps “Lunch”');

  await pressControl('Use this time');

  await findBookingDetail();
  expect(booking.overriddenConflicts).toEqual(['time_block']);
});

describe("after a tap on Theo's free time after closing", () => {
  async function openPrefilledForm() {
    const { shop, theo } = createTwoPersonShop();
    await openTimeline(shop);
    await tapFreeTime({ staffId: theo.id, hour: 18.5 });
    await screen.findByRole('button', { name: 'Block time' });
    await pressControl('New booking');
    return screen.findByRole('button', { name: /^Change time/ });
  }

  it('starts with that person and time', async () => {
    expect(await openPrefilledForm()).toHaveAccessibleName(/6:30\sPM/);
    expect(screen.getByRole('radio', { name: 'Theo' })).toBeChecked();
  });

  it('names the cause of the exception', async () => {
    expect(await openPrefilledForm()).toHaveAccessibleName(
      /This is outside opening hours$/,
    );
  });

  it('closes without a question', async () => {
    await openPrefilledForm();

    await pressControl('Close');

    expect(await screen.findByTestId('timeline')).toBeOnTheScreen();
  });
});
