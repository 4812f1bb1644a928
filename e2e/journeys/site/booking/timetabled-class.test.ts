import {
  CUSTOMER,
  listShopBookings,
} from '../../../support/features/bookable-shop';
import { expect, test } from '../../../support/fixtures';
import {
  chooseService,
  enterEmailedCode,
  fillDetails,
  getOption,
  getSubmitButton,
  waitForBookingPage,
} from '../../../support/site/booking';
import {
  CLASS_START_AT,
  createTimetabledShop,
} from '../../../support/site/timetabled-shop';

test('a customer books the last seats of a timetabled class', async ({
  sitePage,
  backend,
}) => {
  const shop = await createTimetabledShop(backend);
  await sitePage.goto(`/book/${shop.slug}`);
  await expect(sitePage.getByText('Tue, Thu')).toBeVisible();

  await chooseService(sitePage, 'Braiding class');
  await expect(getOption(sitePage, 'Tuesday')).toBeChecked();
  await expect(getOption(sitePage, 'Monday, Jan 11, no class')).toBeVisible();
  await getOption(sitePage, '10:00.AM, 2 seats left, with Maya').check();
  const increaseButton = sitePage.getByRole('button', { name: 'Increase' });
  await increaseButton.click();
  await expect(increaseButton).toBeDisabled();

  await sitePage.getByRole('button', { name: 'Continue' }).click();
  await fillDetails(sitePage, CUSTOMER);
  await getSubmitButton(sitePage).click();
  await enterEmailedCode(sitePage, backend, CUSTOMER.email);
  await waitForBookingPage(sitePage);

  expect(await listShopBookings(shop)).toContainEqual(
    expect.objectContaining({
      customerName: CUSTOMER.name,
      staffId: shop.mayaId,
      startAt: CLASS_START_AT,
      partySize: 2,
    }),
  );
});
