import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { createOpenShop } from '@/test/create-shop';
import { openBookings } from '@/test/screens/open-bookings';
import { createTwoPersonShop, toTodayInstant } from '@/test/screens/placement';
import { fillField, openShop, pressControl } from '@/test/render-app';

const CREATE_ROUTE = 'POST /shops/:id/bookings';

async function selectService(shop, time = '10:42') {
  shop.server.nowMs = Date.parse(toTodayInstant(time));
  await openShop(shop);
  await pressControl('Walk-in');
  await pressControl(/^Cut and finish/, 'radio');
}

async function startWalkIn() {
  await pressControl('Start now');
  await screen.findByText(/^Cut and finish started with/);
}

it('books the chosen person under the typed name', async () => {
  const { shop } = createTwoPersonShop();
  await selectService(shop);
  await fillField('Customer name', 'June Alvarez');
  await pressControl('Theo, Free', 'radio');

  await startWalkIn();

  expect(shop.bookings).toMatchObject([
    { customerName: 'June Alvarez', isWalkIn: false, staffName: 'Theo' },
  ]);
});

it("preselects a shop's only service", async () => {
  await openShop(createOpenShop());

  await pressControl('Walk-in');

  expect(
    await screen.findByRole('radio', { name: /^Cut and finish/ }),
  ).toBeChecked();
});

it('starts at the minute of the press', async () => {
  const shop = createOpenShop();
  await selectService(shop);
  shop.server.nowMs = Date.parse(toTodayInstant('10:45'));

  await startWalkIn();

  expect(shop.bookings).toMatchObject([{ startAt: toTodayInstant('10:45') }]);
});

it('warns when the preselected person is outside their hours', async () => {
  await selectService(createOpenShop(), '17:40');

  expect(screen.getByText('This is outside opening hours.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start now' })).toBeEnabled();
});

it('books the first free time of a busy person', async () => {
  const shop = createOpenShop();
  shop.addBooking({ startAt: toTodayInstant('10:05') });
  await selectService(shop);

  await pressControl(/^Book for 11:05/);

  await screen.findByText(/^Cut and finish booked for 11:05/);
  expect(shop.bookings).toContainEqual(
    expect.objectContaining({
      isWalkIn: true,
      startAt: toTodayInstant('11:05'),
    }),
  );
});

it('waits for a booking that runs on from before midnight', async () => {
  const shop = createOpenShop();
  shop.addBooking({ startAt: '2027-06-07T03:45:00.000Z' });

  await selectService(shop, '00:10');

  expect(await screen.findByText(/with another customer/)).toBeOnTheScreen();
});

it('offers another day when nobody has time left', async () => {
  const shop = createOpenShop();
  shop.addBooking({ startAt: toTodayInstant('17:00') });
  await selectService(shop, '17:10');

  await pressControl('Book another day');

  expect(
    await screen.findByRole('heading', { name: 'New booking' }),
  ).toBeOnTheScreen();
});

it('says that the shop is closed on its day off', async () => {
  const shop = createOpenShop();
  shop.addDayOff({ startDate: '2027-06-07', endDate: '2027-06-07' });

  await selectService(shop, '10:42');

  expect(screen.getByText('The shop is closed.')).toBeOnTheScreen();
});

it('lists no class', async () => {
  const shop = createOpenShop();
  const startTimes = [{ staffId: shop.staff[0].id, weekday: 1, startMin: 660 }];
  shop.addService({ name: 'Braiding class', capacity: 6, startTimes });

  await selectService(shop);

  expect(screen.queryByText('Braiding class')).toBeNull();
});

it('searches a long list of services', async () => {
  const shop = createOpenShop();
  for (let index = 0; index < 10; index++) {
    shop.addService({ name: `Colour ${index}` });
  }
  await openShop(shop);
  await pressControl('Walk-in');

  await fillField('Search services', 'finish');

  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

it('hides the staff tiles while the keyboard is open', async () => {
  await selectService(createOpenShop());

  await jest.mocked(useKeyboardState).withImplementation(
    (select) => select({ isVisible: true }),
    () => fillField('Customer name', 'J'),
  );

  expect(screen.queryByRole('radio', { name: 'Maya, Free' })).toBeNull();
});

it('preselects a colleague when the person was just taken', async () => {
  const { shop } = createTwoPersonShop();
  await selectService(shop);
  shop.addBooking({ startAt: toTodayInstant('10:42') });

  await pressControl('Start now');

  await screen.findByText('Maya is no longer free.');
  expect(
    await screen.findByRole('radio', { name: 'Theo, Free', checked: true }),
  ).toBeOnTheScreen();
});

it('stores one unmoved booking when a lost response is retried in a later minute', async () => {
  const { shop } = createTwoPersonShop();
  shop.server.loseNextResponse(CREATE_ROUTE);
  await selectService(shop);
  await pressControl('Start now');
  await screen.findByText('Retry');
  shop.server.nowMs = Date.parse(toTodayInstant('10:44'));

  await startWalkIn();

  expect(shop.bookings).toHaveLength(1);
  expect(shop.bookings[0].events).toHaveLength(1);
});

describe('the detail of a walk-in', () => {
  async function openNameEditor() {
    const shop = createOpenShop();
    const booking = shop.addBooking({
      startAt: toTodayInstant('10:42'),
      customerName: '',
      isWalkIn: true,
    });
    await openBookings(shop);
    await pressControl(/^Walk-in,/);
    await pressControl('Add name');
    return booking;
  }

  it('takes a name', async () => {
    await openNameEditor();
    await fillField('Customer name', 'June Alvarez');

    await pressControl('Save');

    await screen.findByRole('heading', { name: 'Booking' });
    expect(screen.getByText('June Alvarez')).toBeOnTheScreen();
  });

  it('takes a note without a name', async () => {
    const booking = await openNameEditor();
    await fillField('Note', 'Red coat');

    await pressControl('Save');

    await screen.findByRole('heading', { name: 'Booking' });
    expect(booking).toMatchObject({ note: 'Red coat', isWalkIn: true });
  });

  it('takes no phone number without a name', async () => {
    await openNameEditor();
    await fillField('Phone', '503 555 0142');

    await pressControl('Save');

    expect(await screen.findByText(/^Add a name to save/)).toBeOnTheScreen();
  });
});
