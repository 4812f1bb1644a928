import { addDays } from '@dayline/core';
import { pressControl } from '../../../support/app';
import { expect } from '../../../support/fixtures';
import { expectNoAxeViolations, openSiteAs } from '../../../support/site/pages';
import {
  bookAsCustomer,
  createPastVisit,
  createSalon,
  requestAsCustomer,
  test,
} from '../../../support/site/account';
import { sendAsShop } from '../../../support/site/chat';

function getCards(page, sectionName) {
  return page.getByRole('region', { name: sectionName }).getByRole('listitem');
}

test('separates upcoming and past bookings, and passes axe', async ({
  sitePage,
  salon,
}) => {
  await bookAsCustomer(salon);
  await createPastVisit(salon);

  await openSiteAs(sitePage, salon.customer, '/account');

  await expect(getCards(sitePage, 'Upcoming')).toHaveText([
    /Jan 12.*Confirmed/,
  ]);
  await expect(getCards(sitePage, 'Past')).toHaveText([/Jan 4.*Completed/]);
  await expectNoAxeViolations(sitePage);
});

test("gives the time in the shop's timezone", async ({ sitePage, backend }) => {
  const salon = await createSalon(backend, { timezone: 'America/New_York' });
  await bookAsCustomer(salon, { startAt: '2027-01-12T09:00:00-05:00' });

  await openSiteAs(sitePage, salon.customer, '/account');

  await expect(getCards(sitePage, 'Upcoming')).toContainText(
    '9:00 AM Eastern Time',
  );
});

test('shows a request whose start has passed as Overdue', async ({
  sitePage,
  salon,
}) => {
  const { startAt } = await requestAsCustomer(salon);
  await sitePage.clock.setSystemTime(startAt);

  await openSiteAs(sitePage, salon.customer, '/account');

  await expect(getCards(sitePage, 'Upcoming')).toContainText('Overdue');
});

test('loads the next page of past bookings', async ({ sitePage, salon }) => {
  for (let index = 0; index < 21; index++) {
    await createPastVisit(salon, addDays('2027-01-04', -7 * index));
  }
  await openSiteAs(sitePage, salon.customer, '/account');

  await pressControl(sitePage, 'Show more');

  await expect(getCards(sitePage, 'Past')).toHaveCount(21);
});

test('counts a message as it arrives', async ({ sitePage, backend, salon }) => {
  const booking = await bookAsCustomer(salon);
  await openSiteAs(sitePage, salon.customer, '/account');
  await expect(getCards(sitePage, 'Upcoming')).toBeVisible();

  await sendAsShop(backend, salon, booking, ['See you at 3']);

  await expect(
    sitePage.getByRole('link', { name: '1 new message' }),
  ).toBeVisible();
});

test('books again with the same service and staff member', async ({
  sitePage,
  salon,
}) => {
  const { serviceId, staffId } = await createPastVisit(salon);
  await openSiteAs(sitePage, salon.customer, '/account');

  await pressControl(sitePage, 'Book again', 'link');

  await expect(sitePage).toHaveURL(
    `/book/${salon.slug}/time?service=${serviceId}&staff=${staffId}`,
  );
});
