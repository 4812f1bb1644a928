import { readSignInCode } from '@dayline/dev/smtp-inbox';
import {
  createBookableShop,
  CUSTOMER,
  listShopBookings,
} from '../../../support/features/bookable-shop';
import { expect, test } from '../../../support/fixtures';
import { getOption, waitForBookingPage } from '../../../support/site/booking';

const MAX_TAB_COUNT = 20;

async function tabToControl(control) {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await control.evaluate((element) => element.matches(':focus'))) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`${control} has no focus after ${MAX_TAB_COUNT} Tab presses`);
}

test('a customer books with the keyboard alone', async ({
  sitePage,
  backend,
}) => {
  const shop = await createBookableShop(backend);
  const { keyboard } = sitePage;
  await sitePage.goto(`/book/${shop.slug}/services`);

  await tabToControl(sitePage.getByRole('link', { name: 'Book Haircut' }));
  await keyboard.press('Enter');
  await expect(getOption(sitePage, 'Friday')).toBeChecked();
  await tabToControl(getOption(sitePage, 'Friday'));
  await keyboard.press('ArrowRight');
  await tabToControl(getOption(sitePage, '9:00 AM'));
  await keyboard.press('ArrowRight');
  await tabToControl(sitePage.getByRole('button', { name: 'Continue' }));
  await keyboard.press('Enter');
  await tabToControl(sitePage.getByLabel('Name'));
  await keyboard.type(CUSTOMER.name);
  await tabToControl(sitePage.getByLabel('Email'));
  await keyboard.type(CUSTOMER.email);
  await keyboard.press('Enter');
  await expect(sitePage.getByLabel('Sign-in code')).toBeFocused();
  await keyboard.type(readSignInCode(backend.inbox, CUSTOMER.email));

  await waitForBookingPage(sitePage);
  expect(await listShopBookings(shop)).toMatchObject([
    { startAt: '2027-01-09T17:30:00.000Z' },
  ]);
});
