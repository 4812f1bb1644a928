import { pressControl } from '../../../support/app';
import { signIn } from '../../../support/backend';
import { CUSTOMER } from '../../../support/features/bookable-shop';
import { failRequests } from '../../../support/network';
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

test('unknown token', async ({ sitePage }) => {
  await sitePage.goto('/unsubscribe/incomplete');
  await pressControl(sitePage, 'Unsubscribe');
  await captureState(sitePage.getByText("This link doesn't work"), 'invalid');
});
