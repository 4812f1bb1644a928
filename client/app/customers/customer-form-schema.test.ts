import {
  createCustomerFormSchema,
  getCustomerValues,
} from './customer-form-schema';

const CUSTOMER = {
  name: 'Nora Whitfield',
  phone: 'ask her mum',
  email: null,
  notes: 'x'.repeat(3000),
};

function parseEdits(edits) {
  return createCustomerFormSchema(CUSTOMER).safeParse({
    ...getCustomerValues(CUSTOMER),
    ...edits,
  });
}

it('accepts stored values that it would refuse if typed', () => {
  expect(parseEdits({}).data).toEqual(CUSTOMER);
});

it.each(['phone', 'notes'])('checks %s once it is edited', (field) => {
  const { error } = parseEdits({ [field]: `${CUSTOMER[field]}!` });

  expect(error.issues).toMatchObject([{ path: [field] }]);
});

it('turns an emptied phone number into null', () => {
  expect(parseEdits({ phone: '' }).data.phone).toBeNull();
});
