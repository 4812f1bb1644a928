import { fillField, pressControl } from '../../../support/app';
import { signIn } from '../../../support/backend';
import { failRequests, stallRequests } from '../../../support/network';
import { createLongName } from '../../../support/shops';
import { openSiteAs } from '../../../support/site/pages';
import { confirmAction, LONG_EMAIL, test } from '../../../support/site/account';
import {
  captureCrowdedPage,
  createStateCapturer,
} from '../../../support/site/states';

const SETTINGS_PATH = '/account/settings';
const captureState = createStateCapturer('settings');

test('editing', async ({ sitePage, salon }) => {
  await openSiteAs(sitePage, salon.customer, SETTINGS_PATH);
  await captureState(sitePage.getByRole('switch'), 'default');

  await fillField(sitePage, 'Name', '');
  await pressControl(sitePage, 'Save name');
  await captureState(sitePage.getByText("can't be empty"), 'invalid');

  await failRequests(sitePage, 'PATCH', /^\/me$/);
  await fillField(sitePage, 'Name', 'Nora Adler');
  await pressControl(sitePage, 'Save name');
  await captureState(sitePage.getByRole('alert'), 'save-failed');

  await pressControl(sitePage, 'Back', 'link');
  await captureState(sitePage.getByRole('dialog'), 'discard');
  await pressControl(sitePage, 'Keep editing');

  await sitePage.unrouteAll();
  await pressControl(sitePage, 'Save name');
  await captureState(sitePage.getByText('was saved'), 'saved');

  await sitePage.context().setOffline(true);
  await captureState(sitePage.getByText("You're offline"), 'offline');
});

test('saving', async ({ sitePage, salon }) => {
  await stallRequests(sitePage, 'PATCH', /^\/me$/);
  await openSiteAs(sitePage, salon.customer, SETTINGS_PATH);
  await fillField(sitePage, 'Name', 'Nora Adler');
  await pressControl(sitePage, 'Save name');
  await captureState(sitePage.locator('[aria-busy=true]'), 'saving');
});

test('loading, then failed', async ({ sitePage, salon }) => {
  await stallRequests(sitePage, 'GET', /^\/me$/);
  await openSiteAs(sitePage, salon.customer, SETTINGS_PATH);
  await captureState(
    sitePage.getByLabel('Loading', { exact: true }),
    'loading',
  );

  await failRequests(sitePage, 'GET', /^\/me$/);
  await sitePage.reload();
  await captureState(sitePage.getByText("Couldn't load"), 'load-failed');
});

test('deleting the account', async ({ sitePage, salon }) => {
  await openSiteAs(sitePage, salon.customer, SETTINGS_PATH);
  await pressControl(sitePage, 'Delete account');
  await captureState(sitePage.getByRole('dialog'), 'delete');

  await sitePage.getByRole('dialog').getByText('Delete account').click();
  await captureState(sitePage.getByText('was deleted'), 'deleted');
});

test("deleting the account of a shop's only owner", async ({
  sitePage,
  salon,
}) => {
  await openSiteAs(sitePage, salon, SETTINGS_PATH);
  await confirmAction(sitePage, 'Delete account');
  await captureState(sitePage.getByRole('alert'), 'last-owner');
});

test('crowded', async ({ sitePage, backend }) => {
  const account = await signIn(backend, LONG_EMAIL);
  await account.api.updateUser({ displayName: createLongName('Nora') });
  await openSiteAs(sitePage, account, SETTINGS_PATH);
  await sitePage.getByRole('switch').waitFor();
  await captureCrowdedPage(sitePage, 'settings');
});
