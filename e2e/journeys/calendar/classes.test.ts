import {
  fillField,
  getVisibleText,
  launchApp,
  pressControl,
  pressMenuAction,
} from '../../support/app';
import { openClass } from '../../support/features/classes';
import { expect, test } from '../../support/fixtures';
import { createUnbookedShop } from '../../support/shops';

test('an owner adds a person to an empty class and then cancels it', async ({
  page,
  backend,
}) => {
  const account = await createUnbookedShop(backend);
  await account.api.updateBookingSettings(account.shopId, { leadTimeMin: 0 });
  await launchApp(page, account);
  await openClass(page, 0);

  await pressControl(page, 'Add a person');
  await fillField(page, 'Customer name', 'Tessa Moore');
  await pressControl(page, 'Save booking');
  await expect(getVisibleText(page, '5 seats left')).toBeVisible();

  await pressControl(page, 'More actions');
  await pressMenuAction(page, 'Cancel class');
  await pressControl(page, 'Teacher unavailable', 'radio');
  await pressControl(page, 'Cancel class');
  await pressControl(page, 'Done');

  await expect(getVisibleText(page, 'Cancelled: Braiding class')).toBeVisible();
  const { items } = await account.api.listBookings(account.shopId, {});
  expect(items).toMatchObject([
    { status: 'cancelled_by_shop', statusReason: 'Teacher unavailable' },
  ]);
});
