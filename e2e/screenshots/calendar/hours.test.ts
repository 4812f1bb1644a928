import {
  fillField,
  getVisibleText,
  launchApp,
  openTab,
  pressControl,
} from '../../support/app';
import {
  captureActionMenu,
  captureCrowdedScreen,
  captureScreen,
} from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  createCrowdedShop,
  createEmptyShop,
  createLongName,
  createSeededShop,
} from '../../support/shops';

async function openFromShopTab(page, account) {
  await launchApp(page, account);
  await openTab(page, 'Shop');
  await pressControl(page, /^Hours/);
}

async function openFromChecklist(page, account) {
  await launchApp(page, account);
  await pressControl(page, /Opening hours/);
}

async function waitForText(page, text) {
  await expect(getVisibleText(page, text)).toBeVisible();
}

test('editing the week', async ({ page, backend }) => {
  await openFromShopTab(page, await createSeededShop(backend));
  await waitForText(page, 'Days off');
  await captureScreen(page, 'hours', 'default');

  await pressControl(page, /^Wednesday,/);
  await pressControl(page, '11 AM', 'radio');
  await pressControl(page, /^Apply to all/, 'checkbox');
  await captureScreen(page, 'hours', 'time-picker');

  await pressControl(page, 'PM', 'radio');
  await waitForText(page, 'must be after');
  await captureScreen(page, 'hours', 'time-picker-invalid');

  await pressControl(page, 'AM', 'radio');
  await pressControl(page, 'Done');
  await pressControl(page, 'Save');
  await waitForText(page, /^\d+ bookings? needs? a new time/);
  await captureScreen(page, 'hours', 'conflicts');
});

test('a new shop', async ({ page, backend }) => {
  await openFromChecklist(page, await createEmptyShop(backend));
  await waitForText(page, 'Suggested hours');
  await captureScreen(page, 'hours', 'suggested');

  await page.context().setOffline(true);
  await waitForText(page, "You're offline.");
  await captureScreen(page, 'hours', 'offline');
  await page.context().setOffline(false);

  await failRequests(page, 'PUT', /hours$/);
  await pressControl(page, 'Save');
  await waitForText(page, 'Retry');
  await captureScreen(page, 'hours', 'save-failed');

  await stallRequests(page, 'PUT', /hours$/);
  await pressControl(page, 'Save');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'hours', 'saving');
});

test('overlapping ranges', async ({ page, backend }) => {
  await openFromChecklist(page, await createCrowdedShop(backend));
  await pressControl(page, /^Saturday, 12:45/);
  await pressControl(page, '15 minutes', 'radio');
  await pressControl(page, 'Done');
  await getVisibleText(page, /^Mon$/).scrollIntoViewIfNeeded();
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'No days off planned')).toBeInViewport();
  await captureScreen(page, 'hours', 'invalid');

  await captureActionMenu(
    page,
    'hours',
    'remove-range',
    'Remove hours on Saturday',
  );
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', /days-off$/);
  await openFromChecklist(page, await createEmptyShop(backend));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'hours', 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', /days-off$/);
  await openFromChecklist(page, await createEmptyShop(backend));
  await waitForText(page, "Couldn't load your hours");
  await captureScreen(page, 'hours', 'load-failed');
});

test('adding a day off', async ({ page, backend }) => {
  await openFromChecklist(page, await createEmptyShop(backend));
  await pressControl(page, 'Add day off');
  await waitForText(page, 'January 2027');
  await captureScreen(page, 'day-off-editor', 'new');

  await pressControl(page, 'Save day off');
  await waitForText(page, 'Choose a date.');
  await captureScreen(page, 'day-off-editor', 'invalid');

  await pressControl(page, 'Thursday, Jan 14');
  await pressControl(page, 'Tuesday, Jan 26');
  await fillField(page, 'Label', 'Winter break');
  await failRequests(page, 'POST', /days-off$/);
  await pressControl(page, 'Save day off');
  await waitForText(page, 'Retry');
  await captureScreen(page, 'day-off-editor', 'save-failed');

  await stallRequests(page, 'POST', /days-off$/);
  await pressControl(page, 'Save day off');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'day-off-editor', 'saving');
});

test('editing a day off', async ({ page, backend }) => {
  const account = await createEmptyShop(backend);
  await account.api.createDayOff(account.shopId, {
    startDate: '2027-02-15',
    endDate: '2027-02-17',
    label: 'Team training',
  });
  await openFromChecklist(page, account);
  await pressControl(page, /^Team training/);
  await waitForText(page, 'February 2027');
  await captureScreen(page, 'day-off-editor', 'default');

  await page.context().setOffline(true);
  await waitForText(page, "You're offline.");
  await captureScreen(page, 'day-off-editor', 'offline');
  await page.context().setOffline(false);

  await pressControl(page, 'Delete day off');
  await waitForText(page, 'Keep day off');
  await captureScreen(page, 'day-off-editor', 'delete');
});

test('crowded', async ({ page, backend }) => {
  const account = await createCrowdedShop(backend);
  await account.api.createDayOff(account.shopId, {
    startDate: '2027-01-08',
    endDate: '2028-01-20',
    label: createLongName('Renovation'),
  });
  await openFromChecklist(page, account);
  await waitForText(page, /^\d+ bookings? needs? a new time/);
  await captureCrowdedScreen(page, 'hours');

  await pressControl(page, /^Wednesday, 12:45/);
  await captureCrowdedScreen(page, 'hours', 'crowded-time-picker');

  await pressControl(page, 'Done');
  await getVisibleText(page, 'Closed today').scrollIntoViewIfNeeded();
  await captureCrowdedScreen(page, 'hours', 'crowded-days-off');

  await pressControl(page, /^Renovation/);
  await waitForText(page, 'January 2027');
  await captureCrowdedScreen(page, 'day-off-editor');
});

test.describe('on a phone in London', () => {
  test.use({ locale: 'en-GB', timezoneId: 'Europe/London' });

  test('24-hour clock', async ({ page, backend }) => {
    await openFromChecklist(page, await createEmptyShop(backend));
    await pressControl(page, /^Friday,/);
    await pressControl(page, /^Closes/);
    await pressControl(page, /^0?0:00$/, 'radio');
    await captureScreen(page, 'hours', '24-hour-time-picker');

    await pressControl(page, 'Done');
    await captureScreen(page, 'hours', '24-hour');

    await pressControl(page, 'Back');
    await waitForText(page, 'Discard your changes?');
    await captureScreen(page, 'hours', 'discard');
  });
});
