import { getShopPath } from '@dayline/core';
import { describe, expect, it } from 'vitest';
import { signIn } from '../../test/fixtures/accounts';
import {
  createBooking,
  listSlotTimes,
  postBooking,
  postReschedule,
  readSlotTimes,
} from '../../test/fixtures/bookings';
import {
  countStatuses,
  createClient,
  readBody,
  readIds,
  readItems,
  sendInParallel,
} from '../../test/client';
import { postCustomerBooking } from '../../test/fixtures/customer-bookings';
import { readPageIds } from '../../test/paging';
import { createPublishedShop, getHtml } from '../../test/fixtures/public-page';
import {
  createTimeBlock,
  postTimeBlock,
  TIME_BLOCK_FIELDS,
} from '../../test/fixtures/schedules';
import {
  addMember,
  createShop,
  createStaffMember,
} from '../../test/fixtures/shops';
import { toInstant, TODAY, TOMORROW, YESTERDAY } from '../../test/time';

const AT_TEN = { startAt: toInstant('10:00'), endAt: toInstant('10:30') };

function listTimeBlocks(member, query) {
  return readItems(member.get('/time-blocks', query));
}

function patchTimeBlock(member, { id }, changes) {
  return member.patch(`/time-blocks/${id}`, changes);
}

function getPublicSlots({ slug, serviceId }) {
  const query = { serviceId, from: TOMORROW, to: TOMORROW };
  return createClient().get(`/public/shops/${slug}/slots`, query);
}

describe('POST /time-blocks', () => {
  it('stores the block', async () => {
    const shop = await createShop();

    const { id } = await createTimeBlock(shop);

    expect(await listTimeBlocks(shop.owner)).toEqual([
      { ...TIME_BLOCK_FIELDS, id, shopId: shop.id, staffId: shop.staffId },
    ]);
  });

  it.each([
    ['no length', '2030-06-04T04:00:00.000Z', 400],
    ['25 hours', '2030-06-05T05:00:00.000Z', 201],
    ['over 25 hours', '2030-06-05T05:00:00.001Z', 400],
  ])('checks a block of %s', async (_name, endAt, status) => {
    const { owner } = await createShop();

    const response = await postTimeBlock(owner, {
      startAt: toInstant('00:00'),
      endAt,
    });

    expect(response.status).toBe(status);
  });

  it('creates one block for parallel requests with one clientId', async () => {
    const { owner } = await createShop();

    const responses = await sendInParallel(3, () =>
      postTimeBlock(owner, { clientId: 'lunch-1' }),
    );

    expect(countStatuses(responses)).toEqual({ 200: 2, 201: 1 });
  });

  it('answers a repeat with the block after it moved to a colleague', async () => {
    const shop = await createShop();
    const { id: staffId } = await createStaffMember(shop);
    const block = await createTimeBlock(shop, { clientId: 'lunch-1' });
    await readBody(patchTimeBlock(shop.owner, block, { staffId }));

    const repeat = await createTimeBlock(shop, { clientId: 'lunch-1' });

    expect(repeat).toEqual({ ...block, staffId });
  });
});

describe('PATCH /time-blocks/:id', () => {
  it('keeps the fields that it omits', async () => {
    const shop = await createShop();
    const block = await createTimeBlock(shop);

    await readBody(patchTimeBlock(shop.owner, block, { label: 'Dentist' }));

    expect(await listTimeBlocks(shop.owner)).toEqual([
      { ...block, label: 'Dentist' },
    ]);
  });

  it.each([
    ['a startAt after the stored endAt', { startAt: toInstant('15:00') }],
    [
      'a startAt over 25 hours before it',
      { startAt: toInstant('12:00', TODAY) },
    ],
  ])('refuses %s', async (_name, changes) => {
    const shop = await createShop();
    const block = await createTimeBlock(shop);

    const response = await patchTimeBlock(shop.owner, block, changes);

    expect(response.status).toBe(400);
  });
});

