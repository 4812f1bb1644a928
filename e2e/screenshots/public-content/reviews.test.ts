import { fillField, getVisibleText, pressControl } from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  createCustomerReview,
  openReviews,
} from '../../support/features/reviews';
import {
  createCrowdedShop,
  createEmptyShop,
  createLongName,
  createSeededShop,
} from '../../support/shops';

const REVIEW_PATHS = /\/reviews/;
const REPLY_TEXT =
  'Thank you, Odette! Sorry for the late start. We have added a break between clients.';

async function openSeededReviews(page, backend) {
  const account = await createSeededShop(backend);
  await createCustomerReview(backend, account, {
    customerName: 'Odette Marsh',
    rating: 4,
    text: 'Exactly the cut I asked for, and it still looks good a week later. We started ten minutes late.',
  });
  await openReviews(page, account);
  await expect(getVisibleText(page, 'Odette Marsh')).toBeVisible();
}

test('the list and its filters', async ({ page, backend }) => {
  await openSeededReviews(page, backend);
  await captureScreen(page, 'reviews', 'default');

  await pressControl(page, 'Hidden', 'radio');
  await pressControl(page, 'Stars');
  await captureScreen(page, 'reviews', 'stars-filter');

  await pressControl(page, '5 stars', 'radio');
  await expect(getVisibleText(page, 'No reviews found')).toBeVisible();
  await captureScreen(page, 'reviews', 'no-results');

  await pressControl(page, 'Show all reviews');
  await stallRequests(page, 'GET', REVIEW_PATHS);
  await pressControl(page, 'Needs reply', 'radio');
  await captureScreen(page, 'reviews', 'filter-loading');

  await pressControl(page, 'All', 'radio');
  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'reviews', 'offline');
});

test('replying', async ({ page, backend }) => {
  await openSeededReviews(page, backend);
  await pressControl(page, 'Reply to Odette Marsh');
  await captureScreen(page, 'reviews', 'reply');

  await pressControl(page, 'Post reply');
  await expect(getVisibleText(page, "This can't be empty.")).toBeVisible();
  await captureScreen(page, 'reviews', 'reply-invalid');

  await fillField(page, 'Public reply', REPLY_TEXT);
  await pressControl(page, 'Post reply');
  await expect(getVisibleText(page, 'Reply saved')).toBeVisible();
  await captureScreen(page, 'reviews', 'replied');

  await expect(getVisibleText(page, 'Reply saved')).toBeHidden();
  await pressControl(page, 'Edit reply to Odette Marsh');
  await captureScreen(page, 'reviews', 'edit-reply');

  await pressControl(page, 'Remove');
  await captureScreen(page, 'reviews', 'remove-reply');
});

test('a reply that is not saved', async ({ page, backend }) => {
  await openSeededReviews(page, backend);
  await pressControl(page, 'Reply to Odette Marsh');
  await fillField(page, 'Public reply', REPLY_TEXT);

  await failRequests(page, 'PATCH', REVIEW_PATHS);
  await pressControl(page, 'Post reply');
  await expect(getVisibleText(page, "Couldn't save.")).toBeVisible();
  await captureScreen(page, 'reviews', 'save-failed');

  await stallRequests(page, 'PATCH', REVIEW_PATHS);
  await pressControl(page, 'Post reply');
  await captureScreen(page, 'reviews', 'saving');
});

test('hiding', async ({ page, backend }) => {
  await openSeededReviews(page, backend);
  await pressControl(page, 'Hide review by Odette Marsh');
  await captureScreen(page, 'reviews', 'hide');

  await pressControl(page, 'Hide review');
  await expect(getVisibleText(page, 'Review hidden')).toBeVisible();
  await captureScreen(page, 'reviews', 'hidden');
});

test('empty', async ({ page, backend }) => {
  await openReviews(page, await createEmptyShop(backend));
  await expect(getVisibleText(page, 'No reviews yet')).toBeVisible();
  await captureScreen(page, 'reviews', 'empty');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', REVIEW_PATHS);
  await openReviews(page, await createEmptyShop(backend));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'reviews', 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', REVIEW_PATHS);
  await openReviews(page, await createEmptyShop(backend));
  await expect(
    getVisibleText(page, "Couldn't load your reviews"),
  ).toBeVisible();
  await captureScreen(page, 'reviews', 'load-failed');
});

test('crowded, with every review hidden', async ({ page, backend }) => {
  const account = await createCrowdedShop(backend);
  const text = createLongName('Thanks to').repeat(25);
  const review = await createCustomerReview(backend, account, {
    customerName: createLongName('Alexandria'),
    rating: 3,
    text,
  });
  await account.api.updateReview(account.shopId, review.id, {
    reply: text,
    hidden: true,
  });
  await openReviews(page, account);
  await expect(getVisibleText(page, 'Your reply')).toBeVisible();
  await captureScreen(page, 'reviews', 'all-hidden');
  await captureCrowdedScreen(page, 'reviews');

  await getVisibleText(page, 'Edit reply').scrollIntoViewIfNeeded();
  await captureScreen(page, 'reviews', 'crowded-end');

  await pressControl(page, /^Edit reply/);
  await captureCrowdedScreen(page, 'reviews', 'crowded-reply');
});
