import { BOOKING_STATUSES } from '@dayline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { signIn } from '../../test/fixtures/accounts';
import { countStatuses, readBody, sendInParallel } from '../../test/client';
import {
  createVisit,
  editReview,
  postReview,
} from '../../test/fixtures/reviews';
import { runDuringLockWait } from '../../test/shop-lock';
import { createShop, createStaffMember } from '../../test/fixtures/shops';
import { executeSql } from '../../test/test-server';
import { NOW } from '../../test/time';

describe('POST /customer/bookings/:id/review', () => {
  let shop;
  let visit;

  beforeEach(async () => {
    shop = await createShop();
    const staffMember = await createStaffMember(shop);
    visit = await createVisit(shop, { staffId: staffMember.id });
  });

  it('stores a visible review with no reply', async () => {
    const response = await postReview(visit, { rating: 4, text: 'Good cut' });

    expect(response.body).toEqual({
      id: expect.any(String),
      shopId: shop.id,
      bookingId: visit.booking.id,
      customerName: 'Ava Chen',
      serviceName: 'Haircut',
      staffName: 'Noor',
      rating: 4,
      text: 'Good cut',
      hidden: false,
      reply: null,
      repliedAt: null,
      createdAt: NOW,
    });
  });

  it('takes a rating with no text', async () => {
    expect((await postReview(visit)).body.text).toBe('');
  });

  it("ignores the shop's fields in the body", async () => {
    const response = await postReview(visit, { hidden: true, reply: 'Thanks' });

    expect(response.body).toMatchObject({ hidden: false, reply: null });
  });

  it('needs no access code at a private shop', async () => {
    await shop.owner.patch('', { visibility: 'private' });

    expect((await postReview(visit)).status).toBe(201);
  });

  it.each([
    ['another user', signIn],
    ["the shop's owner", () => signIn(shop.owner.user.email)],
  ])('does not find the booking for %s', async (_, signInCaller) => {
    const customer = await signInCaller();

    expect((await postReview({ ...visit, customer })).status).toBe(404);
  });

  it.each(BOOKING_STATUSES.filter((status) => status !== 'completed'))(
    'refuses a booking with status %s',
    async (status) => {
      await executeSql('update bookings set status = $1', [status]);

      expect((await postReview(visit)).body.code).toBe('review_not_allowed');
    },
  );

  it('refuses a second review even if the first is hidden', async () => {
    const review = await readBody(postReview(visit));
    await editReview(shop, review, { hidden: true });

    expect((await postReview(visit)).body.code).toBe('review_not_allowed');
  });

  it('stores one of 20 parallel reviews', async () => {
    const responses = await sendInParallel(20, () => postReview(visit));

    expect(countStatuses(responses)).toEqual({ 201: 1, 422: 19 });
  });

  it('does not find the booking of a shop that is deleted meanwhile', async () => {
    const response = await runDuringLockWait(shop, postReview(visit), () =>
      executeSql('delete from shops'),
    );

    expect(response.status).toBe(404);
  });
});
