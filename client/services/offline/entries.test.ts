import { QueryClient } from '@tanstack/react-query';
import { createOpenShop } from '@/test/create-shop';
import { getShopKey, MEMBERSHIPS_KEY } from '../query-keys';
import { parseEntry, retainOfflineQueries, serializeQueries } from './entries';

const MEGABYTE_TEXT = 'x'.repeat(1_000_000);

/** Caches each `[shopId, keyParts, data]`, and returns the stored keys of shop data as text. */
function listStoredKeys(queries) {
  const queryClient = new QueryClient();
  queryClient.setQueryData(MEMBERSHIPS_KEY, [
    { shopId: 'open' },
    { shopId: 'another' },
  ]);
  for (const [shopId, keyParts, data = []] of queries) {
    queryClient.setQueryData(getShopKey(shopId, ...keyParts), data);
  }
  return [...serializeQueries(queryClient, 'open').values()]
    .map((json) => JSON.parse(json).queryKey.slice(1).join(' '))
    .filter(Boolean);
}

it('stores only what offline reading needs', () => {
  const names = ['services', 'invites', 'access-codes', 'memberships', 'slots'];

  expect(listStoredKeys(names.map((name) => ['open', [name]]))).toEqual([
    'open services',
  ]);
});

it('stores nothing of a shop without a membership', () => {
  expect(listStoredKeys([['former', ['services']]])).toEqual([]);
});

it('skips a value whose UTF-8 is too large for Android to read', () => {
  const data = '語'.repeat(700_000);

  expect(listStoredKeys([['open', ['services'], data]])).toEqual([]);
});

it("keeps the open shop's earliest days when not all fit", () => {
  const dates = ['06-10', '06-09', '06-08', '06-07'];
  const queries = ['another', 'open'].flatMap((shopId) =>
    dates.map((date) => [shopId, ['day-bookings', date], MEGABYTE_TEXT]),
  );

  expect(listStoredKeys(queries)).toEqual([
    'open day-bookings 06-07',
    'open day-bookings 06-08',
    'open day-bookings 06-09',
  ]);
});

it('exempts only the offline queries from garbage collection', () => {
  const queryClient = new QueryClient();
  const getGcTime = (name) =>
    queryClient.getQueryDefaults(getShopKey('open', name)).gcTime;

  retainOfflineQueries(queryClient, 'open');

  expect(getGcTime('services')).toBe(Infinity);
  expect(getGcTime('slots')).toBeUndefined();
});

describe('an entry that an earlier build stored', () => {
  function parseWithout(fieldNames, queryName, data) {
    const json = JSON.stringify(
      { queryKey: getShopKey('open', queryName), updatedAt: 0, data },
      (key, value) => (fieldNames.includes(key) ? undefined : value),
    );
    return parseEntry(json).data;
  }

  it.each([
    'customerProfileId',
    'customerSummary',
    'isWalkIn',
    'overriddenConflicts',
    'fromStaffName',
    'toStaffName',
  ])('is read without the %s of a booking', (fieldName) => {
    const booking = createOpenShop().addBooking({
      startAt: '2027-06-07T11:00:00-04:00',
    });

    expect(parseWithout([fieldName], 'day-bookings', [booking])).toMatchObject([
      { id: booking.id },
    ]);
  });

  it('is read without the startTimes of a service', () => {
    const { services } = createOpenShop();

    expect(parseWithout(['startTimes'], 'services', services)).toMatchObject([
      { startTimes: [] },
    ]);
  });
});
