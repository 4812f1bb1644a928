import { MS_PER_MINUTE } from '@dayline/core';
import { createOpenShop } from '@/test/create-shop';
import { findNextEntry, listEntries } from './entries';

const TEN_AM = '2027-06-07T10:00:00-04:00';
const NOON = '2027-06-07T12:00:00-04:00';

function createEntries(serviceFields, bookingFields) {
  const shop = createOpenShop(serviceFields);
  for (const fields of bookingFields) {
    shop.addBooking({ startAt: TEN_AM, ...fields });
  }
  return listEntries(shop.bookings, shop.services);
}

describe('listEntries', () => {
  it("sums the party sizes that share a class's start", () => {
    const entries = createEntries({ capacity: 6 }, [{ partySize: 3 }, {}]);

    expect(entries).toMatchObject([{ seats: { bookedCount: 4, capacity: 6 } }]);
  });

  it('separates classes with different starts', () => {
    const entries = createEntries({ capacity: 6 }, [{}, { startAt: NOON }]);

    expect(entries).toHaveLength(2);
  });

  it('separates classes with different teachers', () => {
    const shop = createOpenShop({ capacity: 6 });
    const theo = shop.addStaffMember({ displayName: 'Theo' });
    shop.addBooking({ startAt: TEN_AM });
    shop.addBooking({ startAt: TEN_AM, staffId: theo.id });

    expect(listEntries(shop.bookings, shop.services)).toHaveLength(2);
  });

  it('separates a no-show from its replacement when capacity is 1', () => {
    const entries = createEntries({}, [{ status: 'no_show' }, {}]);

    expect(entries).toHaveLength(2);
  });

  it("does not count a no-show's seat", () => {
    const [entry] = createEntries({ capacity: 6 }, [{ status: 'no_show' }, {}]);

    expect(entry.seats.bookedCount).toBe(1);
  });

  it('shows a class as confirmed when any attendee is', () => {
    const [entry] = createEntries({ capacity: 6 }, [{ status: 'pending' }, {}]);

    expect(entry.booking.status).toBe('confirmed');
  });

  it.each([
    ['confirmed', 15],
    ['no_show', 0],
  ])('follows a %s booking with a %i-minute buffer', (status, expected) => {
    const [entry] = createEntries({ bufferMin: 15 }, [{ status }]);

    expect(entry.bufferEndMs - entry.endMs).toBe(expected * MS_PER_MINUTE);
  });
});

describe('findNextEntry', () => {
  const nowMs = Date.parse('2027-06-07T10:30:00-04:00');

  it('prefers the next start to an entry in progress', () => {
    const entries = createEntries({}, [{}, { startAt: NOON }]);

    expect(findNextEntry(entries, nowMs)).toBe(entries[1]);
  });

  it('finds the entry in progress after the last start', () => {
    const entries = createEntries({}, [{}]);

    expect(findNextEntry(entries, nowMs)).toBe(entries[0]);
  });

  it('ignores an entry that was completed early', () => {
    const entries = createEntries({}, [{ status: 'completed' }]);

    expect(findNextEntry(entries, nowMs)).toBeUndefined();
  });
});
