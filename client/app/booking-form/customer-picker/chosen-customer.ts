import {
  bookingCustomerSchema,
  formatPhone,
  getNameKey,
  type BookingCustomer,
  type Contact,
  type CustomerProfile,
} from '@dayline/core';

/** The profile that a new booking is for. */
export interface ChosenCustomer
  extends
    Contact,
    Pick<CustomerProfile, 'id' | 'notes' | 'blocked' | 'visitCount'> {
  noShowCount?: number;
}

export const CONTACT_FIELD_NAMES = [
  'customerName',
  'customerPhone',
  'customerEmail',
] as const;

export type ContactFields = Pick<
  BookingCustomer,
  (typeof CONTACT_FIELD_NAMES)[number]
>;

export const EMPTY_CONTACT_FIELDS: ContactFields = {
  customerName: '',
  customerPhone: '',
  customerEmail: '',
};

export function toContactFields(
  { name, phone, email }: Contact,
  countryCode: string | null,
): ContactFields {
  // An import can store any text as a phone number, but a booking refuses it.
  const validPhone =
    bookingCustomerSchema.shape.customerPhone.safeParse(phone).data;
  return {
    customerName: name,
    customerPhone: validPhone ? formatPhone(validPhone, countryCode) : '',
    customerEmail: email ?? '',
  };
}

export function hasSameName({ name }: Contact, fields: ContactFields): boolean {
  return getNameKey(fields.customerName) === getNameKey(name);
}

/** Tells whether `fields` still describe `contact`. A detail that one side lacks is no difference. */
export function isSamePerson(
  contact: Contact,
  fields: ContactFields,
  countryCode: string | null,
): boolean {
  if (!hasSameName(contact, fields)) return false;

  const email = fields.customerEmail?.trim().toLowerCase();
  if (email && contact.email) return email === contact.email;

  const phone = fields.customerPhone?.trim();
  const contactPhone = toContactFields(contact, countryCode).customerPhone;
  if (!phone || !contactPhone) return true;
  return formatPhone(phone, countryCode) === contactPhone;
}
