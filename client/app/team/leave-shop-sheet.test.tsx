import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { openMyProfile } from '@/test/screens/open-staff-profile';
import { pressControl } from '@/test/render-app';

function createShopWithOtherOwner(userRole) {
  const shop = createOpenShop();
  shop.addMembership({ role: 'owner' });
  shop.membership.role = userRole;
  return shop;
}

async function openLeaveSheet(shop) {
  await openMyProfile(shop);
  await pressControl(/^Leave/);
}

it("shows only the user's upcoming bookings before they confirm", async () => {
  const shop = createShopWithOtherOwner('manager');
  const startAt = '2027-06-08T10:00:00-04:00';
  const { id: staffId } = shop.addStaffMember({ displayName: 'Theo' });
  shop.addBooking({ startAt, customerName: 'Nora Whitfield' });
  shop.addBooking({ startAt, customerName: 'Leo Park', staffId });

  await openLeaveSheet(shop);

  expect(await screen.findByText('Nora Whitfield')).toBeOnTheScreen();
  expect(screen.queryByText('Leo Park')).toBeNull();
});

it('opens Create shop after a staff member leaves their only shop', async () => {
  await openLeaveSheet(createShopWithOtherOwner('staff'));

  await pressControl('Leave');

  expect(await screen.findByText('Create your shop')).toBeOnTheScreen();
  expect(screen.getByText('You left Juniper Studio')).toBeOnTheScreen();
});

it('opens Shop picker after an owner leaves one of two shops', async () => {
  const shop = createShopWithOtherOwner('owner');
  shop.server.addShop({ name: 'Fern Day Spa' });
  await openLeaveSheet(shop);

  await pressControl('Leave');

  expect(await screen.findByText('Your shops')).toBeOnTheScreen();
  expect(screen.queryByText('Juniper Studio')).toBeNull();
});

it('sends the only owner to Manage shop', async () => {
  await openLeaveSheet(createOpenShop());

  await pressControl('Transfer or delete');

  expect(await screen.findByText('Transfer ownership')).toBeOnTheScreen();
});
