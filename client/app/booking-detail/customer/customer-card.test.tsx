import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { openCachedShop, relaunchApp } from '@/test/offline';
import { openBookingDetail } from '@/test/screens/open-bookings';
import { openShop, openTab, pressControl } from '@/test/render-app';

const startAt = '2027-06-07T11:00:00-04:00';
const NOTES = 'Sensitive scalp.';

function createShop() {
  const shop = createOpenShop();
  const { id: customerProfileId } = shop.addCustomer({
    notes: NOTES,
    blocked: true,
  });
  for (const status of ['completed', 'completed', 'no_show']) {
    shop.addBooking({
      startAt: '2027-05-03T10:00:00-04:00',
      customerProfileId,
      status,
    });
  }
  return { shop, booking: shop.addBooking({ startAt, customerProfileId }) };
}

it('shows the visits, no-shows, block and team notes after an offline start', async () => {
  const { server } = await openCachedShop(createShop().shop);
  await relaunchApp(server);

  await openTab('Bookings');
  await pressControl(/^Nora Whitfield,/);

  for (const text of ['2 visits', '1 earlier no-show', /^Blocked/, NOTES]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it("opens the customer's profile", async () => {
  const { shop, booking } = createShop();
  await openBookingDetail(shop, booking);

  await pressControl('View profile');

  expect(
    await screen.findByRole('heading', { name: 'Customer' }),
  ).toBeOnTheScreen();
});

it('shows the staff role their own counts and no profile', async () => {
  const { shop, booking } = createShop();
  shop.membership.role = 'staff';

  await openBookingDetail(shop, booking);

  expect(screen.getByText('2 visits with you')).toBeOnTheScreen();
  expect(screen.queryByText('View profile')).toBeNull();
});

it("offers no way to edit or repeat an erased customer's booking", async () => {
  const shop = createOpenShop();
  shop.addBooking({ startAt, customerName: '', status: 'completed' });
  await openShop(shop);

  await pressControl(/^Anonymous,/);

  expect(await screen.findByText('Details erased')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {
      name: /More actions|Book again|View profile/,
    }),
  ).toBeNull();
});
