import { screen } from '@testing-library/react-native';
import {
  CLASS_START_AT,
  createClassShop,
  openClass,
} from '@/test/screens/open-class';
import { fillField, pressControl } from '@/test/render-app';

const TESSA = { customerName: 'Tessa Moore' };
const YUKI = {
  customerName: 'Yuki Tanaka',
  partySize: 3,
  status: 'pending',
  note: 'We are beginners.',
};

it('shows the seats that are left', async () => {
  await openClass(createClassShop(TESSA, YUKI));

  expect(screen.getByText('2 seats left')).toBeOnTheScreen();
});

it("shows an attendee's party size and status", async () => {
  await openClass(createClassShop(YUKI));

  const row = screen.getByRole('button', { name: /Yuki Tanaka/ });
  expect(row).toHaveTextContent(/3 people.*Pending/);
});

it('omits the attendees of a later start', async () => {
  await openClass(
    createClassShop(TESSA, { ...YUKI, startAt: '2027-06-07T14:00:00-04:00' }),
  );

  expect(screen.queryByText('Yuki Tanaka')).not.toBeOnTheScreen();
});

it("opens an attendee's booking", async () => {
  await openClass(createClassShop(YUKI));

  await pressControl(/Yuki Tanaka/);

  expect(await screen.findByText('We are beginners.')).toBeOnTheScreen();
});

it('lists someone who books while it is open', async () => {
  const shop = createClassShop(TESSA);
  await openClass(shop);

  const { shopId, id: bookingId } = shop.addBooking({
    ...YUKI,
    startAt: CLASS_START_AT,
  });
  shop.server.sockets.sendFrame('booking.updated', { shopId, bookingId });

  expect(await screen.findByText('Yuki Tanaka')).toBeOnTheScreen();
});

it('says that the teacher is off that day', async () => {
  const shop = createClassShop(TESSA);
  shop.addDayOff({ staffId: shop.staff[0].id, startDate: '2027-06-07' });

  await openClass(shop);

  expect(screen.getByText('Maya is off that day')).toBeOnTheScreen();
});

describe('Add a person', () => {
  it('returns to the class with the new attendee', async () => {
    await openClass(createClassShop(TESSA));

    await pressControl('Add a person');
    await fillField('Customer name', 'Zara Okafor');
    await pressControl('Save booking');

    expect(await screen.findByText('4 seats left')).toBeOnTheScreen();
  });

  it('is disabled for a full class', async () => {
    await openClass(createClassShop({ partySize: 6 }));

    expect(screen.getByRole('button', { name: 'Add a person' })).toBeDisabled();
  });
});
