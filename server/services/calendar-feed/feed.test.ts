import { MS_PER_DAY, MS_PER_MINUTE } from '@dayline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  cancelBooking,
  createBooking,
  createPendingBooking,
  postReschedule,
} from '../../test/fixtures/bookings';
import { parseCalendar } from '../../test/calendar';
import { createFeedPath } from '../../test/fixtures/calendar-feed';
import { createClient, readBody } from '../../test/client';
import { editService } from '../../test/fixtures/customer-bookings';
import { createTimeBlock } from '../../test/fixtures/schedules';
import { addMember, createShop } from '../../test/fixtures/shops';
import { joinShop } from '../../test/fixtures/team';
import { advanceClock, executeSql } from '../../test/test-server';
import { NOW, toInstant } from '../../test/time';

let shop;
let path;

beforeEach(async () => {
  shop = await createShop();
  path = await createFeedPath(shop.owner);
});

function getFeed(feedPath = path) {
  return createClient().get(feedPath);
}

async function readEvents() {
  return parseCalendar((await getFeed().expect(200)).text).events;
}

describe('the state of a feed', () => {
  it('has the time of its creation and no URL', async () => {
    expect(await readBody(shop.owner.get('/calendar-feed'))).toEqual({
      createdAt: NOW,
    });
  });

  it("is off for a colleague of the feed's member", async () => {
    const member = await addMember(shop, 'manager');

    expect(await readBody(member.get('/calendar-feed'))).toEqual({
      createdAt: null,
    });
  });

  it('is stored without its token', async () => {
    const [, , token] = path.split('/');

    const rows = await executeSql('select * from calendar_feeds');

    expect(JSON.stringify(rows)).not.toContain(token);
  });
});

describe('the URL of a feed', () => {
  it('may be neither in a shared cache nor indexed', async () => {
    const { headers } = await getFeed();

    expect(headers).toMatchObject({
      'content-type': 'text/calendar; charset=utf-8',
      'cache-control': 'private, no-cache',
      'x-robots-tag': 'noindex',
    });
  });

  it('ends when the feed is turned off', async () => {
    await shop.owner.delete('/calendar-feed').expect(204);

    await getFeed().expect(404);
  });

  it('ends when a new one replaces it', async () => {
    const newPath = await createFeedPath(shop.owner);

    await getFeed().expect(404);
    await getFeed(newPath).expect(200);
  });

  it.each([
    [
      'leaves',
      (member) => member.delete(`/memberships/${member.membershipId}`),
    ],
    [
      'is removed',
      (member) => shop.owner.delete(`/memberships/${member.membershipId}`),
    ],
    ['deletes their account', (member) => member.account.delete('/me')],
  ])('ends when its member %s', async (_name, endMembership) => {
    const member = await addMember(shop, 'staff');
    const memberPath = await createFeedPath(member);

    await endMembership(member).expect(204);

    await getFeed(memberPath).expect(404);
  });

  it('stays ended when its member rejoins', async () => {
    const member = await addMember(shop, 'staff');
    const memberPath = await createFeedPath(member);
    await member.delete(`/memberships/${member.membershipId}`).expect(204);

    await joinShop(shop, member.account);

    await getFeed(memberPath).expect(404);
  });
});

