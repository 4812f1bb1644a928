import { getLengthMin } from './block-times';
import { proposeBlock, proposeStartAt } from './new-block';

const TIMEZONE = 'America/New_York';

function createPlacement(time, staffId = 'maya') {
  return { staffId, startAt: `2027-06-07T${time}:00-04:00` };
}

describe('proposeStartAt', () => {
  it.each([
    [undefined, '2027-06-07T14:45:00.000Z'],
    ['2027-06-07', '2027-06-07T14:45:00.000Z'],
    ['2027-06-08', '2027-06-08T16:00:00.000Z'],
  ])('for the date %s is %s', (date, expected) => {
    const nowMs = Date.parse('2027-06-07T10:42:00-04:00');

    expect(proposeStartAt(date, nowMs, TIMEZONE)).toBe(expected);
  });
});

describe('proposeBlock', () => {
  it.each([
    ['10:45', 'Break', 30],
    ['13:00', 'Lunch', 60],
    ['15:00', 'Break', 30],
  ])('at %s is %s', (time, label, lengthMin) => {
    const block = proposeBlock(createPlacement(time), [], TIMEZONE);

    expect([block.label, getLengthMin(block)]).toEqual([label, lengthMin]);
  });

  it('ends at that person’s next booking', () => {
    const bookings = [
      createPlacement('12:00'),
      createPlacement('13:15', 'theo'),
      createPlacement('13:45'),
    ];

    const block = proposeBlock(createPlacement('13:00'), bookings, TIMEZONE);

    expect(getLengthMin(block)).toBe(45);
  });
});
