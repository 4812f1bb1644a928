import { fillField, getVisibleText, pressControl } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  createCustomerReview,
  navigateToPreview,
  openReviews,
} from '../support/features/reviews';
import { createSeededShop } from '../support/shops';

const REVIEW_TEXT = 'I waited an hour for <b>one</b> trim.';
const REPLY_TEXT = 'Sorry about the wait, Odette.';

async function openNewReviews(page, backend) {
  const account = await createSeededShop(backend);
  await createCustomerReview(backend, account, {
    customerName: 'Odette Marsh',
    rating: 2,
    text: REVIEW_TEXT,
  });
  await createCustomerReview(backend, account, {
    customerName: 'Bruno Keller',
    rating: 5,
  });
  await openReviews(page, account);
}

async function previewReviews(page) {
  await pressControl(page, 'Back');
  await navigateToPreview(page);
  await pressControl(page, 'Reviews', 'tab');
}

test('shows a reply on the preview', async ({ page, backend }) => {
  await openNewReviews(page, backend);

  await pressControl(page, 'Reply to Odette Marsh');
  await fillField(page, 'Public reply', REPLY_TEXT);
  await pressControl(page, 'Post reply');
  await previewReviews(page);

  await expect(getVisibleText(page, 'Odette M.')).toBeVisible();
  await expect(getVisibleText(page, REVIEW_TEXT)).toBeVisible();
  await expect(getVisibleText(page, REPLY_TEXT)).toBeVisible();
});

test('keeps a hidden review in the list and off the preview', async ({
  page,
  backend,
}) => {
  await openNewReviews(page, backend);

  await pressControl(page, 'Hide review by Odette Marsh');
  await pressControl(page, 'Hide review');
  await pressControl(page, 'Hidden', 'radio');

  await expect(getVisibleText(page, REVIEW_TEXT)).toBeVisible();
  await previewReviews(page);
  await expect(getVisibleText(page, 'Bruno K.')).toBeVisible();
  await expect(getVisibleText(page, REVIEW_TEXT)).toBeHidden();
});
