import {
  buildPublicPage,
  getPageAccess,
  PAGE_REVIEW_COUNT,
  reviewQuerySchema,
  summarizeReviews,
  updateReviewSchema,
} from '@dayline/core';
import { slicePage } from '../pages';
import { getRow } from '../rows';

/** Adds a completed booking and its review: by default 5 stars, visible and with no reply. */
export function addReview(
  shop,
  { customerName = 'Nora Whitfield', ...fields } = {},
) {
  const booking = shop.addBooking({
    startAt: '2027-06-01T10:00:00-04:00',
    status: 'completed',
    customerName,
  });
  return shop.addRow(shop.reviews, {
    bookingId: booking.id,
    customerName,
    serviceName: booking.serviceName,
    staffName: booking.staffName,
    rating: 5,
    text: '',
    hidden: false,
    reply: null,
    repliedAt: null,
    createdAt: shop.server.getTimestamp(),
    ...fields,
  });
}

function getSummary({ reviews }) {
  return summarizeReviews(
    reviews.map((review) => ({
      ...review,
      hasReply: review.reply !== null,
      count: 1,
    })),
  );
}

function matchesQuery(review, { state, rating = review.rating }) {
  if (review.rating !== rating) return false;
  if (state === 'hidden') return review.hidden;
  if (state === 'unanswered') return !review.hidden && review.reply === null;
  return true;
}

export const pageRoutes = {
  'GET /shops/:id/preview': ({ shop }) => ({
    access: getPageAccess(shop.profile, shop.accessCodes),
    page: buildPublicPage({
      ...shop,
      shop: shop.profile,
      bookingSettings: shop.settings,
      reviews: shop.reviews
        .filter(({ hidden }) => !hidden)
        .slice(0, PAGE_REVIEW_COUNT),
      rating: getSummary(shop),
    }),
    bookingUrl: `https://dayline.example/book/${shop.profile.slug}`,
  }),

  'GET /shops/:id/reviews/summary': ({ shop }) => getSummary(shop),

  'GET /shops/:id/reviews': ({ shop, query }) => {
    const { cursor, limit, ...filters } = reviewQuerySchema.parse(query);
    const reviews = shop.reviews.filter((row) => matchesQuery(row, filters));
    return slicePage(reviews, { cursor, limit });
  },

  'PATCH /shops/:id/reviews/:id': ({ server, shop, id, body }) => {
    const changes = updateReviewSchema.parse(body);
    const review = Object.assign(getRow(shop.reviews, id), changes);
    if (changes.reply !== undefined) {
      review.repliedAt = changes.reply && server.getTimestamp();
    }
    return review;
  },
};
