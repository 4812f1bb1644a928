import { getNameKey } from '@dayline/core';
import type {
  IndexedProfile,
  ProfileIndex,
} from '../../customers/profile-index';
import type { ImportedContact } from '../contact';
import { ImportMatcher, sortForMatching } from '../profiles';
import { visitInBatches } from '../rows';
import { groupByKey } from './group';

/**
 * Gives each of `entries` its profile, added to `index` if it is new. Booking lists
 * often have names alone, so such a name also matches the sole profile that has it.
 */
export async function linkProfiles<Entry extends ImportedContact>(
  index: ProfileIndex,
  entries: Entry[],
  createdAt: string,
): Promise<Map<Entry, IndexedProfile>> {
  const matcher = new ImportMatcher(index, createdAt);
  const profileByEntry = new Map<Entry, IndexedProfile>();

  function linkProfile(entry: Entry, fallback?: IndexedProfile): void {
    const contact = {
      name: entry.name,
      phone: entry.phone,
      email: entry.email,
    };
    const match = matcher.findProfile(contact) ?? fallback;
    if (match) index.fillEmptyFields(match, contact);
    profileByEntry.set(entry, match ?? matcher.addProfile(contact));
  }

  const detailedEntries = entries.filter(({ phone, email }) => phone || email);
  await visitInBatches(sortForMatching(detailedEntries), linkProfile);

  const nameOnlyEntries = entries.filter((entry) => !profileByEntry.has(entry));
  const profilesByName = groupByKey(index.listProfiles(), ({ name }) =>
    getNameKey(name),
  );
  await visitInBatches(nameOnlyEntries, (entry) => {
    const profiles = profilesByName.get(getNameKey(entry.name));
    linkProfile(entry, profiles?.length === 1 ? profiles[0] : undefined);
  });
  return profileByEntry;
}
