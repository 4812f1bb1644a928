import { createHash } from 'node:crypto';
import type { ImportResult } from '@dayline/core';
import type {
  IndexedProfile,
  ProfileIndex,
} from '../../customers/profile-index';
import { findNameMismatch, ImportMatcher, sortForMatching } from '../profiles';
import { visitInBatches } from '../rows';
import type { CustomerEntry } from './entry';

export type ImportOutcome = Pick<
  ImportResult,
  'createdCount' | 'updatedCount' | 'unchangedCount' | 'nameMismatches'
>;

/** Adds `entries` to `index`, or fills the empty fields of the profiles that they match. */
export async function applyEntries(
  index: ProfileIndex,
  entries: CustomerEntry[],
  { shopId, createdAt }: { shopId: string; createdAt: string },
): Promise<ImportOutcome> {
  const outcome: ImportOutcome = {
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    nameMismatches: [],
  };
  const matcher = new ImportMatcher(index, createdAt);
  /** Each of these belongs to an exported row, so a row with another id does not match it. */
  const claimedProfiles = new Set<IndexedProfile>();

  function fillProfile(profile: IndexedProfile, entry: CustomerEntry): void {
    if (index.fillEmptyFields(profile, entry)) outcome.updatedCount += 1;
    else outcome.unchangedCount += 1;
    const mismatch = findNameMismatch(entry, profile);
    if (mismatch) outcome.nameMismatches.push(mismatch);
    if (entry.exportedId) claimedProfiles.add(profile);
  }

  function addProfile(entry: CustomerEntry): void {
    const { exportedId } = entry;
    const id = exportedId ? deriveProfileId(shopId, exportedId) : undefined;
    const profile = matcher.addProfile({ id, ...entry });
    outcome.createdCount += 1;
    if (exportedId) claimedProfiles.add(profile);
  }

  function findByContact(entry: CustomerEntry): IndexedProfile | undefined {
    const match = matcher.findProfile(entry);
    const isClaimed = entry.exportedId && match && claimedProfiles.has(match);
    // An email address belongs to one profile, even a claimed one.
    return isClaimed ? index.findMatch({ ...entry, phone: null }) : match;
  }

  const remainingEntries: CustomerEntry[] = [];
  await visitInBatches(removeRepeatedIds(entries), (entry) => {
    const { exportedId } = entry;
    const profile =
      exportedId &&
      (index.findById(exportedId) ??
        index.findById(deriveProfileId(shopId, exportedId)));
    if (profile) fillProfile(profile, entry);
    else remainingEntries.push(entry);
  });

  await visitInBatches(sortForMatching(remainingEntries), (entry) => {
    const profile = findByContact(entry);
    // A phone number that matched is the profile's already, or only its alias's because the team cleared it.
    const phone = entry.email === null ? null : entry.phone;
    if (profile) fillProfile(profile, { ...entry, phone });
    else addProfile(entry);
  });
  return outcome;
}

export function sumOutcomes(outcomes: ImportOutcome[]): ImportOutcome {
  const sumCounts = (getCount: (outcome: ImportOutcome) => number): number =>
    outcomes.reduce((sum, outcome) => sum + getCount(outcome), 0);
  return {
    createdCount: sumCounts(({ createdCount }) => createdCount),
    updatedCount: sumCounts(({ updatedCount }) => updatedCount),
    unchangedCount: sumCounts(({ unchangedCount }) => unchangedCount),
    nameMismatches: outcomes
      .flatMap(({ nameMismatches }) => nameMismatches)
      .sort((left, right) => left.rowNumber - right.rowNumber),
  };
}

/** A row that someone copied to add a customer still has the id of the original. */
function removeRepeatedIds(entries: CustomerEntry[]): CustomerEntry[] {
  const seenIds = new Set<string>();
  return entries.map((entry) => {
    if (!entry.exportedId) return entry;
    if (seenIds.has(entry.exportedId)) return { ...entry, exportedId: null };
    seenIds.add(entry.exportedId);
    return entry;
  });
}

/** Returns the id of an exported profile's copy in `shopId`, a version 8 UUID that is the same in every import. */
function deriveProfileId(shopId: string, exportedId: string): string {
  return createHash('sha256')
    .update(`${shopId}/${exportedId}`)
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
