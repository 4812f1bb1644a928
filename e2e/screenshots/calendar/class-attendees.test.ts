import { closeSetupChecklist, getVisibleText, launchApp } from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { createCrowdedShop, createSeededShop } from '../../support/shops';

async function openFirstClass(page) {
  await page
    .getByTestId('timeline')
    .getByRole('button', { name: /\d+ of \d+ booked/ })
    .first()
    .click();
  await expect(getVisibleText(page, 'Attendees')).toBeVisible();
}

test('with attendees', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await openFirstClass(page);
  await captureScreen(page, 'class-attendees', 'default');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'class-attendees', 'offline');

  await page.context().setOffline(false);
  await captureCrowdedScreen(page, 'class-attendees', 'large-text');
});

test('after everyone cancelled', async ({ page, backend }) => {
  const account = await createSeededShop(backend);
  const { api, shopId } = account;
  await launchApp(page, account);
  await openFirstClass(page);
  await page.context().setOffline(true);
  const { items } = await api.listBookings(shopId, {
    from: '2027-01-08',
    to: '2027-01-08',
    status: ['confirmed'],
  });
  for (const { id } of items) {
    await api.changeBookingStatus(shopId, id, {
      status: 'cancelled_by_customer',
    });
  }

  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'No one is booked')).toBeVisible();
  await captureScreen(page, 'class-attendees', 'empty');
});

test('crowded', async ({ page, backend }) => {
  const account = await createCrowdedShop(backend);
  const { api, shopId } = account;
  const [service] = (await api.listServices(shopId)).items;
  await api.updateService(shopId, service.id, { capacity: 50 });
  await launchApp(page, account);
  await closeSetupChecklist(page);
  await openFirstClass(page);
  await captureCrowdedScreen(page, 'class-attendees');
});