describe('GET /time-blocks', () => {
  it('lists the blocks that overlap the dates in the shop’s timezone', async () => {
    const shop = await createShop();
    const startAt = toInstant('23:00', TODAY);
    await createTimeBlock(shop, { startAt, endAt: toInstant('00:00') });
    const overnight = await createTimeBlock(shop, {
      startAt,
      endAt: toInstant('00:05'),
    });
    await createTimeBlock(shop, {
      startAt: toInstant('00:00', '2030-06-05'),
      endAt: toInstant('01:00', '2030-06-05'),
    });

    const query = { from: TOMORROW, to: TOMORROW };

    expect(await listTimeBlocks(shop.owner, query)).toEqual([overnight]);
  });

  it('filters by staffId', async () => {
    const shop = await createShop();
    const { id: staffId } = await createStaffMember(shop);
    await createTimeBlock(shop);
    const block = await createTimeBlock(shop, { staffId });

    expect(await listTimeBlocks(shop.owner, { staffId })).toEqual([block]);
  });

  it('pages by startAt, and by id among equal starts', async () => {
    const shop = await createShop();
    const ties = await sendInParallel(2, () => createTimeBlock(shop));
    const earliest = await createTimeBlock(shop, AT_TEN);
    const [secondId, thirdId] = ties.map(({ id }) => id).sort();

    const pages = await readPageIds(shop.owner, '/time-blocks', { limit: 2 });

    expect(pages).toEqual([[earliest.id, secondId], [thirdId]]);
  });
});

describe('the staff role', () => {
  it('lists only their own blocks', async () => {
    const shop = await createShop();
    const member = await addMember(shop, 'staff');
    await createTimeBlock(shop);
    const ownBlock = await readBody(postTimeBlock(member));

    expect(await listTimeBlocks(member)).toEqual([ownBlock]);
    expect(await listTimeBlocks(member, { staffId: shop.staffId })).toEqual([]);
  });

  it('cannot move a block to a colleague', async () => {
    const shop = await createShop();
    const member = await addMember(shop, 'staff');
    const block = await readBody(postTimeBlock(member));

    const response = await patchTimeBlock(member, block, {
      staffId: shop.staffId,
    });

    expect(response.status).toBe(403);
  });

  it('cannot read a colleague’s block by repeating its clientId', async () => {
    const shop = await createShop();
    const member = await addMember(shop, 'staff');
    await createTimeBlock(shop, { clientId: 'lunch-1' });

    const response = await postTimeBlock(member, { clientId: 'lunch-1' });

    expect(response.status).toBe(404);
  });
});

