import { describe, expect, it } from 'vitest';
import { readBody } from '../../test/client';
import {
  createPrivateShop,
  createPublishedShop,
  editAccessCode,
  getPublic,
} from '../../test/fixtures/public-page';
import { createReview, editReview } from '../../test/fixtures/reviews';
import {
  createDayOff,
  createEmptyShop,
  setHours,
} from '../../test/fixtures/shops';
import { setClock } from '../../test/test-server';
import { TODAY, toInstant, TOMORROW, YESTERDAY } from '../../test/time';

function getPage(shop) {
  return readBody(getPublic(shop.pagePath));
}

function getPreview(shop) {
  return readBody(shop.owner.get('/preview'));
}

describe('GET /preview', () => {
  it('holds the page that a customer gets', async () => {
    const shop = await createPublishedShop();
    await createReview(shop, { reply: 'Thanks' });
    await createReview(shop, { hidden: true });

    expect((await getPreview(shop)).page).toEqual(await getPage(shop));
  });

  it('gives the booking link under PUBLIC_URL', async () => {
    const { bookingUrl } = await getPreview(await createEmptyShop());

    expect(bookingUrl).toBe('http://dayline.example/book/studio-mia');
  });

  it.each([
    ['unpublished', createEmptyShop],
    ['public', createPublishedShop],
    ['code_required', createPrivateShop],
  ])('reports access %s', async (expectedAccess, createTestShop) => {
    const shop = await createTestShop();

    expect((await getPreview(shop)).access).toBe(expectedAccess);
  });

  it('reports access no_active_code once the last code is deactivated', async () => {
    const shop = await createPrivateShop();

    await editAccessCode(shop, { active: false });

    expect((await getPreview(shop)).access).toBe('no_active_code');
  });
});

describe('GET /public/shops/:slug', () => {
  it('shows the services, staff and photos of the shop', async () => {
    const shop = await createPublishedShop();

    expect(await getPage(shop)).toMatchObject({
      shop: { name: 'Studio Mia' },
      services: [{ id: shop.serviceId, staffIds: [shop.staffId] }],
      staff: [{ id: shop.staffId }],
      photos: [{ url: shop.photo.url }],
    });
  });

  it('shows a reply under the first name and initial of the reviewer', async () => {
    const shop = await createPublishedShop();
    await createReview(shop, { customerName: 'Ava Chen', reply: 'Thanks' });

    expect((await getPage(shop)).reviews).toMatchObject([
      { reviewerName: 'Ava C.', reply: 'Thanks' },
    ]);
  });

  it('leaves a hidden review out of the reviews and the rating', async () => {
    const shop = await createPublishedShop();
    await createReview(shop, { hidden: true });

    expect(await getPage(shop)).toMatchObject({
      reviews: [],
      rating: { average: null, count: 0 },
    });
  });

  it('shows a review again once it is unhidden', async () => {
    const shop = await createPublishedShop();
    const review = await createReview(shop, { rating: 3, hidden: true });

    await editReview(shop, review, { hidden: false });

    expect(await getPage(shop)).toMatchObject({
      reviews: [{ id: review.id }],
      rating: { average: 3, count: 1 },
    });
  });

  it('rates all 11 reviews and lists the newest 10', async () => {
    const shop = await createPublishedShop();
    for (const text of 'ABCDEFGHIJK') await createReview(shop, { text });

    const { reviews, rating } = await getPage(shop);

    expect(reviews.map(({ text }) => text).join('')).toBe('KJIHGFEDCB');
    expect(rating).toEqual({ average: 5, count: 11 });
  });

  it("lists the days off that have not ended on the shop's clock, by date", async () => {
    const shop = await createPublishedShop();
    for (const date of [TOMORROW, YESTERDAY, TODAY]) {
      await createDayOff(shop, { startDate: date, endDate: date });
    }
    setClock(toInstant('23:30', TODAY));

    expect((await getPage(shop)).daysOff).toEqual([
      { startDate: TODAY, endDate: TODAY },
      { startDate: TOMORROW, endDate: TOMORROW },
    ]);
  });

  it('sorts the hours by weekday and opening time', async () => {
    const shop = await createPublishedShop();
    const ranges = [
      { weekday: 1, openMin: 540, closeMin: 720 },
      { weekday: 1, openMin: 780, closeMin: 1020 },
      { weekday: 2, openMin: 480, closeMin: 720 },
    ];
    await setHours(shop, ranges.toReversed());

    expect((await getPage(shop)).hours).toEqual(ranges);
  });

  it('does not change with the data of another shop', async () => {
    const shop = await createPublishedShop();
    const expectedPage = await getPage(shop);

    const otherShop = await createPublishedShop();
    await createReview(otherShop);
    await createDayOff(otherShop);

    expect(await getPage(shop)).toEqual(expectedPage);
  });
});
