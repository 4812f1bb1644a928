import {
  buildPublicPage,
  getPageAccess,
  PAGE_REVIEW_COUNT,
  summarizeReviews,
} from '@dayline/core';

function getSummary({ reviews }) {
  return summarizeReviews(
    reviews.map((review) => ({
      ...review,
      hasReply: review.reply !== null,
      count: 1,
    })),
  );
}

export const pageRoutes = {
  'GET /shops/:id/preview': ({ shop }) => ({
    access: getPageAccess(shop.profile, shop.accessCodes),
    page: buildPublicPage({
      ...shop,
      shop: shop.profile,
      reviews: shop.reviews
        .filter(({ hidden }) => !hidden)
        .slice(0, PAGE_REVIEW_COUNT),
      rating: getSummary(shop),
    }),
    bookingUrl: `https://dayline.example/book/${shop.profile.slug}`,
  }),

  'GET /shops/:id/reviews/summary': ({ shop }) => getSummary(shop),
};