describe('a time block', () => {
  it('removes the slots that it overlaps, for the team and for customers', async () => {
    const shop = await createPublishedShop();

    await createTimeBlock(shop, AT_TEN);

    expect(await listSlotTimes(shop)).toEqual(['09:00', '11:00']);
    expect(await readSlotTimes(getPublicSlots(shop))).toEqual([
      '09:00',
      '11:00',
    ]);
  });

  it('refuses bookings of the team and of customers', async () => {
    const shop = await createPublishedShop();
    await createTimeBlock(shop, AT_TEN);

    const responses = [
      await postBooking(shop),
      await postCustomerBooking(shop, await signIn(), {
        startAt: AT_TEN.startAt,
      }),
    ];

    expect(responses.map(({ body }) => body.code)).toEqual([
      'slot_taken',
      'slot_taken',
    ]);
  });

  it('leaves a colleague’s slots', async () => {
    const shop = await createShop();
    await createStaffMember(shop);

    await createTimeBlock(shop, AT_TEN);

    expect(await listSlotTimes(shop)).toContain('10:00');
  });

  it('frees its slots when it is deleted', async () => {
    const shop = await createShop();
    const { id } = await createTimeBlock(shop, AT_TEN);

    await readBody(shop.owner.delete(`/time-blocks/${id}`));

    expect(await listSlotTimes(shop)).toContain('10:00');
  });

  it('removes the slots of the date after its start', async () => {
    const shop = await createShop();

    await createTimeBlock(shop, {
      startAt: toInstant('18:00', TODAY),
      endAt: toInstant('10:00'),
    });

    expect(await listSlotTimes(shop)).toEqual(['10:00', '11:00']);
  });

  it('removes every slot of a date of 25 hours', async () => {
    const shop = await createShop();
    const date = '2030-11-03';

    await createTimeBlock(shop, {
      startAt: `${date}T00:00:00-04:00`,
      endAt: '2030-11-04T00:00:00-05:00',
    });

    expect(await listSlotTimes(shop, { from: date, to: date })).toEqual([]);
  });

  it('changes no public response but the slots', async () => {
    const shop = await createPublishedShop();
    async function readPublicTexts() {
      const responses = await Promise.all([
        createClient().get(`/public/shops/${shop.slug}`),
        createClient().get('/public/shops'),
        getHtml(getShopPath(shop.slug)),
      ]);
      return responses.map(({ text }) => text);
    }
    const expectedTexts = await readPublicTexts();

    await createTimeBlock(shop, AT_TEN);

    expect(await readPublicTexts()).toEqual(expectedTexts);
  });

  it('gives customers the same slots response as a booking', async () => {
    const shop = await createPublishedShop();
    const { id } = await createTimeBlock(shop, AT_TEN);
    const blockedSlots = await readBody(getPublicSlots(shop));
    await readBody(shop.owner.delete(`/time-blocks/${id}`));

    await createBooking(shop);

    expect(blockedSlots).toEqual(await readBody(getPublicSlots(shop)));
  });

  it('makes a booking under it a conflict', async () => {
    const shop = await createShop();
    const { id } = await createBooking(shop);

    await createTimeBlock(shop, AT_TEN);

    expect(await readIds(shop.owner.get('/booking-conflicts'))).toEqual([id]);
  });

  it('makes no conflict of a booking that was kept', async () => {
    const shop = await createShop();
    const booking = await createBooking(shop);
    await createTimeBlock(shop, AT_TEN);

    await readBody(
      postReschedule(shop, booking, {
        startAt: booking.startAt,
        overrideHours: true,
      }),
    );

    expect(await readIds(shop.owner.get('/booking-conflicts'))).toEqual([]);
  });

  it('is not working time in insights', async () => {
    const shop = await createShop();
    await createBooking(shop, { startAt: toInstant('09:00') });
    await createTimeBlock(shop, AT_TEN);

    const insights = await readBody(
      shop.owner.get('/insights', { from: TOMORROW, to: TOMORROW }),
    );

    expect(insights).toMatchObject({ workingMin: 150, filledMin: 60 });
  });

  it('is deleted with its staff member', async () => {
    const shop = await createShop();
    const { id: staffId } = await createStaffMember(shop);
    await createTimeBlock(shop, { staffId });
    const otherBlock = await createTimeBlock(shop);

    await readBody(shop.owner.delete(`/staff/${staffId}`));

    expect(await listTimeBlocks(shop.owner)).toEqual([otherBlock]);
  });
});

describe('a new timezone', () => {
  const changes = { timezone: 'Europe/London' };

  it('keeps the wall-clock time of an upcoming block', async () => {
    const shop = await createShop();
    await createTimeBlock(shop, AT_TEN);

    await readBody(shop.owner.patch('', changes));

    expect(await listTimeBlocks(shop.owner)).toMatchObject([
      {
        startAt: `${TOMORROW}T09:00:00.000Z`,
        endAt: `${TOMORROW}T09:30:00.000Z`,
      },
    ]);
  });

  it('does not move the block of another shop', async () => {
    const shop = await createShop();
    await createTimeBlock(shop, AT_TEN);
    const otherShop = await createShop();
    const block = await createTimeBlock(otherShop);

    await readBody(shop.owner.patch('', changes));

    expect(await listTimeBlocks(otherShop.owner)).toEqual([block]);
  });

  it('keeps the instants of a past block', async () => {
    const shop = await createShop();
    const block = await createTimeBlock(shop, {
      startAt: toInstant('10:00', YESTERDAY),
      endAt: toInstant('11:00', YESTERDAY),
    });

    await readBody(shop.owner.patch('', changes));

    expect(await listTimeBlocks(shop.owner)).toEqual([block]);
  });
});
