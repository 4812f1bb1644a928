import { pressControl } from '../../../support/app';
import { expect } from '../../../support/fixtures';
import { dropNextResponse, failRequests } from '../../../support/network';
import { expectNoAxeViolations } from '../../../support/site/pages';
import {
  bookAsCustomer,
  createPastVisit,
  expectHeading,
  openBookingPage,
  test,
} from '../../../support/site/account';

const REVIEW_TEXT = 'Just the <b>cut</b> I asked for.';

function getOwnReview(page) {
  return page.getByRole('region', { name: 'Your review' });
}

async function writeReview(page, salon) {
  await openBookingPage(page, salon, await createPastVisit(salon), 'review');
  await pressControl(page, /^5 stars/, 'radio');
  await page.getByRole('textbox').fill(REVIEW_TEXT);
}

test('passes axe', async ({ sitePage, salon }) => {
  await writeReview(sitePage, salon);

  await expectNoAxeViolations(sitePage);
});

test('posts a review by keyboard', async ({ sitePage, salon }) => {
  await openBookingPage(sitePage, salon, await createPastVisit(salon));
  await sitePage.getByRole('link', { name: 'Write a review' }).press('Enter');

  await sitePage.getByRole('radio').first().press('ArrowRight');
  await sitePage.keyboard.press('ArrowRight');
  await sitePage.keyboard.press('Tab');
  await sitePage.keyboard.insertText(REVIEW_TEXT);
  await sitePage.keyboard.press('Tab');
  await sitePage.keyboard.press('Enter');

  await expect(getOwnReview(sitePage)).toContainText(REVIEW_TEXT);
  await expect(getOwnReview(sitePage).getByLabel('3 of 5 stars')).toBeVisible();
});

test('asks for a missing rating', async ({ sitePage, salon }) => {
  await openBookingPage(
    sitePage,
    salon,
    await createPastVisit(salon),
    'review',
  );

  await pressControl(sitePage, 'Post review');

  await expect(sitePage.getByRole('radiogroup')).toHaveAccessibleDescription(
    'Choose a rating first.',
  );
  await expect(sitePage.getByRole('radio').first()).toBeFocused();
});

test('keeps the review after a failed post', async ({ sitePage, salon }) => {
  await writeReview(sitePage, salon);
  await failRequests(sitePage, 'POST', /\/review$/);
  await pressControl(sitePage, 'Post review');
  await expect(sitePage.getByRole('alert')).toBeVisible();
  await sitePage.unrouteAll();

  await pressControl(sitePage, 'Post review');

  await expect(getOwnReview(sitePage)).toContainText(REVIEW_TEXT);
});

test('keeps the review across a reload', async ({ sitePage, salon }) => {
  await writeReview(sitePage, salon);

  await sitePage.reload();

  await expect(sitePage.getByRole('textbox')).toHaveValue(REVIEW_TEXT);
  await expect(sitePage.getByRole('radio', { name: /^5 stars/ })).toBeChecked();
});

test('shows a review whose response was lost', async ({ sitePage, salon }) => {
  await writeReview(sitePage, salon);
  await dropNextResponse(sitePage, /\/review$/);

  await Promise.all([
    sitePage.waitForEvent('requestfailed'),
    pressControl(sitePage, 'Post review'),
  ]);

  await expect(getOwnReview(sitePage)).toContainText(REVIEW_TEXT);
});

test('asks before discarding a review', async ({ sitePage, salon }) => {
  await writeReview(sitePage, salon);

  await pressControl(sitePage, 'Back', 'link');
  await pressControl(sitePage, 'Keep editing');

  await expect(sitePage.getByRole('textbox')).toHaveValue(REVIEW_TEXT);
});

test('starts empty after Discard', async ({ sitePage, salon }) => {
  await writeReview(sitePage, salon);
  await pressControl(sitePage, 'Back', 'link');

  await pressControl(sitePage, 'Discard');
  await pressControl(sitePage, 'Write a review', 'link');

  await expect(sitePage.getByRole('textbox')).toHaveValue('');
});

test("shows the review and the shop's reply instead of a second form", async ({
  sitePage,
  salon,
}) => {
  const visit = await createPastVisit(salon);
  const review = await salon.customer.api.createReview(visit.id, { rating: 5 });
  await salon.api.updateReview(salon.shopId, review.id, {
    reply: 'Thank you!',
  });

  await openBookingPage(sitePage, salon, visit, 'review');

  await expect(getOwnReview(sitePage)).toContainText('Thank you!');
});

test('shows the booking instead of the form before completion', async ({
  sitePage,
  salon,
}) => {
  await openBookingPage(sitePage, salon, await bookAsCustomer(salon), 'review');

  await expectHeading(sitePage, "You're booked");
});
