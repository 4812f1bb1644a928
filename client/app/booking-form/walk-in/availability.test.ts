import {
  createTwoPersonShop,
  getWalkInAvailability,
  getPlacementRules,
  toTodayInstant,
} from '@/test/screens/placement';
import { findStaffAvailability } from './availability';

function findAssignee(shop, selectedStaffId?) {
  const assignee = findStaffAvailability(
    getWalkInAvailability(shop, '10:42'),
    selectedStaffId,
    getPlacementRules(shop),
  );
  return (
    assignee && {
      name: assignee.placement.staffMember.displayName,
      startAt: assignee.placement.startAt,
    }
  );
}

function blockTime(shop, staffId, from, to) {
  shop.addTimeBlock({
    staffId,
    startAt: toTodayInstant(from),
    endAt: toTodayInstant(to),
  });
}

describe('a busy person', () => {
  it('starts after bookings that run back to back, with their buffers', () => {
    const { shop, maya } = createTwoPersonShop({ bufferMin: 15 });
    for (const time of ['10:00', '11:15', '14:00']) {
      shop.addBooking({ startAt: toTodayInstant(time) });
    }

    expect(findAssignee(shop, maya.id).startAt).toBe(toTodayInstant('12:30'));
  });

  it('skips a gap that is too short', () => {
    const { shop, maya } = createTwoPersonShop();
    for (const time of ['10:00', '11:30']) {
      shop.addBooking({ startAt: toTodayInstant(time) });
    }

    expect(findAssignee(shop, maya.id).startAt).toBe(toTodayInstant('12:30'));
  });

  it('starts after a time block that follows the booking', () => {
    const { shop, maya } = createTwoPersonShop();
    shop.addBooking({ startAt: toTodayInstant('10:00') });
    blockTime(shop, maya.id, '11:00', '11:20');

    expect(findAssignee(shop, maya.id).startAt).toBe(toTodayInstant('11:20'));
  });
});

describe('the default person', () => {
  it('is free rather than blocked', () => {
    const { shop, maya } = createTwoPersonShop();
    blockTime(shop, maya.id, '10:00', '11:00');

    expect(findAssignee(shop).name).toBe('Theo');
  });

  it('is free soonest when everyone is busy', () => {
    const { shop, theo } = createTwoPersonShop();
    shop.addBooking({ startAt: toTodayInstant('10:30') });
    shop.addBooking({ startAt: toTodayInstant('10:00'), staffId: theo.id });

    expect(findAssignee(shop)).toEqual({
      name: 'Theo',
      startAt: toTodayInstant('11:00'),
    });
  });

  it('is busy rather than outside their hours', () => {
    const { shop, theo } = createTwoPersonShop();
    shop.addBooking({ startAt: toTodayInstant('10:00') });
    shop.addHours({ staffId: theo.id, openMin: 840 });

    expect(findAssignee(shop).name).toBe('Maya');
  });

  it('is nobody who has the day off', () => {
    const { shop } = createTwoPersonShop();
    shop.addDayOff({ startDate: '2027-06-07' });

    expect(findAssignee(shop)).toBeUndefined();
  });
});
