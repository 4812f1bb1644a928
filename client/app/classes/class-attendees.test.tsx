import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { openShop, pressControl } from '@/test/render-app';

async function openClass() {
  const startAt = '2027-06-07T10:00:00-04:00';
  const shop = createOpenShop({ name: 'Braiding class', capacity: 6 });
  shop.addBooking({ startAt, customerName: 'Tessa Moore' });
  shop.addBooking({
    startAt,
    customerName: 'Yuki Tanaka',
    partySize: 3,
    status: 'pending',
    note: 'We are beginners.',
  });
  shop.addBooking({
    startAt: '2027-06-07T14:00:00-04:00',
    customerName: 'Zara Okafor',
  });
  await openShop(shop);
  await pressControl(/^Braiding class, 4 of 6 booked/);
  await screen.findByRole('heading', { name: 'Attendees' });
}

it('shows the seats that are left', async () => {
  await openClass();

  expect(screen.getByText('2 seats left')).toBeOnTheScreen();
});

it("shows an attendee's party size and status", async () => {
  await openClass();

  const row = screen.getByRole('button', { name: /Yuki Tanaka/ });
  expect(row).toHaveTextContent(/3 people.*Pending/);
});

it('omits the attendees of a later start', async () => {
  await openClass();

  expect(screen.queryByText('Zara Okafor')).not.toBeOnTheScreen();
});

it("opens an attendee's booking", async () => {
  await openClass();

  await pressControl(/Yuki Tanaka/);

  expect(await screen.findByText('We are beginners.')).toBeOnTheScreen();
});
