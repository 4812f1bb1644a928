import { screen } from '@testing-library/react-native';
import { createOpenShop } from '../create-shop';
import { addReview } from '../fake-server/routes/page';
import { navigateToPreview, openReviews } from '../screens/open-reviews';
import { fillField, pressControl } from '../render-app';

async function openTwoReviews() {
  const shop = createOpenShop();
  addReview(shop, { customerName: 'Leo Park', text: 'I waited an hour.' });
  addReview(shop, { customerName: 'Ava Chen', text: 'Best cut in years.' });
  await openReviews(shop);
}

async function hideReviewBy(customerName) {
  await pressControl(`Hide review by ${customerName}`);
  await pressControl('Hide review');
  await screen.findByText('Review hidden');
}

async function previewReviews() {
  await pressControl('Back');
  await navigateToPreview();
  await pressControl('Reviews', 'tab');
}

it('shows a reply on the preview', async () => {
  await openTwoReviews();

  await pressControl('Reply to Leo Park');
  await fillField('Public reply', 'Sorry about the wait, Leo.');
  await pressControl('Post reply');
  await screen.findByText('Reply saved');
  await previewReviews();

  expect(screen.getByText('Sorry about the wait, Leo.')).toBeOnTheScreen();
});

it('removes a hidden review from the preview', async () => {
  await openTwoReviews();

  await hideReviewBy('Leo Park');
  await previewReviews();

  expect(screen.getByText('Best cut in years.')).toBeOnTheScreen();
  expect(screen.queryByText('I waited an hour.')).toBeNull();
});

it('keeps a hidden review in the list, marked as hidden', async () => {
  await openTwoReviews();

  await hideReviewBy('Leo Park');

  await screen.findByText('Your rating leaves out 1 hidden review.');
  expect(screen.getByText('I waited an hour.')).toBeOnTheScreen();
  expect(screen.getByText('Hidden from page')).toBeOnTheScreen();
});
