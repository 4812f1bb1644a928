import { getNameKey, type Contact } from '@dayline/core';
import {
  linkContact,
  type LinkedContact,
} from '../../customer-links/link-contact';
import type {
  IndexedProfile,
  ProfileIndex,
} from '../../customers/profile-index';
import { ImportMatcher, sortForMatching } from '../profiles';
import { visitInBatches } from '../rows';
import { groupByKey } from './group';

/** Dayline exports `WALK_IN_LABEL`, and other tools and people write "Walk-In" or "walk in". */
const WALK_IN_NAME_PATTERN = /^walk[ -]?in$/;

/** Tells whether `contact` stands for a walk-in, who has no profile. */
export function isWalkInContact({ name, phone, email }: Contact): boolean {
  return !phone && !email && WALK_IN_NAME_PATTERN.test(getNameKey(name));
}

/** Links each of `entries` to its profile, which is added to `index` if it is new. */
export async function linkProfiles<Entry extends Contact>(
  index: ProfileIndex,
  entries: Entry[],
  createdAt: string,
): Promise<Map<Entry, LinkedContact>> {
  const linkByEntry = new Map<Entry, LinkedContact>();

  function linkEntry(entry: Entry, match?: IndexedProfile): IndexedProfile {
    const { name, phone, email } = entry;
    const linked = linkContact(index, match, { name, phone, email }, createdAt);
    linkByEntry.set(entry, linked);
    return linked.profile;
  }

  const detailedEntries = entries.filter(({ phone, email }) => phone || email);
  await visitInBatches(sortForMatching(detailedEntries), (entry) =>
    linkEntry(entry, index.findMatch(entry)),
  );

  const nameOnlyEntries = entries.filter((entry) => !linkByEntry.has(entry));
  if (nameOnlyEntries.length === 0) return linkByEntry;

  // Many booking lists have names alone, so such a name also matches the sole profile that has it.
  const matcher = new ImportMatcher(index, createdAt);
  const profilesByName = groupByKey(index.listProfiles(), ({ name }) =>
    getNameKey(name),
  );
  await visitInBatches(nameOnlyEntries, (entry) => {
    const nameKey = getNameKey(entry.name);
    const profiles = profilesByName.get(nameKey);
    const match =
      profiles?.length === 1 ? profiles[0] : matcher.findProfile(entry);
    profilesByName.set(nameKey, [linkEntry(entry, match)]);
  });
  return linkByEntry;
}
