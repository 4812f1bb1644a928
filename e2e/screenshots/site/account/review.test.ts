import { pressControl } from '../../../support/app';
import { failRequests, stallRequests } from '../../../support/network';
import {
  createPastVisit,
  lengthenNames,
  openBookingPage,
  test,
} from '../../../support/site/account';
import {
  captureCrowdedPage,
  createStateCapturer,
} from '../../../support/site/states';

const captureState = createStateCapturer('review');

test('writing and posting', async ({ sitePage, salon }) => {
  await openBookingPage(
    sitePage,
    salon,
    await createPastVisit(salon),
    'review',
  );
  await captureState(sitePage.getByRole('radiogroup'), 'default');

  await sitePage.context().setOffline(true);
  await captureState(sitePage.getByText("You're offline"), 'offline');
  await sitePage.context().setOffline(false);

  await pressControl(sitePage, 'Post review');
  await captureState(sitePage.getByText('Choose a rating'), 'invalid');

  await pressControl(sitePage, /^4 stars/, 'radio');
  await sitePage.getByRole('textbox').fill('A calm studio and a careful cut.');
  await failRequests(sitePage, 'POST', /\/review$/);
  await pressControl(sitePage, 'Post review');
  await captureState(sitePage.getByRole('alert'), 'save-failed');

  await pressControl(sitePage, 'Back', 'link');
  await captureState(sitePage.getByRole('dialog'), 'discard');

  await pressControl(sitePage, 'Keep editing');
  await stallRequests(sitePage, 'POST', /\/review$/);
  await pressControl(sitePage, 'Post review');
  await captureState(sitePage.locator('[aria-busy=true]'), 'saving');
});

test('loading, then failed', async ({ sitePage, salon }) => {
  await stallRequests(sitePage, 'GET', /^\/customer\//);
  await openBookingPage(
    sitePage,
    salon,
    await createPastVisit(salon),
    'review',
  );
  await captureState(
    sitePage.getByLabel('Loading', { exact: true }),
    'loading',
  );

  await failRequests(sitePage, 'GET', /^\/customer\//);
  await sitePage.reload();
  await captureState(sitePage.getByText("Couldn't load"), 'load-failed');
});

test('crowded', async ({ sitePage, salon }) => {
  await lengthenNames(salon);
  await openBookingPage(
    sitePage,
    salon,
    await createPastVisit(salon),
    'review',
  );
  await sitePage.getByRole('radiogroup').waitFor();
  await captureCrowdedPage(sitePage, 'review');
});
