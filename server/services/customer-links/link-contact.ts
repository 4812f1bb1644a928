import {
  CONTACT_FIELDS,
  toStoredPhone,
  type BookingCustomer,
  type Contact,
} from '@dayline/core';
import type { ProfileLink } from '../../models/customers/links';
import type { RelatedProfile } from '../../models/customers/related';
import { ProfileIndex, type IndexedProfile } from '../customers/profile-index';

export interface LinkedContact {
  profile: IndexedProfile;
  link: ProfileLink;
}

export function toContact(
  { customerName, customerPhone, customerEmail }: BookingCustomer,
  countryCode: string | null,
): Contact {
  return {
    name: customerName,
    phone: customerPhone ? toStoredPhone(customerPhone, countryCode) : null,
    email: customerEmail ?? null,
  };
}

export function indexProfiles(profiles: RelatedProfile[]): ProfileIndex {
  return new ProfileIndex(
    profiles,
    profiles.flatMap(({ aliases }) => aliases),
  );
}

/** A customer can type anyone's name and phone number, so only their verified address counts. */
export function findVerifiedMatch(
  index: ProfileIndex,
  contact: Contact,
): IndexedProfile | undefined {
  return index.findMatch({ ...contact, phone: null });
}

/** Fills the empty fields of `match` from `contact`, or adds a profile to `index` if there is no match. */
export function linkContact(
  index: ProfileIndex,
  match: IndexedProfile | undefined,
  contact: Contact,
  createdAt: string,
): LinkedContact {
  const emptyFields = CONTACT_FIELDS.filter((field) => !match?.[field]);
  const profile = match ?? index.addProfile({ ...contact, createdAt });
  index.fillEmptyFields(profile, contact);
  return {
    profile,
    link: {
      customerProfileId: profile.id,
      suppliedProfileFields: emptyFields.filter((field) => profile[field]),
    },
  };
}
