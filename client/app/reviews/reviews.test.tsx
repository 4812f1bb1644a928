import { DEFAULT_PAGE_SIZE } from '@dayline/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { addReview } from '@/test/fake-server/routes/page';
import { openReviews } from '@/test/screens/open-reviews';
import { pressControl } from '@/test/render-app';

const LIST_ROUTE = 'GET /shops/:id/reviews';

function createReviewedShop() {
  const shop = createOpenShop();
  addReview(shop, { customerName: 'Ava', rating: 5, reply: 'Thank you!' });
  addReview(shop, { customerName: 'Eli', rating: 4 });
  addReview(shop, { customerName: 'Leo', rating: 1, hidden: true });
  return shop;
}

async function listCustomerNames() {
  const links = await screen.findAllByLabelText(/open booking$/);
  return links.map((link) => link.props.accessibilityLabel.split(',')[0]);
}

describe('the rating', () => {
  it('averages the visible reviews', async () => {
    await openReviews(createReviewedShop());

    expect(
      await screen.findByLabelText('4.5 out of 5 stars'),
    ).toBeOnTheScreen();
    expect(screen.getByText('2 reviews')).toBeOnTheScreen();
  });

  it('counts the visible reviews with no reply', async () => {
    await openReviews(createReviewedShop());

    expect(
      await screen.findByText('1 review needs a reply.'),
    ).toBeOnTheScreen();
  });

  it('counts the visible reviews of each rating', async () => {
    await openReviews(createReviewedShop());

    expect(await screen.findByLabelText('4 stars: 1 review')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 star: 0 reviews')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('says where reviews come from when there are none', async () => {
    await openReviews(createOpenShop());

    expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
  });

  it('stays available when every review is hidden', async () => {
    const shop = createOpenShop();
    addReview(shop, { customerName: 'Leo', hidden: true });

    await openReviews(shop);

    expect(await listCustomerNames()).toEqual(['Leo']);
  });

  it('dates a review in the shop’s timezone', async () => {
    const shop = createOpenShop();
    addReview(shop, { createdAt: '2027-06-03T02:00:00.000Z' });

    await openReviews(shop);

    expect(await screen.findByText('Jun 2, 2027')).toBeOnTheScreen();
  });

  it('unfolds a long review on Read more', async () => {
    const shop = createOpenShop();
    addReview(shop, { text: 'Lovely. '.repeat(50) });
    await openReviews(shop);
    const text = await screen.findByText(/^Lovely/);
    expect(text).toHaveProp('numberOfLines', 4);

    await pressControl('Read more');

    expect(text.props.numberOfLines).toBeUndefined();
  });

  it('opens the booking of a review', async () => {
    await openReviews(createReviewedShop());

    await pressControl('Eli, Cut and finish with Maya, open booking');

    expect(await screen.findByText('Completed')).toBeOnTheScreen();
    expect(screen.getByText('Eli')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it.each([
    ['Needs reply', 'Eli'],
    ['Hidden', 'Leo'],
  ])('%s lists only the review by %s', async (label, customerName) => {
    await openReviews(createReviewedShop());

    await pressControl(label, 'radio');

    expect(await listCustomerNames()).toEqual([customerName]);
  });

  it('lists the reviews with the chosen stars', async () => {
    await openReviews(createReviewedShop());

    await pressControl('Stars');
    await pressControl('5 stars', 'radio');

    expect(await listCustomerNames()).toEqual(['Ava']);
  });

  it('offers every review when nothing matches', async () => {
    await openReviews(createReviewedShop());
    await pressControl('Hidden', 'radio');
    await pressControl('Stars');
    await pressControl('5 stars', 'radio');

    await pressControl('Show all reviews');

    expect(await listCustomerNames()).toEqual(['Ava', 'Eli', 'Leo']);
  });
});

describe('paging', () => {
  const reviewCount = DEFAULT_PAGE_SIZE + 2;

  async function openFirstOfTwoPages() {
    const shop = createOpenShop();
    for (let index = 0; index < reviewCount; index++) addReview(shop);
    const app = await openReviews(shop);
    await screen.findByLabelText('Loading more reviews');
    return { ...app, list: screen.getByTestId('review-list') };
  }

  it('loads the next page at the end of the list', async () => {
    const { list } = await openFirstOfTwoPages();

    fireEvent(list, 'endReached');

    await waitFor(() => expect(list.props.data).toHaveLength(reviewCount));
  });

  it('starts another filter at its first page', async () => {
    const { server, list } = await openFirstOfTwoPages();
    fireEvent(list, 'endReached');
    await waitFor(() => expect(list.props.data).toHaveLength(reviewCount));

    await pressControl('Needs reply', 'radio');

    await screen.findByLabelText('Loading more reviews');
    expect(server.requests.at(-1).query).toEqual({ state: 'unanswered' });
  });

  it('loads a failed page on Try again', async () => {
    const { server, list } = await openFirstOfTwoPages();
    const restoreRoute = server.failRoute(LIST_ROUTE);
    fireEvent(list, 'endReached');
    await screen.findByText("Couldn't load more reviews.");

    restoreRoute();
    await pressControl('Try again');

    await waitFor(() => expect(list.props.data).toHaveLength(reviewCount));
  });
});
