import { isSamePerson, toContactFields } from './chosen-customer';

const NORA = {
  name: 'Nora Whitfield',
  phone: '+12125550142',
  email: 'nora@example.com',
};
const OTHER_PHONE = '212 555 0199';

function isSameAfterEdit(contact, changes) {
  const fields = { ...toContactFields(contact, 'US'), ...changes };
  return isSamePerson(contact, fields, 'US');
}

it.each([
  ['another spelling of the name', { customerName: ' nóra  whitfield' }],
  ['another case in the email', { customerEmail: 'Nora@Example.com ' }],
  ['a new phone number with the same email', { customerPhone: OTHER_PHONE }],
  [
    'a reformatted phone number',
    { customerPhone: '212.555.0142', customerEmail: '' },
  ],
  ['removed details', { customerPhone: '', customerEmail: '' }],
])('keeps the person after %s', (_, changes) => {
  expect(isSameAfterEdit(NORA, changes)).toBe(true);
});

it.each([
  ['another name', { customerName: 'Sam Whitfield' }],
  ['another email', { customerEmail: 'other@example.com' }],
  [
    'another phone number and no email',
    { customerPhone: OTHER_PHONE, customerEmail: '' },
  ],
])('sees someone else in %s', (_, changes) => {
  expect(isSameAfterEdit(NORA, changes)).toBe(false);
});

it('keeps the person when a missing detail is added', () => {
  const contact = { ...NORA, phone: null, email: null };

  expect(isSameAfterEdit(contact, { customerPhone: OTHER_PHONE })).toBe(true);
});

describe('an imported phone that is no number', () => {
  const contact = { ...NORA, phone: 'ask her mother', email: null };

  it('is left out of the fields', () => {
    expect(toContactFields(contact, 'US').customerPhone).toBe('');
  });

  it('does not differ from a typed number', () => {
    expect(isSameAfterEdit(contact, { customerPhone: OTHER_PHONE })).toBe(true);
  });
});
