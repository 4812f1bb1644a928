import { readFile } from 'node:fs/promises';
import { getBookingPath } from '@dayline/core';
import { readSignInCode } from '@dayline/dev/smtp-inbox';
import { fillField, pressControl } from '../../../support/app';
import { signIn } from '../../../support/backend';
import { CUSTOMER } from '../../../support/features/bookable-shop';
import { expect } from '../../../support/fixtures';
import { dropNextResponse, failRequests } from '../../../support/network';
import { expectNoAxeViolations, openSiteAs } from '../../../support/site/pages';
import {
  bookAsCustomer,
  confirmAction,
  expectHeading,
  MARKUP_TEXT,
  openBookingPage,
  requestAsCustomer,
  test,
} from '../../../support/site/account';

test('passes axe', async ({ sitePage, salon }) => {
  await openBookingPage(sitePage, salon, await bookAsCustomer(salon));

  await expectHeading(sitePage, "You're booked");
  await expectNoAxeViolations(sitePage);
});

test('says that a booking could not be refreshed', async ({
  sitePage,
  salon,
}) => {
  const booking = await requestAsCustomer(salon);
  await openBookingPage(sitePage, salon, booking);
  await expectHeading(sitePage, 'Waiting for the shop');
  await failRequests(sitePage, 'GET', /^\/customer\/bookings/);

  await salon.api.changeBookingStatus(salon.shopId, booking.id, {
    status: 'confirmed',
  });

  await expect(sitePage.getByRole('alert')).toContainText(
    "Couldn't check for changes",
  );
});

test('keeps HTML and line breaks in a note and a reason as text', async ({
  sitePage,
  salon,
}) => {
  const booking = await requestAsCustomer(salon, { note: MARKUP_TEXT });
  await salon.api.changeBookingStatus(salon.shopId, booking.id, {
    status: 'declined',
    reason: MARKUP_TEXT,
  });

  await openBookingPage(sitePage, salon, booking);

  const noteRow = sitePage
    .getByRole('listitem')
    .filter({ hasText: 'Your note' });
  expect(await noteRow.innerText()).toContain(MARKUP_TEXT);
  expect(await sitePage.getByRole('figure').innerText()).toContain(MARKUP_TEXT);
});

test('downloads the calendar event', async ({ sitePage, salon }) => {
  await openBookingPage(sitePage, salon, await bookAsCustomer(salon));
  const downloadEvent = sitePage.waitForEvent('download');

  await pressControl(sitePage, 'Add to calendar');

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe(`${salon.slug}.ics`);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'DTSTART:20270112T183000Z',
  );
});

test('says why the calendar event did not download', async ({
  sitePage,
  salon,
}) => {
  await failRequests(sitePage, 'GET', /\.ics$/);
  await openBookingPage(sitePage, salon, await bookAsCustomer(salon));

  await pressControl(sitePage, 'Add to calendar');

  await expect(sitePage.getByRole('alert')).toContainText(
    "We couldn't reach Dayline",
  );
});

test('cancels a booking by keyboard', async ({ sitePage, salon }) => {
  await openBookingPage(sitePage, salon, await bookAsCustomer(salon));

  await sitePage.getByRole('button', { name: 'Cancel booking' }).press('Enter');
  await expect(sitePage.getByRole('dialog')).toContainText(
    'Tuesday, January 12',
  );
  await sitePage.keyboard.press('Tab');
  await sitePage.keyboard.press('Enter');

  await expectHeading(sitePage, 'Booking cancelled');
});

test('shows a cancellation whose response was lost', async ({
  sitePage,
  salon,
}) => {
  await dropNextResponse(sitePage, /\/cancel$/);
  await openBookingPage(sitePage, salon, await bookAsCustomer(salon));

  await Promise.all([
    sitePage.waitForEvent('requestfailed'),
    confirmAction(sitePage, 'Cancel booking'),
  ]);

  await expectHeading(sitePage, 'Booking cancelled');
  await expect(sitePage.getByRole('dialog')).toBeHidden();
});

test('returns the focus to Cancel booking after Escape', async ({
  sitePage,
  salon,
}) => {
  await openBookingPage(sitePage, salon, await bookAsCustomer(salon));
  const cancelButton = sitePage.getByRole('button', { name: 'Cancel booking' });
  await cancelButton.press('Enter');

  await sitePage.getByRole('button', { name: 'Keep booking' }).press('Escape');

  await expect(sitePage.getByRole('dialog')).toBeHidden();
  await expect(cancelButton).toBeFocused();
});

test('withdraws a request that starts within the cutoff', async ({
  sitePage,
  salon,
}) => {
  const booking = await requestAsCustomer(salon, {
    startAt: '2027-01-08T15:00:00-08:00',
  });
  await openBookingPage(sitePage, salon, booking);

  await confirmAction(sitePage, 'Withdraw request');

  await expectHeading(sitePage, 'Booking cancelled');
});

test('offers Message instead of changes after the cutoff', async ({
  sitePage,
  salon,
}) => {
  const booking = await bookAsCustomer(salon, {
    startAt: '2027-01-08T15:00:00-08:00',
  });

  await openBookingPage(sitePage, salon, booking);

  await expect(
    sitePage.getByRole('link', { name: 'Message the shop' }),
  ).toBeVisible();
  await expect(sitePage.getByText(/^(Reschedule|Cancel booking)$/)).toHaveCount(
    0,
  );
});

test('offers no Reschedule once the shop has confirmed a request', async ({
  sitePage,
  salon,
}) => {
  const booking = await requestAsCustomer(salon);
  await salon.api.changeBookingStatus(salon.shopId, booking.id, {
    status: 'confirmed',
  });

  await openBookingPage(sitePage, salon, booking);

  await expect(sitePage.getByText(/^(Reschedule|Cancel booking)$/)).toHaveText([
    'Cancel booking',
  ]);
});

test("opens another account's booking after signing in with its email", async ({
  sitePage,
  backend,
  salon,
}) => {
  const { id } = await bookAsCustomer(salon);
  await openSiteAs(
    sitePage,
    await signIn(backend, 'ben@mail.example'),
    getBookingPath(id),
  );

  await pressControl(sitePage, 'Sign in with another email');
  await fillField(sitePage, 'Email', CUSTOMER.email);
  await sitePage.keyboard.press('Enter');
  await expectHeading(sitePage, 'Check your email');
  await fillField(
    sitePage,
    'Sign-in code',
    readSignInCode(backend.inbox, CUSTOMER.email),
  );

  await expectHeading(sitePage, "You're booked");
});
