import {
  getVisibleText,
  launchAppOnTab,
  pressControl,
} from '../../support/app';
import { expect, test } from '../../support/fixtures';
import { createUnbookedShop } from '../../support/shops';

/** Creates a shop whose only customer, known by name alone, has had a fringe trim with Priya. */
async function createShopWithVisit(backend) {
  const account = await createUnbookedShop(backend);
  const { api, shopId } = account;
  const { items: services } = await api.listServices(shopId);
  const { items: staff } = await api.listStaff(shopId);
  const visit = await api.createBooking(shopId, {
    serviceId: services.find(({ name }) => name === 'Fringe trim').id,
    staffId: staff.find(({ displayName }) => displayName === 'Priya').id,
    startAt: '2026-12-04T11:00:00-08:00',
    customerName: 'Zoë Quill',
    overrideWindow: true,
  });
  await api.changeBookingStatus(shopId, visit.id, { status: 'completed' });
  return { account, visit };
}

test('books a customer again with their last service and staff member', async ({
  page,
  backend,
}) => {
  const { account, visit } = await createShopWithVisit(backend);
  const { customerProfileId, serviceId, staffId } = visit;
  await launchAppOnTab(page, account, 'Customers');
  await pressControl(page, /^Zoë Quill,/);

  await pressControl(page, 'Book again');
  await pressControl(page, '3:00 PM', 'radio');
  await pressControl(page, 'Save booking');
  await getVisibleText(page, 'History').waitFor();

  const { api, shopId } = account;
  const { items } = await api.listBookings(shopId, { upcoming: true });
  expect(items).toMatchObject([{ customerProfileId, serviceId, staffId }]);
});
