/** Keeps a copy of the offline queries in AsyncStorage, one value per query. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryCacheNotifyEvent, QueryClient } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { SessionStore } from '@/stores/session-store';
import { getKeyShopId } from '../query-keys';
import {
  isOfflineKey,
  parseEntry,
  retainOfflineQueries,
  serializeQueries,
  type Entry,
} from './entries';

const NAMESPACE = 'offline:';

/** The part of `Runtime` that this module needs. */
interface OfflineState {
  appVersion: string;
  queryClient: QueryClient;
  sessionStore: SessionStore;
}

/** Loads what this session and app version stored. One unreadable entry discards all of them. */
export async function restoreOfflineData({
  appVersion,
  queryClient,
  sessionStore,
}: OfflineState): Promise<void> {
  const { token } = sessionStore.getState();
  if (token === null) return;
  const entries = await readEntries(appVersion, token).catch(() => []);
  for (const { queryKey, data, updatedAt } of entries) {
    retainOfflineQueries(queryClient, getKeyShopId(queryKey));
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/**
 * Makes AsyncStorage match the query cache, now and after each change. Writes
 * run one at a time and read the cache when they start, so the last one wins.
 */
export function persistOfflineData(state: OfflineState): void {
  const { queryClient, sessionStore } = state;
  let writtenValues = new Map<string, string>();
  let lastWrite = Promise.resolve();
  let isWriteQueued = false;

  async function writeChanges(): Promise<void> {
    isWriteQueued = false;
    try {
      const values = await createValues(state);
      await replaceValues(writtenValues, values);
      writtenValues = values;
    } catch {
      // The app works from memory, and the next change writes every value again.
      writtenValues = new Map();
    }
  }

  function queueWrite(): void {
    if (isWriteQueued) return;
    isWriteQueued = true;
    lastWrite = lastWrite.then(writeChanges);
  }

  function followSession(): void {
    retainOfflineQueries(queryClient, sessionStore.getState().shopId);
    queueWrite();
  }

  queryClient.getQueryCache().subscribe((event) => {
    if (isDataChange(event) && isOfflineKey(event.query.queryKey)) queueWrite();
  });
  sessionStore.subscribe(followSession);
  followSession();
}

function isDataChange(event: QueryCacheNotifyEvent): boolean {
  if (event.type !== 'updated') return event.type === 'removed';
  return event.action.type === 'success' || event.action.type === 'setState';
}

/** The token's digest ties the data to one session without storing the token. */
async function getKeyPrefix(
  appVersion: string,
  token: string,
): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, token);
  return `${NAMESPACE}${appVersion}:${digest}:`;
}

async function listKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

async function readEntries(
  appVersion: string,
  token: string,
): Promise<Entry[]> {
  const keys = await listKeys(await getKeyPrefix(appVersion, token));
  const pairs = await AsyncStorage.multiGet(keys);
  return pairs.map(([, json]) => parseEntry(json ?? ''));
}

/** Returns what AsyncStorage should hold, by key. */
async function createValues({
  appVersion,
  queryClient,
  sessionStore,
}: OfflineState): Promise<Map<string, string>> {
  const { token, shopId } = sessionStore.getState();
  if (token === null) return new Map();
  const jsonByHash = serializeQueries(queryClient, shopId);
  const prefix = await getKeyPrefix(appVersion, token);
  return new Map([...jsonByHash].map(([hash, json]) => [prefix + hash, json]));
}

/** Removes first, so that a new role is never stored beside the old role's bookings. */
async function replaceValues(
  writtenValues: Map<string, string>,
  values: Map<string, string>,
): Promise<void> {
  const storedKeys = await listKeys(NAMESPACE);
  const obsoleteKeys = storedKeys.filter((key) => !values.has(key));
  const changedPairs = [...values].filter(
    ([key, json]) => json !== writtenValues.get(key),
  );
  if (obsoleteKeys.length > 0) await AsyncStorage.multiRemove(obsoleteKeys);
  if (changedPairs.length > 0) await AsyncStorage.multiSet(changedPairs);
}
