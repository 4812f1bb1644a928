import { getNameKey, type Contact, type ImportResult } from '@dayline/core';
import type { ProfileFields } from '../../models/customers/bulk';
import type { IndexedProfile, ProfileIndex } from '../customers/profile-index';
import type { ImportedContact } from './contact';

type NameMismatch = ImportResult['nameMismatches'][number];

/** Adds an import's own rule to `ProfileIndex`: a name alone matches a profile that has only that name. */
export class ImportMatcher {
  private readonly index: ProfileIndex;
  private readonly createdAt: string;
  private readonly profilesByNameKey = new Map<string, IndexedProfile[]>();

  constructor(index: ProfileIndex, createdAt: string) {
    this.index = index;
    this.createdAt = createdAt;
    for (const profile of index.listProfiles()) this.indexName(profile);
  }

  findProfile(contact: Contact): IndexedProfile | undefined {
    if (!hasOnlyName(contact)) return this.index.findMatch(contact);
    // A profile can have gained details since, through a match with its alias.
    return this.profilesByNameKey
      .get(getNameKey(contact.name))
      ?.find(hasOnlyName);
  }

  addProfile(fields: Contact & Partial<ProfileFields>): IndexedProfile {
    const { createdAt } = this;
    const profile = this.index.addProfile({ createdAt, ...fields });
    this.indexName(profile);
    return profile;
  }

  private indexName(profile: IndexedProfile): void {
    if (!hasOnlyName(profile)) return;
    const nameKey = getNameKey(profile.name);
    const profiles = this.profilesByNameKey.get(nameKey) ?? [];
    profiles.push(profile);
    this.profilesByNameKey.set(nameKey, profiles);
  }
}

/**
 * Puts the contacts with an email address first, then those with a phone number.
 * What they fill in decides what the later ones match, which would otherwise
 * differ when the file is imported again.
 */
export function sortForMatching<Entry extends Contact>(
  contacts: Entry[],
): Entry[] {
  return [
    ...contacts.filter(({ email }) => email !== null),
    ...contacts.filter(({ email, phone }) => email === null && phone !== null),
    ...contacts.filter(hasOnlyName),
  ];
}

export function findNameMismatch(
  { rowNumber, name, email }: ImportedContact,
  profile: IndexedProfile,
): NameMismatch | undefined {
  if (email === null || name === profile.name) return undefined;
  return getNameKey(name) === getNameKey(profile.name)
    ? undefined
    : { rowNumber, name, profileName: profile.name };
}

function hasOnlyName({ phone, email }: Contact): boolean {
  return phone === null && email === null;
}
