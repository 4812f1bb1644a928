import { getNameKey, type Contact, type ImportResult } from '@dayline/core';
import type { ProfileFields } from '../../models/customers/bulk';
import type { IndexedProfile, ProfileIndex } from '../customers/profile-index';
import type { ImportedContact } from './contact';

export type NameMismatch = ImportResult['nameMismatches'][number];

/** Adds an import's own rule to `ProfileIndex`: a name alone matches a profile that has only that name. */
export class ImportMatcher {
  private readonly index: ProfileIndex;
  private readonly createdAt: string;
  private readonly profileByNameKey = new Map<string, IndexedProfile>();

  constructor(index: ProfileIndex, createdAt: string) {
    this.index = index;
    this.createdAt = createdAt;
    for (const profile of index.listProfiles()) this.indexName(profile);
  }

  findProfile(contact: Contact): IndexedProfile | undefined {
    return hasOnlyName(contact)
      ? this.profileByNameKey.get(getNameKey(contact.name))
      : this.index.findMatch(contact);
  }

  addProfile(fields: Contact & Partial<ProfileFields>): IndexedProfile {
    const { createdAt } = this;
    const profile = this.index.addProfile({ createdAt, ...fields });
    this.indexName(profile);
    return profile;
  }

  private indexName(profile: IndexedProfile): void {
    if (!hasOnlyName(profile) || this.findProfile(profile)) return;
    this.profileByNameKey.set(getNameKey(profile.name), profile);
  }
}

/**
 * Puts the contacts with an email address first. They can give a profile the
 * phone number that another contact matches by, which would otherwise match
 * differently when the file is imported again.
 */
export function sortForMatching<Entry extends Contact>(
  contacts: Entry[],
): Entry[] {
  return [
    ...contacts.filter(({ email }) => email !== null),
    ...contacts.filter(({ email }) => email === null),
  ];
}

export function findNameMismatch(
  { rowNumber, name }: ImportedContact,
  profile: IndexedProfile,
): NameMismatch | undefined {
  return name === profile.name || getNameKey(name) === getNameKey(profile.name)
    ? undefined
    : { rowNumber, name, profileName: profile.name };
}

function hasOnlyName({ phone, email }: Contact): boolean {
  return phone === null && email === null;
}
