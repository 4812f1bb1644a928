import { pressControl } from '../../../support/app';
import { signIn } from '../../../support/backend';
import { CUSTOMER } from '../../../support/features/bookable-shop';
import { failRequests, stallRequests } from '../../../support/network';
import { openUnsubscribePage, test } from '../../../support/site/account';
import { createStateCapturer } from '../../../support/site/states';

const captureState = createStateCapturer('unsubscribe');

test('unsubscribing', async ({ sitePage, backend }) => {
  await signIn(backend, CUSTOMER.email);
  await openUnsubscribePage(sitePage, backend);
  await captureState(sitePage.getByRole('button'), 'default');

  await failRequests(sitePage, 'POST', /^\/unsubscribe/);
  await pressControl(sitePage, 'Unsubscribe');
  await captureState(sitePage.getByRole('alert'), 'save-failed');

  await sitePage.unrouteAll();
  await pressControl(sitePage, 'Unsubscribe');
  await captureState(sitePage.getByText("You're unsubscribed"), 'done');
});

test('offline, then saving', async ({ sitePage }) => {
  await stallRequests(sitePage, 'POST', /^\/unsubscribe/);
  await sitePage.goto('/unsubscribe/token');
  await sitePage.getByRole('button').waitFor();
  await sitePage.context().setOffline(true);
  await captureState(sitePage.getByText("You're offline"), 'offline');

  await sitePage.context().setOffline(false);
  await pressControl(sitePage, 'Unsubscribe');
  await captureState(sitePage.locator('[aria-busy=true]'), 'saving');
});

test('unknown token', async ({ sitePage }) => {
  await sitePage.goto('/unsubscribe/incomplete');
  await pressControl(sitePage, 'Unsubscribe');
  await captureState(sitePage.getByText("This link doesn't work"), 'invalid');
});
