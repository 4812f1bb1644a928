import pg from 'pg';
import { describe, expect, it, vi } from 'vitest';
import { signIn } from '../test/fixtures/accounts';
import { cancelBooking, createBooking } from '../test/fixtures/bookings';
import { createConversation, sendMessage } from '../test/fixtures/chat';
import { readBody, readIds } from '../test/client';
import { createPhoto } from '../test/fixtures/photos';
import {
  createAccessCode,
  createPublishedShop,
} from '../test/fixtures/public-page';
import { postReassignment } from '../test/fixtures/reassignments';
import { createReview } from '../test/fixtures/reviews';
import { getRouteName } from '../test/route-name';
import { createSamples, sendSample } from '../test/route-samples';
import { createTimeBlock, setDateHours } from '../test/fixtures/schedules';
import {
  addMember,
  createDayOff,
  createService,
  createShop,
  createStaffMember,
  createWeek,
  SERVICE_FIELDS,
  setHours,
} from '../test/fixtures/shops';
import { createInvite, joinShop } from '../test/fixtures/team';
import { dependencies } from '../test/test-server';
import { toInstant, YESTERDAY } from '../test/time';
import { routes } from './index';

/** Counts only on the pool's connections, since live events and pings run on others at any time. */
async function readWithQueryCount(request) {
  const poolClients = new Set();
  const addClient = (client) => poolClients.add(client);
  const query = vi.spyOn(pg.Client.prototype, 'query');
  dependencies.pool.on('acquire', addClient);
  try {
    const body = await readBody(request);
    const calls = query.mock.contexts.filter((client) =>
      poolClients.has(client),
    );
    return { body, queryCount: calls.length };
  } finally {
    dependencies.pool.off('acquire', addClient);
    query.mockRestore();
  }
}

async function sendEveryRead(samples) {
  const requests = routes
    .filter(({ method }) => method === 'get')
    .map((route) => [getRouteName(route), sendSample(samples, route)]);
  requests.push([
    'includeEvents',
    samples.shop.owner.get('/bookings', { includeEvents: true }),
  ]);

  const queryCounts = {};
  const itemCounts = {};
  for (const [name, request] of requests) {
    const { body, queryCount } = await readWithQueryCount(request);
    queryCounts[name] = queryCount;
    if (body.items) itemCounts[name] = body.items.length;
  }
  return { queryCounts, itemCounts };
}

async function extendEveryList({ shop, customer, idByCollection }) {
  await createReview(shop);
  const startAt = toInstant('09:00');
  await sendMessage(
    customer,
    await createConversation({ shop, customer, startAt }),
  );
  await sendMessage(customer, { id: idByCollection.conversations });
  await createDayOff(shop, { staffId: shop.staffId });
  await setHours(shop, createWeek(9, 12), shop.staffId);
  await createTimeBlock(shop);
  await setDateHours(shop, { staffId: shop.staffId });
  await addMember(shop, 'staff');
  await createService(shop);
  await createPhoto(shop);
  await createAccessCode(shop);
  await createInvite(shop);
  await joinShop(await createPublishedShop(), shop.owner.account);
}

describe('the number of queries', () => {
  it('of a read does not grow with its rows', async () => {
    const samples = await createSamples();
    const before = await sendEveryRead(samples);

    await extendEveryList(samples);

    const { queryCounts, itemCounts } = await sendEveryRead(samples);
    const unextendedLists = Object.keys(itemCounts).filter(
      (name) => itemCounts[name] <= before.itemCounts[name],
    );
    // A session has at most one device.
    expect(unextendedLists).toEqual(['GET /devices']);
    expect(queryCounts['GET /me']).toBe(1);
    expect(queryCounts).toEqual(before.queryCounts);
  });

  it('of a write does not grow with its list', async () => {
    const shop = await createPublishedShop();
    const { owner, serviceId, staffId } = shop;
    await createService(shop);
    await createStaffMember(shop);
    await createPhoto(shop);

    async function countWriteQueries(listLength) {
      const readFirstIds = async (path) =>
        (await readIds(owner.get(path))).slice(0, listLength);
      const serviceIds = await readFirstIds('/services');
      const staffIds = await readFirstIds('/staff');
      const photoIds = await readFirstIds('/photos');
      const ranges = createWeek(9, 12).slice(0, listLength);
      const queryCounts = [];
      for (const request of [
        owner.post('/services', { ...SERVICE_FIELDS, staffIds }),
        owner.patch(`/services/${serviceId}`, { staffIds }),
        owner.put('/services/order', { ids: serviceIds }),
        owner.post('/staff', { displayName: 'Leo', serviceIds }),
        owner.patch(`/staff/${staffId}`, { serviceIds }),
        owner.put('/photos/order', { ids: photoIds }),
        owner.put('/hours', { staffId: null, ranges }),
      ]) {
        const { queryCount } = await readWithQueryCount(request);
        queryCounts.push([request.method, request.url, queryCount]);
      }
      return queryCounts;
    }

    expect(await countWriteQueries(2)).toEqual(await countWriteQueries(1));
  });

  it('of a reassignment does not grow with its bookings', async () => {
    const shop = await createPublishedShop();
    const bookings = [];
    for (const time of ['09:00', '10:00', '11:00']) {
      const customerEmail = 'ava@example.com';
      const startAt = toInstant(time);
      bookings.push(await createBooking(shop, { startAt, customerEmail }));
    }
    const { staffId } = await addMember(shop, 'staff');

    const one = await readWithQueryCount(
      postReassignment(shop, bookings.slice(0, 1), staffId),
    );
    const two = await readWithQueryCount(
      postReassignment(shop, bookings.slice(1), staffId),
    );

    expect(two.queryCount).toBe(one.queryCount);
  });

  it.each([
    ['complete', {}],
    ['cancel', { reason: 'Closed' }],
    ['message', { clientId: 'draft-1', text: 'Hello' }],
  ])(
    'of the class action %s does not grow with the attendees',
    async (action, fields) => {
      async function countActionQueries(attendeeCount) {
        const shop = await createShop({ capacity: 10 });
        const { serviceId } = shop;
        const { staffId } = await addMember(shop, 'staff');
        const classKey = {
          serviceId,
          staffId,
          startAt: toInstant('10:00', YESTERDAY),
        };
        for (let index = 0; index < attendeeCount; index++) {
          await createConversation({ shop, ...classKey, overrideWindow: true });
        }
        const request = shop.owner.post(`/classes/${action}`, {
          ...classKey,
          ...fields,
        });
        return (await readWithQueryCount(request)).queryCount;
      }

      expect(await countActionQueries(2)).toBe(await countActionQueries(1));
    },
  );

  it('of an account deletion does not grow with its past bookings', async () => {
    const shop = await createPublishedShop();

    async function countDeletionQueries(bookingCount) {
      const account = await signIn();
      const customerEmail = account.user.email;
      for (let index = 0; index < bookingCount; index++) {
        await cancelBooking(shop, await createBooking(shop, { customerEmail }));
      }
      return (await readWithQueryCount(account.delete('/me'))).queryCount;
    }

    expect(await countDeletionQueries(2)).toBe(await countDeletionQueries(1));
  });
});
