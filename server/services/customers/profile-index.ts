import { randomUUID } from 'node:crypto';
import { findMatchingContact, getPhoneKey, type Contact } from '@dayline/core';
import {
  insertProfiles,
  selectAllAliases,
  selectAllProfiles,
  updateProfiles,
  type ProfileAlias,
  type ProfileFields,
} from '../../models/customers/bulk';
import type { StoredProfile } from '../../models/customers/profiles';
import type { Database } from '../../models/database';

export interface IndexedProfile extends ProfileFields {
  /** Lower for an earlier profile. */
  creationIndex: number;
}

/** The details of `profile` or of one of its aliases. */
class Candidate implements Contact {
  readonly profile: IndexedProfile;
  readonly name: string;
  readonly phone: string | null;
  private readonly ownEmail: string | null;

  constructor(profile: IndexedProfile, { name, phone, email }: Contact) {
    this.profile = profile;
    this.name = name;
    this.phone = phone;
    this.ownEmail = email;
  }

  /** A later match can fill that of `profile`. */
  get email(): string | null {
    return this.ownEmail ?? this.profile.email;
  }
}

/** Call it under the shop's lock, and `saveChanges` in the same transaction. */
export async function loadProfileIndex(
  database: Database,
  shopId: string,
): Promise<ProfileIndex> {
  return new ProfileIndex(
    await selectAllProfiles(database, shopId),
    await selectAllAliases(database, shopId),
  );
}

/** A shop's profiles in memory, for matching many contacts with no query for each. */
export class ProfileIndex {
  private readonly profileById = new Map<string, IndexedProfile>();
  private readonly candidateByEmail = new Map<string | null, Candidate>();
  private readonly candidatesByPhoneKey = new Map<string, Candidate[]>();
  private readonly newProfileById = new Map<string, StoredProfile>();
  private readonly changedProfiles = new Set<IndexedProfile>();

  /** `profiles` are in the order of their creation. */
  constructor(profiles: ProfileFields[], aliases: ProfileAlias[]) {
    for (const profile of profiles) this.indexProfile(profile);
    for (const alias of aliases) {
      const profile = this.findById(alias.profileId);
      if (profile) this.indexContact(profile, alias);
    }
  }

  /** Earliest first. */
  listProfiles(): IndexedProfile[] {
    return [...this.profileById.values()];
  }

  findById(profileId: string): IndexedProfile | undefined {
    return this.profileById.get(profileId);
  }

  findMatch(contact: Contact): IndexedProfile | undefined {
    const emailCandidate = this.candidateByEmail.get(contact.email);
    const candidates = emailCandidate
      ? [emailCandidate]
      : (this.candidatesByPhoneKey.get(getPhoneKey(contact)) ?? []);
    return findMatchingContact(candidates, contact)?.profile;
  }

  /** No other profile may have the `id` or the `email` of `fields`. */
  addProfile(
    fields: Contact & Pick<StoredProfile, 'createdAt'> & Partial<StoredProfile>,
  ): IndexedProfile {
    const profile = this.indexProfile({
      id: fields.id ?? randomUUID(),
      name: fields.name,
      phone: fields.phone,
      email: fields.email,
      notes: fields.notes ?? '',
      blocked: fields.blocked ?? false,
      createdAt: fields.createdAt,
    });
    this.newProfileById.set(profile.id, profile);
    return profile;
  }

  /** Overwrites nothing and leaves out an `email` of another profile. Tells whether `profile` changed. */
  fillEmptyFields(
    profile: IndexedProfile,
    { phone, email, notes, blocked }: Partial<ProfileFields>,
  ): boolean {
    const changes: Partial<ProfileFields> = {};
    if (phone && !profile.phone) changes.phone = phone;
    if (email && !profile.email && !this.isEmailTaken(email, profile)) {
      changes.email = email;
    }
    if (notes && !profile.notes) changes.notes = notes;
    if (blocked && !profile.blocked) changes.blocked = blocked;
    if (Object.keys(changes).length === 0) return false;

    Object.assign(profile, changes);
    if (changes.phone || changes.email) this.indexContact(profile, profile);
    if (!this.newProfileById.has(profile.id)) this.changedProfiles.add(profile);
    return true;
  }

  /** Writes the profiles that were added or filled since the previous call. A change during the write is left for the next. */
  async saveChanges(database: Database, shopId: string): Promise<void> {
    const changedProfiles = [...this.changedProfiles];
    const newProfiles = [...this.newProfileById.values()];
    this.changedProfiles.clear();
    this.newProfileById.clear();
    await updateProfiles(database, shopId, changedProfiles);
    await insertProfiles(database, shopId, newProfiles);
  }

  private isEmailTaken(email: string, profile: IndexedProfile): boolean {
    const candidate = this.candidateByEmail.get(email);
    return candidate !== undefined && candidate.profile !== profile;
  }

  private indexProfile<Fields extends ProfileFields>(
    fields: Fields,
  ): Fields & IndexedProfile {
    const profile = { creationIndex: this.profileById.size, ...fields };
    this.profileById.set(profile.id, profile);
    this.indexContact(profile, profile);
    return profile;
  }

  private indexContact(profile: IndexedProfile, contact: Contact): void {
    const candidate = new Candidate(profile, contact);
    if (contact.email) this.candidateByEmail.set(contact.email, candidate);
    if (!contact.phone) return;

    const phoneKey = getPhoneKey(contact);
    const candidates = this.candidatesByPhoneKey.get(phoneKey) ?? [];
    const lastIndex = candidates.at(-1)?.profile.creationIndex ?? Infinity;
    const isLatest = profile.creationIndex >= lastIndex;
    // With an email it matches only contacts that have none, and so does an earlier candidate.
    if (isLatest && candidate.email) return;
    candidates.push(candidate);
    if (!isLatest) {
      candidates.sort(
        (left, right) =>
          left.profile.creationIndex - right.profile.creationIndex,
      );
    }
    this.candidatesByPhoneKey.set(phoneKey, candidates);
  }
}
