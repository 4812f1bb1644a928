import { expect, it } from 'vitest';
import { matchesRequest } from './booking-request';

const REQUEST = {
  serviceId: 'cut',
  startAt: '2027-01-11T18:00:00.000Z',
  partySize: 1,
  customerName: 'Nora',
};
const BOOKING = { ...REQUEST, staffId: 'maya', customerPhone: null, note: '' };

it('accepts any staff member for a request for Anyone', () => {
  expect(matchesRequest(BOOKING, REQUEST)).toBe(true);
});

it.each([
  { serviceId: 'fade' },
  { staffId: 'theo' },
  { startAt: '2027-01-11T19:00:00.000Z' },
  { partySize: 2 },
  { customerName: 'Sam' },
  { customerPhone: '503 555 0142' },
  { note: 'Short, please' },
])('detects the change %o', (change) => {
  expect(matchesRequest(BOOKING, { ...REQUEST, ...change })).toBe(false);
});
