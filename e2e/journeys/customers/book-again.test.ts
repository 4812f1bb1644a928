import {
  fillField,
  getVisibleText,
  launchApp,
  launchAppOnTab,
  pressControl,
} from '../../support/app';
import { expect, test } from '../../support/fixtures';
import { createUnbookedShop } from '../../support/shops';

const NOTES = 'Likes it just above the brows.';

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
  await api.updateCustomerProfile(shopId, visit.customerProfileId, {
    notes: NOTES,
  });
  return { account, visit };
}

async function saveBooking(page, { api, shopId }) {
  await pressControl(page, 'Save booking');
  await getVisibleText(page, 'History').waitFor();
  return (await api.listBookings(shopId, { upcoming: true })).items[0];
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
  await pressControl(page, 'Continue');

  expect(await saveBooking(page, account)).toMatchObject({
    customerProfileId,
    serviceId,
    staffId,
  });
});

test('books a suggested customer, whose team notes the booking then shows', async ({
  page,
  backend,
}) => {
  const { account } = await createShopWithVisit(backend);
  await launchApp(page, account);
  await pressControl(page, 'New booking');
  await pressControl(page, '3:00 PM', 'radio');
  await pressControl(page, 'Continue');

  await fillField(page, 'Customer name', 'zoe');
  await pressControl(page, /^Choose Zoë Quill/);
  await saveBooking(page, account);

  await expect(getVisibleText(page, NOTES)).toBeVisible();
});
