import { getVisibleText, launchApp, pressControl } from '../../support/app';
import { expect, test } from '../../support/fixtures';
import { createUnbookedShop } from '../../support/shops';

test("a colleague's time block appears on a browsed day and in its week", async ({
  page,
  backend,
}) => {
  const account = await createUnbookedShop(backend);
  const { api, shopId } = account;
  const { items: memberships } = await api.listMemberships();
  const { staffId } = memberships.find((item) => item.shopId === shopId);
  await launchApp(page, account);
  await pressControl(page, 'Go to date');
  await pressControl(page, 'Thursday, Jan 21');
  await expect(getVisibleText(page, /^No bookings$/)).toBeVisible();

  await api.createTimeBlock(shopId, {
    staffId,
    startAt: '2027-01-21T19:00:00.000Z',
    endAt: '2027-01-21T20:00:00.000Z',
    label: 'Dentist',
  });
  await expect(getVisibleText(page, 'Dentist')).toBeVisible();

  await pressControl(page, 'Week view');
  await page.getByRole('button', { name: 'Friday, Jan 22' }).waitFor();
  await expect(getVisibleText(page, 'Dentist')).toBeVisible();
});
