import { expect, it } from 'vitest';
import { describeReplacedValue, getStepPath, parseChoice } from './choice';

const START_AT = '2027-01-10T02:00:00.000Z';
const PAGE = {
  shop: { timezone: 'America/Los_Angeles' },
  staff: [{ id: 'maya' }, { id: 'theo' }, { id: 'imani' }],
  services: [
    { id: 'class', capacity: 4, staffIds: ['maya', 'theo'], startTimes: [] },
    { id: 'fade', capacity: 1, staffIds: ['theo'], startTimes: [] },
    {
      id: 'yoga',
      capacity: 4,
      staffIds: ['maya', 'theo'],
      startTimes: [{ staffId: 'maya', weekday: 6, startMin: 600 }],
    },
  ],
};

function parseQuery(query) {
  return parseChoice(new URLSearchParams(query), PAGE);
}

it('reads back the choice that a path was built from', () => {
  const choice = {
    service: PAGE.services[0],
    staffMember: { id: 'theo' },
    partySize: 3,
    date: '2027-01-09',
    startAt: START_AT,
  };

  const [, query] = getStepPath('juniper', 'details', choice).split('?');

  expect(parseQuery(query)).toEqual(choice);
});

it('returns null for an unknown service', () => {
  expect(parseQuery({ service: 'perm' })).toBeNull();
});

it('defaults to Anyone and one person', () => {
  expect(parseQuery({ service: 'class' })).toMatchObject({
    staffMember: null,
    partySize: 1,
  });
});

it("selects a service's only staff member", () => {
  expect(parseQuery({ service: 'fade' }).staffMember).toEqual({ id: 'theo' });
});

it("defaults to Anyone when a colleague can cover a class's only teacher", () => {
  expect(parseQuery({ service: 'yoga' }).staffMember).toBeNull();
});

it('drops a staff member who teaches none of the classes', () => {
  expect(parseQuery({ service: 'yoga', staff: 'theo' }).staffMember).toBeNull();
});

it.each([
  { staff: 'imani' },
  { party: '5' },
  { party: '0' },
  { party: '1.5' },
  { party: 'many' },
])('keeps the date but drops the start for %o', (invalidValue) => {
  expect(
    parseQuery({ service: 'class', start: START_AT, ...invalidValue }),
  ).toMatchObject({
    staffMember: null,
    partySize: 1,
    date: '2027-01-09',
    startAt: null,
  });
});

it.each([
  { start: 'soon' },
  { start: '9999-01-01T00:00:00Z' },
  { date: '2027-02-30' },
])('ignores %o', (invalidValue) => {
  expect(parseQuery({ service: 'class', ...invalidValue })).toMatchObject({
    date: null,
    startAt: null,
  });
});

it("converts a start with an offset to the API's format", () => {
  expect(
    parseQuery({ service: 'class', start: '2027-01-09T18:00:00-08:00' })
      .startAt,
  ).toBe(START_AT);
});

it.each([
  [{ staff: 'imani' }, 'The person you chose no longer offers this service.'],
  [{ party: '5' }, 'This service takes up to 4 people.'],
  [{ staff: 'theo', party: '4' }, null],
  [{ service: 'fade' }, null],
])('describes the replaced value of %o as %s', (values, expected) => {
  const query = new URLSearchParams({ service: 'class', ...values });

  expect(describeReplacedValue(query, parseQuery(query))).toBe(expected);
});
