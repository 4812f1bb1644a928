import { fillField, pressControl } from '../../../support/app';
import { expect } from '../../../support/fixtures';
import { failRequests } from '../../../support/network';
import { expectNoAxeViolations, openSiteAs } from '../../../support/site/pages';
import {
  bookAsCustomer,
  confirmAction,
  expectHeading,
  openUnsubscribePage,
  test,
} from '../../../support/site/account';

const SETTINGS_PATH = '/account/settings';

async function readReminderEmails({ customer }) {
  return (await customer.api.getUser()).reminderEmails;
}

test.describe('settings', () => {
  test.beforeEach(async ({ sitePage, salon }) => {
    await openSiteAs(sitePage, salon.customer, SETTINGS_PATH);
    await expect(sitePage.getByRole('switch')).toBeChecked();
  });

  test('passes axe', async ({ sitePage }) => {
    await expectNoAxeViolations(sitePage);
  });

  test('saves the name on Enter', async ({ sitePage, salon }) => {
    await fillField(sitePage, 'Name', 'Nora Adler');

    await sitePage.keyboard.press('Enter');

    await expect(sitePage.getByText('Your name was saved.')).toBeVisible();
    expect((await salon.customer.api.getUser()).displayName).toBe('Nora Adler');
  });

  test('turns reminder emails off on Space', async ({ sitePage, salon }) => {
    await sitePage.getByRole('switch').press('Space');

    await expect.poll(() => readReminderEmails(salon)).toBe(false);
    await expect(sitePage.getByRole('switch')).not.toBeChecked();
  });

  test('restores the switch after a failed save', async ({ sitePage }) => {
    await failRequests(sitePage, 'PATCH', /^\/me$/);

    await sitePage.getByRole('switch').click();

    await expect(sitePage.getByRole('alert')).toBeVisible();
    await expect(sitePage.getByRole('switch')).toBeChecked();
  });

  test('deletes the account', async ({ sitePage, salon }) => {
    const { id } = await bookAsCustomer(salon);

    await confirmAction(sitePage, 'Delete account');

    await expectHeading(sitePage, 'Your account was deleted');
    expect(
      (await salon.api.getBooking(salon.shopId, id)).customerId,
    ).toBeNull();
  });
});

test("tells a shop's only owner what to do before deleting the account", async ({
  sitePage,
  salon,
}) => {
  await openSiteAs(sitePage, salon, SETTINGS_PATH);

  await confirmAction(sitePage, 'Delete account');

  await expect(sitePage.getByRole('alert')).toContainText(
    'transfer or delete that shop first',
  );
});

test.describe('the unsubscribe link', () => {
  test('changes nothing when it is opened, and passes axe', async ({
    sitePage,
    backend,
    salon,
  }) => {
    await openUnsubscribePage(sitePage, backend);

    await expectNoAxeViolations(sitePage);
    expect(await readReminderEmails(salon)).toBe(true);
  });

  test('unsubscribes with no sign-in', async ({ sitePage, backend, salon }) => {
    await openUnsubscribePage(sitePage, backend);

    await pressControl(sitePage, 'Unsubscribe');

    await expectHeading(sitePage, "You're unsubscribed");
    expect(await readReminderEmails(salon)).toBe(false);
  });
});
