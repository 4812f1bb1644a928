import { pressControl } from '../../support/app';
import { expect, test } from '../../support/fixtures';
import {
  createAlwaysOpenShop,
  createHourlyService,
  createPastBooking,
  openInsights,
} from '../../support/features/insights';

async function openWithBookings(page, backend, bookings) {
  const account = await createAlwaysOpenShop(backend);
  const serviceId = await createHourlyService(account);
  for (const booking of bookings) {
    await createPastBooking(account, { serviceId, ...booking });
  }
  await openInsights(page, account);
}

test('counts a booking once it is marked completed', async ({
  page,
  backend,
}) => {
  await openWithBookings(page, backend, [
    { startAt: '2027-01-05T23:00:00-08:00' },
  ]);

  await pressControl(page, /^1 booking not marked yet/);
  await pressControl(page, 'Mark completed: Nora Whitfield');
  await pressControl(page, 'Done');

  await expect(
    page.getByRole('radio', { name: 'Tuesday, Jan 5: $55, 1 booking' }),
  ).toBeChecked();
});

test('selects the bar under a drag', async ({ page, backend }) => {
  await openWithBookings(page, backend, [
    { startAt: '2027-01-04T10:00:00-08:00', status: 'completed' },
  ]);
  const targetBar = page.getByRole('radio', { name: /^Thursday/ });
  await page.getByRole('radio', { name: /^Monday/ }).hover();
  const { x, y, width, height } = await targetBar.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 20 });

  await expect(targetBar).toBeChecked();
});
