/** Which queries are stored for offline reading, and in what form. */
import type { ChatDraft } from '@dayline/api-client';
import {
  createListSchema,
  dateHoursSchema,
  dayOffSchema,
  hoursRangeSchema,
  membershipSummarySchema,
  shopSchema,
  staffMemberSchema,
  timeBlockSchema,
  userSchema,
} from '@dayline/core';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import { findCachedMembership } from '../cached-memberships';
import { getKeyName, getKeyShopId, getShopKey } from '../query-keys';
import { SHORT_RETENTION } from './retention';
import { storedBookingSchema, storedServiceSchema } from './stored-schemas';

/** Android stores a value of more than about 2 MB, and then cannot read it. */
const MAX_ENTRY_BYTES = 1_500_000;
/** Android's database holds 6 MB, its own overhead included. */
const MAX_TOTAL_BYTES = 4_000_000;

const chatDraftSchema: z.ZodType<ChatDraft> = z.object({
  shopId: z.string(),
  conversationId: z.string(),
  text: z.string(),
  unsentMessages: z.array(
    z.object({ clientId: z.string(), text: z.string(), queuedAtMs: z.int() }),
  ),
});

const SCHEMA_BY_ACCOUNT_QUERY = new Map<unknown, z.ZodType>([
  ['user', userSchema],
  ['memberships', z.array(membershipSummarySchema)],
]);
const SCHEMA_BY_SHOP_QUERY = new Map<unknown, z.ZodType>([
  ['profile', shopSchema],
  ['services', z.array(storedServiceSchema)],
  ['staff', z.array(staffMemberSchema)],
  ['hours', z.array(hoursRangeSchema)],
  ['days-off', z.array(dayOffSchema)],
  ['date-hours', z.array(dateHoursSchema)],
  ['time-blocks', z.array(timeBlockSchema)],
  ['requests', createListSchema(storedBookingSchema)],
  ['day-bookings', z.array(storedBookingSchema)],
  ['chat-draft', chatDraftSchema],
]);

const entrySchema = z.object({
  queryKey: z.array(z.string()),
  updatedAt: z.int(),
  data: z.unknown(),
});
export type Entry = z.infer<typeof entrySchema>;

interface SerializedEntry {
  json: string;
  byteCount: number;
}

const serializedEntryByState = new WeakMap<object, SerializedEntry>();

export function isOfflineKey(queryKey: QueryKey): boolean {
  return findSchema(queryKey) !== undefined;
}

/** Exempts the offline queries of the account and of `shopId` from garbage collection. */
export function retainOfflineQueries(
  queryClient: QueryClient,
  shopId: string | null,
): void {
  const options = { gcTime: Infinity };
  for (const name of SCHEMA_BY_ACCOUNT_QUERY.keys()) {
    queryClient.setQueryDefaults([name], options);
  }
  for (const name of SCHEMA_BY_SHOP_QUERY.keys()) {
    queryClient.setQueryDefaults(getShopKey(shopId, name), options);
  }
}

/** Throws unless `json` is an entry whose data has the shape that its key calls for. */
export function parseEntry(json: string): Entry {
  const entry = entrySchema.parse(JSON.parse(json));
  const dataSchema = findSchema(entry.queryKey) ?? z.never();
  return { ...entry, data: dataSchema.parse(entry.data) };
}

/** Returns the JSON of each offline query that fits the size limits, by query hash. */
export function serializeQueries(
  queryClient: QueryClient,
  openShopId: string | null,
): Map<string, string> {
  const jsonByHash = new Map<string, string>();
  let freeByteCount = MAX_TOTAL_BYTES;
  for (const query of listQueriesByPriority(queryClient, openShopId)) {
    const { json, byteCount } = serializeQuery(query);
    if (byteCount > Math.min(MAX_ENTRY_BYTES, freeByteCount)) continue;
    freeByteCount -= byteCount;
    jsonByHash.set(query.queryHash, json);
  }
  return jsonByHash;
}

function findSchema(queryKey: QueryKey): z.ZodType | undefined {
  return getKeyShopId(queryKey) === null
    ? SCHEMA_BY_ACCOUNT_QUERY.get(queryKey[0])
    : SCHEMA_BY_SHOP_QUERY.get(getKeyName(queryKey));
}

/** Days come last: the open shop's, earliest first, and then those of other shops. */
function listQueriesByPriority(
  queryClient: QueryClient,
  openShopId: string | null,
): Query[] {
  function isStorable({ queryKey, state, gcTime }: Query): boolean {
    if (gcTime === SHORT_RETENTION.gcTime) return false;
    if (!isOfflineKey(queryKey) || state.data === undefined) return false;
    const shopId = getKeyShopId(queryKey);
    return !shopId || findCachedMembership(queryClient, shopId) !== undefined;
  }

  function getRank({ queryKey }: Query): number {
    if (!queryKey.includes('day-bookings')) return 0;
    return getKeyShopId(queryKey) === openShopId ? 1 : 2;
  }

  return queryClient
    .getQueryCache()
    .findAll({ predicate: isStorable })
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) ||
        (first.queryHash < second.queryHash ? -1 : 1),
    );
}

function serializeQuery({ queryKey, state }: Query): SerializedEntry {
  let serializedEntry = serializedEntryByState.get(state);
  if (!serializedEntry) {
    const { data, dataUpdatedAt: updatedAt } = state;
    const json = JSON.stringify({ queryKey, updatedAt, data });
    const byteCount = new TextEncoder().encode(json).length;
    serializedEntry = { json, byteCount };
    serializedEntryByState.set(state, serializedEntry);
  }
  return serializedEntry;
}
