import {
  getBookingTerms,
  getNameKey,
  type BookingTerms,
  type Service,
  type StaffMember,
} from '@dayline/core';
import { RowError } from '../rows';
import type { BookingEntry } from './entry';
import { groupByKey } from './group';

const ANYONE_KEYS = [
  '',
  'Any',
  'Anyone',
  'Any staff',
  'Any available',
  'First available',
  'No preference',
  'Unassigned',
].map(getCatalogKey);

export interface ResolvedEntry extends BookingEntry {
  service: Service;
  /** Null for Anyone. */
  staffMember: StaffMember | null;
}

/** A shop's services and staff by `getCatalogKey` of their names. */
interface CatalogIndex {
  servicesByName: Map<string, Service[]>;
  staffByName: Map<string, StaffMember[]>;
  staffByFirstName: Map<string, StaffMember[]>;
}

export function indexCatalog(
  services: Service[],
  staff: StaffMember[],
): CatalogIndex {
  return {
    servicesByName: groupByKey(services, ({ name }) => getCatalogKey(name)),
    staffByName: groupByKey(staff, ({ displayName }) =>
      getCatalogKey(displayName),
    ),
    staffByFirstName: groupByKey(staff, ({ displayName }) =>
      getCatalogKey(displayName.replace(/\s.*/, '')),
    ),
  };
}

/** Finds the service and the staff member that `entry` names, or skips its row. */
export function resolveNames(
  catalog: CatalogIndex,
  entry: BookingEntry,
): ResolvedEntry {
  const { serviceName, staffName } = entry;
  const services = catalog.servicesByName.get(getCatalogKey(serviceName));
  return {
    service: requireOneMatch(
      preferActive(services ?? []),
      'service',
      serviceName,
    ),
    staffMember: resolveStaffName(catalog, staffName),
    ...entry,
  };
}

export function getEntryTerms(entry: ResolvedEntry): BookingTerms {
  const terms = getBookingTerms(entry.service, entry.partySize);
  terms.durationMin = entry.durationMin ?? terms.durationMin;
  terms.priceMinor = entry.priceMinor ?? terms.priceMinor;
  return terms;
}

function resolveStaffName(
  { staffByName, staffByFirstName }: CatalogIndex,
  name: string,
): StaffMember | null {
  const key = getCatalogKey(name);
  const exactMatches = staffByName.get(key);
  const matches = exactMatches
    ? preferActive(exactMatches)
    : (staffByFirstName.get(key) ?? []);
  if (matches.length === 0 && ANYONE_KEYS.includes(key)) return null;
  return requireOneMatch(matches, 'staff', name);
}

function preferActive<Item extends { active: boolean }>(items: Item[]): Item[] {
  const activeItems = items.filter(({ active }) => active);
  return activeItems.length > 0 ? activeItems : items;
}

function requireOneMatch<Item>(
  [match, otherMatch]: Item[],
  field: 'service' | 'staff',
  name: string,
): Item {
  if (!match) throw new RowError('unknown_name', field, name);
  if (otherMatch) throw new RowError('ambiguous_name', field, name);
  return match;
}

/** "Blow-dry", "Blow dry" and "Blowdry." have the same key. */
function getCatalogKey(name: string): string {
  return getNameKey(name).replace(/[ .\p{Pd}\p{Cf}]/gu, '');
}
