import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { FakeServer } from '@/test/fake-server/fake-server';
import { openHours } from '@/test/screens/open-hours';
import {
  pressControl,
  pressMenuAction,
  setOnline,
  toggleSwitch,
} from '@/test/render-app';

const MONDAY = 1;
const TUESDAY = 2;

function getStoredDay(shop, weekday) {
  return shop.hours
    .filter((range) => range.weekday === weekday)
    .map(({ openMin, closeMin }) => [openMin, closeMin]);
}

function createShopWithBreak() {
  const shop = new FakeServer().addShop();
  shop.addHours({ weekdays: [MONDAY], openMin: 540, closeMin: 780 });
  shop.addHours({ weekdays: [MONDAY], openMin: 840, closeMin: 1080 });
  return shop;
}

async function saveHours() {
  await pressControl('Save');
  await screen.findByText(/^Hours saved/);
}

describe('the week', () => {
  it("starts on the device's first weekday", async () => {
    await openHours(createOpenShop(), { locale: { firstWeekday: 6 } });

    expect(screen.getAllByRole('switch')[0]).toHaveAccessibleName('Saturday');
  });

  it('restores the hours of a day that is switched off and on', async () => {
    await openHours(createShopWithBreak());

    await toggleSwitch('Monday');
    await toggleSwitch('Monday');

    expect(screen.getByText('2:00 PM – 6:00 PM')).toBeOnTheScreen();
  });

  it('adds a second range', async () => {
    const shop = createOpenShop();
    await openHours(shop);

    await pressControl('Add hours on Monday');
    await saveHours();

    expect(getStoredDay(shop, MONDAY)).toEqual([
      [540, 780],
      [840, 1080],
    ]);
  });

  it.each([
    ['Remove the break', [540, 1080]],
    ['Remove 9:00 AM – 1:00 PM', [840, 1080]],
  ])('leaves one range on "%s"', async (action, expectedRange) => {
    const shop = createShopWithBreak();
    await openHours(shop);

    await pressControl('Remove hours on Monday');
    await pressMenuAction(action);
    await screen.findByRole('button', { name: 'Add hours on Monday' });
    await saveHours();

    expect(getStoredDay(shop, MONDAY)).toEqual([expectedRange]);
  });

  it('does not send overlapping ranges', async () => {
    const { server } = await openHours(createShopWithBreak());

    await pressControl('Monday, 2:00 PM – 6:00 PM');
    await pressControl('12 PM', 'radio');
    await pressControl('Done');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/can't overlap/);
    expect(server.requests).not.toContainEqual(
      expect.objectContaining({ route: 'PUT /shops/:id/hours' }),
    );
  });

  it('cannot be edited while offline', async () => {
    const { device } = await openHours(createOpenShop());
    await toggleSwitch('Sunday');

    await setOnline(device, false);

    for (const name of ['Save', /^Monday,/, 'Add hours on Monday']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });
});

describe('the range sheet', () => {
  it('stores closing at midnight as the end of the day', async () => {
    const shop = createOpenShop();
    await openHours(shop);

    await pressControl(/^Monday,/);
    await pressControl(/^Closes/);
    await pressControl('AM', 'radio');
    await pressControl('12 AM', 'radio');
    await pressControl('Done');
    await saveHours();

    expect(getStoredDay(shop, MONDAY)).toEqual([[540, 1440]]);
  });

  it('shows a stored time that is between the 5-minute steps', async () => {
    const shop = new FakeServer().addShop();
    shop.addHours({ openMin: 547 });
    await openHours(shop);

    await pressControl(/^Monday,/);

    expect(
      screen.getByRole('button', { name: 'Opens: 9:07 AM' }),
    ).toBeSelected();
  });

  it('refuses an opening time after the closing time', async () => {
    await openHours(createOpenShop());

    await pressControl(/^Monday,/);
    await pressControl('PM', 'radio');

    expect(screen.getByRole('alert')).toHaveTextContent(/must be after/);
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('applies the hours to the open days only', async () => {
    const shop = new FakeServer().addShop();
    shop.addHours({ weekdays: [MONDAY, TUESDAY] });
    await openHours(shop);

    await pressControl(/^Monday,/);
    await pressControl('35 minutes', 'radio');
    await pressControl(/^Apply to all open days/, 'checkbox');
    await pressControl('Done');
    await saveHours();

    expect(shop.hours).toMatchObject([
      { weekday: MONDAY, openMin: 575 },
      { weekday: TUESDAY, openMin: 575 },
    ]);
  });
});

describe('saving', () => {
  it('stores the suggested week of a shop without hours', async () => {
    const shop = new FakeServer().addShop();
    await openHours(shop);
    await screen.findByText('Suggested hours, not saved yet');

    await saveHours();

    expect(shop.hours).toMatchObject(
      [1, 2, 3, 4, 5, 6].map((weekday) => ({
        weekday,
        openMin: 540,
        closeMin: 1080,
      })),
    );
  });

  it('goes back when no booking conflicts', async () => {
    await openHours(createOpenShop());

    await toggleSwitch('Sunday');
    await saveHours();

    expect(screen.queryByText('Days off')).not.toBeOnTheScreen();
  });

  it('stays and links to the bookings that now conflict', async () => {
    const shop = createOpenShop();
    shop.addBooking({ startAt: '2027-06-08T10:00:00-04:00' });
    await openHours(shop);

    await toggleSwitch('Tuesday');
    await saveHours();
    await pressControl(/1 booking needs a new time/);

    expect(await screen.findByText('Nora Whitfield')).toBeOnTheScreen();
  });

  it('stays when the conflicts cannot be loaded', async () => {
    const { server } = await openHours(createOpenShop());
    server.failRoute('GET /shops/:id/booking-conflicts');

    await toggleSwitch('Tuesday');
    await saveHours();

    expect(
      await screen.findByText("Couldn't check your bookings"),
    ).toBeOnTheScreen();
  });

  it('sends the latest edits on Retry', async () => {
    const shop = createOpenShop();
    const restoreRoute = shop.server.failRoute('PUT /shops/:id/hours');
    await openHours(shop);
    await toggleSwitch('Monday');
    await pressControl('Save');
    await screen.findByText('Retry');
    await toggleSwitch('Tuesday');

    restoreRoute();
    await pressControl('Retry');
    await screen.findByText('Hours saved');

    expect(shop.hours.map(({ weekday }) => weekday)).toEqual([0, 3, 4, 5, 6]);
  });

  it('keeps an edit made while the request is in flight', async () => {
    const { server } = await openHours(createOpenShop());
    const resumeRoute = server.pauseRoute('PUT /shops/:id/hours');
    await toggleSwitch('Sunday');
    await pressControl('Save');
    await pressControl('Add hours on Monday');

    resumeRoute();
    await screen.findByText('Hours saved');

    expect(screen.getByText('2:00 PM – 6:00 PM')).toBeOnTheScreen();
  });

  it('leaves after saving the suggested week when the conflict check is slow', async () => {
    const shop = createOpenShop();
    shop.hours = [];
    const { server } = await openHours(shop);
    const resumeRoute = server.pauseRoute('GET /shops/:id/booking-conflicts');
    await pressControl('Save');
    await waitFor(() =>
      expect(screen.queryByText(/Suggested hours/)).toBeNull(),
    );

    resumeRoute();

    expect(
      await screen.findByRole('heading', { name: 'Shop' }),
    ).toBeOnTheScreen();
  });

  it('asks before leaving with unsaved edits', async () => {
    await openHours(createOpenShop());
    await toggleSwitch('Sunday');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a background refetch', () => {
  async function refetchChangedHours(shop) {
    shop.hours = [];
    shop.addHours({ weekdays: [MONDAY], openMin: 600 });
    // The day off appears with the refetched hours, whether or not the form takes them.
    shop.addDayOff({ startDate: '2027-07-05', label: 'Inventory' });
    await fireEventAsync(screen.getByText('Days off'), 'refresh');
    await screen.findByText('Inventory');
  }

  it('updates a week without edits', async () => {
    const shop = createOpenShop();
    await openHours(shop);

    await refetchChangedHours(shop);

    expect(await screen.findByText('10:00 AM – 6:00 PM')).toBeOnTheScreen();
  });

  it('keeps a week with edits', async () => {
    const shop = createOpenShop();
    await openHours(shop);
    await pressControl('Add hours on Monday');

    await refetchChangedHours(shop);

    expect(screen.getByText('2:00 PM – 6:00 PM')).toBeOnTheScreen();
  });
});
