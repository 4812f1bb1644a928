import { createOpenShop } from '@/test/create-shop';
import {
  createPlacement,
  formatter,
  getPlacementRules,
  normalizeSpaces,
  toTodayInstant,
} from '@/test/screens/placement';
import { listHoursWarnings } from './warnings';

function listWarningTexts(shop, time) {
  const placement = createPlacement(shop, time);
  return listHoursWarnings(placement, getPlacementRules(shop), formatter).map(
    ({ title, message }) => normalizeSpaces(`${title}: ${message}`),
  );
}

it('has none for an offered slot', () => {
  expect(listWarningTexts(createOpenShop(), '10:00')).toEqual([]);
});

it('warns of a start off the grid', () => {
  expect(listWarningTexts(createOpenShop(), '10:05')).toEqual([
    expect.stringMatching(/^This isn't a usual start time: .*15 min/),
  ]);
});

it("warns of a start off a class's timetable", () => {
  const shop = createOpenShop({ name: 'Yoga' });
  const staffId = shop.staff[0].id;
  shop.services[0].startTimes = [{ staffId, weekday: 1, startMin: 660 }];

  expect(listWarningTexts(shop, '10:00')).toEqual([
    "This isn't on the timetable: Maya doesn't usually teach Yoga at this time.",
  ]);
});

it('gives the end of a clean-up time that runs past closing', () => {
  expect(listWarningTexts(createOpenShop({ bufferMin: 15 }), '17:00')).toEqual([
    'This is outside opening hours: The shop is open 9:00 AM – 6:00 PM. With clean-up, this ends at 6:15 PM.',
  ]);
});

it("gives a staff member's hours while the shop is open", () => {
  const shop = createOpenShop();
  shop.addHours({ staffId: shop.staff[0].id, openMin: 720 });

  expect(listWarningTexts(shop, '10:00')).toEqual([
    "This is outside Maya's hours: Maya works 12:00 PM – 6:00 PM. This ends at 11:00 AM.",
  ]);
});

it('lists a day off and a named block together', () => {
  const shop = createOpenShop();
  const staffId = shop.staff[0].id;
  shop.addDayOff({ staffId, startDate: '2027-06-07', label: 'Dentist' });
  shop.addTimeBlock({
    startAt: toTodayInstant('10:30'),
    endAt: toTodayInstant('11:30'),
  });

  expect(listWarningTexts(shop, '10:00')).toEqual([
    'Maya has the day off: Dentist',
    "This overlaps “Lunch”: Maya's time is blocked 10:30 AM – 11:30 AM.",
  ]);
});
