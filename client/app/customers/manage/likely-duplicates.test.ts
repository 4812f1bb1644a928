import {
  listDuplicateSearchTerms,
  listLikelyDuplicates,
} from './likely-duplicates';

const PHONE = '+12025550143';
const CUSTOMER = { id: 'customer', name: 'Joanna Marsh', phone: PHONE };

function listReasons(...candidates) {
  const profiles = candidates.map((fields) => ({
    id: fields.name,
    phone: null,
    ...fields,
  }));
  return listLikelyDuplicates(CUSTOMER, profiles).map(({ reason }) => reason);
}

it.each([
  'Jo Marsh',
  'J. Marsh',
  'Joanna',
  'Marsh, Joanna',
  'Joanna Marsh-Lee',
])('takes %s for a similar name', (name) => {
  expect(listReasons({ name })).toEqual(['Similar name']);
});

it.each(['Odette Marsh', 'Joanna Park', '-'])('leaves out %s', (name) => {
  expect(listReasons({ name })).toEqual([]);
});

it('leaves out the customer', () => {
  expect(listReasons(CUSTOMER)).toEqual([]);
});

it('does not match two missing phone numbers', () => {
  const candidate = { id: 'candidate', name: 'Leo Park', phone: null };

  expect(
    listLikelyDuplicates({ ...CUSTOMER, phone: null }, [candidate]),
  ).toEqual([]);
});

it('sorts the strongest match first', () => {
  const reasons = listReasons(
    { name: 'Jo Marsh' },
    { name: 'Leo Park', phone: PHONE },
    { name: 'JOANNA MÁRSH' },
    { name: 'Joanna Marsh', phone: PHONE },
  );

  expect(reasons).toEqual([
    'Same name and phone',
    'Same name',
    'Same phone',
    'Similar name',
  ]);
});

it('searches once for a name of one word', () => {
  expect(listDuplicateSearchTerms({ name: 'Jo', phone: null })).toEqual(['Jo']);
});
