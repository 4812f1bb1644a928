import { fireEvent, screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { pressControl, setOnline } from '@/test/render-app';
import {
  openTimeline,
  swipeTimeline,
  tapFreeTime,
  VIEWPORT_WIDTH,
} from '@/test/screens/timeline';

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

describe('a tap on free time', () => {
  async function tapAt(hour) {
    const shop = createOpenShop();
    const app = await openTimeline(shop);
    await tapFreeTime({ staffId: shop.staff[0].id, hour });
    await screen.findByRole('button', { name: 'Block time' });
    return app;
  }

  it('snaps to the start above it', async () => {
    await tapAt(14.4);

    expect(await findHeading(/^Today, 2:15\sPM/)).toBeOnTheScreen();
  });

  it('works after closing', async () => {
    await tapAt(18.5);

    expect(await findHeading(/^Today, 6:30\sPM/)).toBeOnTheScreen();
  });

  it('starts a booking', async () => {
    await tapAt(14);

    await pressControl('New booking');

    expect(await findHeading('New booking')).toBeOnTheScreen();
  });

  it('starts a time block at that time', async () => {
    await tapAt(14);

    await pressControl('Block time');

    await findHeading('Block time');
    expect(await screen.findByText(/^2:00\sPM/)).toBeOnTheScreen();
  });

  it('removes its mark when the sheet closes', async () => {
    await tapAt(14);

    await pressControl('Close');

    expect(screen.queryByLabelText(/^Chosen time/)).not.toBeOnTheScreen();
  });

  it('disables both actions while offline', async () => {
    const { device } = await tapAt(14);

    await setOnline(device, false);

    expect(screen.getByRole('button', { name: 'New booking' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Block time' })).toBeDisabled();
  });
});

describe('a swipe', () => {
  function createCrowdedShop() {
    const shop = createOpenShop();
    for (let index = 1; index < 12; index++) {
      shop.addStaffMember({ displayName: `Stylist ${index}` });
    }
    return shop;
  }

  it('shows the next day', async () => {
    await openTimeline(createOpenShop());

    await swipeTimeline(-VIEWPORT_WIDTH / 2);

    expect(await findHeading(/Jun 8/)).toBeOnTheScreen();
  });

  it('counts when it ends before the previous one has rendered', async () => {
    await openTimeline(createOpenShop());

    await swipeTimeline(-VIEWPORT_WIDTH / 2, -VIEWPORT_WIDTH / 2);

    expect(await findHeading(/Jun 9/)).toBeOnTheScreen();
  });

  it('stays on the day if it is short', async () => {
    await openTimeline(createOpenShop());

    await swipeTimeline(-30);

    expect(await findHeading(/Jun 7/)).toBeOnTheScreen();
  });

  it('stays on the day while there are more columns that way', async () => {
    await openTimeline(createCrowdedShop());

    await swipeTimeline(-VIEWPORT_WIDTH / 2);

    expect(await findHeading(/Jun 7/)).toBeOnTheScreen();
  });

  it('changes the day from the edge of the columns', async () => {
    await openTimeline(createCrowdedShop());

    await swipeTimeline(VIEWPORT_WIDTH / 2);

    expect(await findHeading(/Jun 6/)).toBeOnTheScreen();
  });
});

describe('the day after a late booking', () => {
  async function openNextDay(startAt) {
    const shop = createOpenShop();
    shop.addBooking({ startAt });
    await openTimeline(shop);
    await pressControl('Next day');
    await screen.findByText('No bookings');
  }

  it('shows the part after midnight', async () => {
    await openNextDay('2027-06-07T23:30:00-04:00');

    expect(screen.getByLabelText(/^Nora.* to 12:30\sAM/)).toBeOnTheScreen();
  });

  it('says why that part does not lift', async () => {
    await openNextDay('2027-06-07T23:30:00-04:00');

    fireEvent(screen.getByLabelText(/^Nora/), 'longPress');

    expect(screen.getByText(/starts the day before/)).toBeOnTheScreen();
  });

  it('shows nothing of one that ends at midnight', async () => {
    await openNextDay('2027-06-07T23:00:00-04:00');

    expect(screen.queryByLabelText(/^Nora/)).not.toBeOnTheScreen();
  });
});

it('opens the editor of a time block', async () => {
  const shop = createOpenShop();
  shop.addTimeBlock({
    startAt: '2027-06-07T13:00:00-04:00',
    endAt: '2027-06-07T13:45:00-04:00',
  });
  await openTimeline(shop);

  await pressControl(/^Lunch, blocked time for Maya, 1:00\sPM to 1:45\sPM/);

  expect(await screen.findByRole('radio', { name: 'Lunch' })).toBeChecked();
});

it('opens a class that nobody has booked', async () => {
  const shop = createOpenShop({ name: 'Braiding', capacity: 6 });
  shop.services[0].startTimes = [
    { weekday: 1, startMin: 600, staffId: shop.staff[0].id },
  ];
  await openTimeline(shop);

  await pressControl(/^Braiding, 0 of 6 booked with Maya/);

  expect(await findHeading('Class')).toBeOnTheScreen();
});

it('names a walk-in', async () => {
  const shop = createOpenShop();
  shop.addBooking({
    startAt: '2027-06-07T10:07:00-04:00',
    customerName: '',
    isWalkIn: true,
  });

  await openTimeline(shop);

  expect(screen.getByLabelText(/^Walk-in, Cut and finish/)).toBeOnTheScreen();
});