describe('the calendar of a feed', () => {
  it("has the shop's name and a refresh interval", async () => {
    expect(parseCalendar((await getFeed()).text).properties).toMatchObject({
      'x-wr-calname': 'Studio Mia',
      'x-published-ttl': 'PT15M',
    });
  });

  it('names the customer and the service of a booking', async () => {
    const booking = await createBooking(shop);

    expect(await readEvents()).toMatchObject([
      {
        uid: booking.id,
        summary: 'Ava Chen · Haircut',
        dtstart: booking.startAt,
        dtend: booking.endAt,
        status: 'CONFIRMED',
      },
    ]);
  });

  it('marks a request as tentative', async () => {
    await createPendingBooking(shop);

    expect(await readEvents()).toMatchObject([
      { summary: 'Request: Ava Chen · Haircut', status: 'TENTATIVE' },
    ]);
  });

  it('omits a cancelled booking', async () => {
    await cancelBooking(shop, await createBooking(shop));

    expect(await readEvents()).toEqual([]);
  });

  it("omits a colleague's schedule, also for an owner", async () => {
    const { staffId } = await addMember(shop, 'staff');
    await createBooking(shop, { staffId });
    await createTimeBlock(shop, { staffId });

    expect(await readEvents()).toEqual([]);
  });

  it('is empty for a member with no staff profile', async () => {
    await createBooking(shop);
    await executeSql('update memberships set staff_id = null');

    expect(await readEvents()).toEqual([]);
  });

  it.each([
    [7, 2],
    [9, 0],
  ])('after %i days has %i of the events', async (dayCount, expected) => {
    await createBooking(shop);
    await createTimeBlock(shop);

    advanceClock(dayCount * MS_PER_DAY);

    expect(await readEvents()).toHaveLength(expected);
  });

  it.each([
    [364, 2],
    [366, 0],
  ])('%i days earlier has %i of the events', async (dayCount, expected) => {
    await createBooking(shop);
    await createTimeBlock(shop);

    advanceClock(-dayCount * MS_PER_DAY);

    expect(await readEvents()).toHaveLength(expected);
  });

  it('keeps the earliest 1,000 events', async () => {
    await createBooking(shop, { startAt: toInstant('10:00') });
    await createTimeBlock(shop, {
      startAt: toInstant('09:00'),
      endAt: toInstant('09:30'),
    });
    await executeSql(`
      insert into time_blocks (shop_id, staff_id, start_at, end_at, label)
      select shop_id, staff_id, start_at, end_at, label
      from time_blocks, generate_series(1, 999)
    `);

    const events = await readEvents();

    expect(events.map(({ summary }) => summary)).toEqual(
      Array(1000).fill('Lunch'),
    );
  });

  it('has a class as one event with its head count', async () => {
    await editService(shop, { name: 'Yoga', capacity: 6 });
    await createBooking(shop, { partySize: 2 });
    await createPendingBooking(shop, { customerName: 'Ben' });

    expect(await readEvents()).toMatchObject([
      {
        summary: 'Yoga · 3 of 6 booked',
        description: 'Ava Chen +1\nBen (request)',
        status: 'CONFIRMED',
      },
    ]);
  });

  it('has a time block under its label', async () => {
    const { startAt, endAt } = await createTimeBlock(shop);

    expect(await readEvents()).toMatchObject([
      { summary: 'Lunch', dtstart: startAt, dtend: endAt },
    ]);
  });

  it.each([1, 6])(
    'has no phone number, email or note at capacity %i',
    async (capacity) => {
      await editService(shop, { capacity });
      await createBooking(shop, {
        customerPhone: '212-555-0188',
        customerEmail: 'ava@customers.example',
        note: 'Allergic to ammonia',
      });

      const events = JSON.stringify(await readEvents());

      expect(events).toContain('Ava Chen');
      expect(events).not.toMatch(/555.0188|5550188|customers\.example|ammonia/);
    },
  );
});

describe('an unchanged schedule', () => {
  let firstResponse;

  beforeEach(async () => {
    await editService(shop, { capacity: 6 });
    await createBooking(shop);
    await createTimeBlock(shop);
    firstResponse = await getFeed();
    advanceClock(MS_PER_MINUTE);
  });

  it('gives the same bytes', async () => {
    expect((await getFeed()).text).toBe(firstResponse.text);
  });

  it('answers 304 to its ETag', async () => {
    await getFeed()
      .set('If-None-Match', firstResponse.headers.etag)
      .expect(304);
  });
});

describe('a change', () => {
  it('answers 200 to the earlier ETag', async () => {
    const { headers } = await getFeed();

    await createBooking(shop);

    await getFeed().set('If-None-Match', headers.etag).expect(200);
  });

  it('of a booking keeps its UID and raises its SEQUENCE', async () => {
    const booking = await createBooking(shop);
    const [before] = await readEvents();
    advanceClock(MS_PER_MINUTE);

    await readBody(
      postReschedule(shop, booking, { startAt: toInstant('11:00') }),
    );

    expect(await readEvents()).toMatchObject([
      { uid: before.uid, sequence: before.sequence + 60 },
    ]);
  });

  it("of a class's attendees gives it a new UID", async () => {
    await editService(shop, { capacity: 6 });
    const booking = await createBooking(shop);
    await createBooking(shop, { customerName: 'Ben' });
    const [before] = await readEvents();

    await cancelBooking(shop, booking);

    const [after] = await readEvents();
    expect(after.uid).not.toBe(before.uid);
  });

  it('of a time block gives it a new UID', async () => {
    const { id } = await createTimeBlock(shop);
    const [before] = await readEvents();

    await readBody(
      shop.owner.patch(`/time-blocks/${id}`, { endAt: toInstant('15:00') }),
    );

    const [after] = await readEvents();
    expect(after.uid).not.toBe(before.uid);
  });
});
