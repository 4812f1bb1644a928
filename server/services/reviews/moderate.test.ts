import { beforeEach, describe, expect, it } from 'vitest';
import { createReview, editReview } from '../../test/fixtures/reviews';
import { createShop } from '../../test/fixtures/shops';
import { setClock } from '../../test/test-server';
import { toInstant } from '../../test/time';

const EDITED_AT = toInstant('15:00');

let shop;
let review;

beforeEach(async () => {
  shop = await createShop();
  review = await createReview(shop, {
    rating: 2,
    text: 'Late',
    reply: 'Sorry',
  });
  setClock(EDITED_AT);
});

describe('PATCH /reviews/:id', () => {
  it('sets repliedAt when the reply changes', async () => {
    expect(await editReview(shop, review, { reply: 'So sorry' })).toEqual({
      ...review,
      reply: 'So sorry',
      repliedAt: EDITED_AT,
    });
  });

  it('keeps repliedAt for an unchanged reply', async () => {
    expect(await editReview(shop, review, { reply: ' Sorry ' })).toEqual(
      review,
    );
  });

  it('removes the reply and repliedAt for null', async () => {
    expect(await editReview(shop, review, { reply: null })).toEqual({
      ...review,
      reply: null,
      repliedAt: null,
    });
  });

  it('keeps the reply of a review that it hides', async () => {
    expect(await editReview(shop, review, { hidden: true })).toEqual({
      ...review,
      hidden: true,
    });
  });

  it("cannot change the customer's rating or text", async () => {
    const changes = { rating: 5, text: 'Perfect' };

    expect(await editReview(shop, review, changes)).toEqual(review);
  });
});

it('has no route that deletes a review', async () => {
  const response = await shop.owner.delete(`/reviews/${review.id}`);

  expect(response.status).toBe(404);
});
