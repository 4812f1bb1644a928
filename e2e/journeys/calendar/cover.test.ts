import { getVisibleText, pressControl } from '../../support/app';
import {
  createBookableShop,
  CUSTOMER,
} from '../../support/features/bookable-shop';
import { openCover } from '../../support/features/cover';
import { waitForEmail } from '../../support/emails';
import { expect, test } from '../../support/fixtures';

test.use({ hasJobWorker: true });

test('a manager covers an absence, and the customer is told', async ({
  page,
  backend,
}) => {
  const shop = await createBookableShop(backend);
  const { api, shopId, haircutId, theoId } = shop;
  const createBooking = (time, fields) =>
    api.createBooking(shopId, {
      serviceId: haircutId,
      startAt: `2027-01-08T${time}:00-08:00`,
      ...fields,
    });
  const covered = await createBooking('14:00', {
    staffId: theoId,
    customerName: CUSTOMER.name,
    customerEmail: CUSTOMER.email,
  });
  await createBooking('16:00', { staffId: theoId, customerName: 'Leo Park' });
  await createBooking('16:00', { customerName: 'Sam Ortiz' });
  await openCover(page, shop, /Theo/);

  await pressControl(page, 'Reassign 1 booking');
  await expect(getVisibleText(page, '1 booking reassigned')).toBeVisible();
  await pressControl(page, 'Cancel Leo Park');
  await pressControl(page, 'The customer', 'radio');
  await pressControl(page, 'Cancel booking');

  await expect(
    getVisibleText(page, 'Theo has no upcoming bookings left'),
  ).toBeVisible();
  expect((await api.getBooking(shopId, covered.id)).staffName).toBe('Maya');
  const email = await waitForEmail(backend, /^Now with Maya/);
  expect(email.recipients).toEqual([CUSTOMER.email]);
});
