import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import type { TokenStorage } from '@/services/dependencies';

const SHOP_ID_KEY = 'current-shop-id';

export interface SessionState {
  token: string | null;
  shopId: string | null;
  restoreSession: () => Promise<void>;
  startSession: (token: string) => Promise<void>;
  endSession: () => Promise<void>;
  /** Null returns to Shop picker. */
  selectShop: (shopId: string | null) => void;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(tokenStorage: TokenStorage): SessionStore {
  return createStore<SessionState>((set, get) => ({
    token: null,
    shopId: null,

    async restoreSession() {
      // An unreadable keystore, as after a restore to a new phone, means signed out.
      const token = await tokenStorage.readToken().catch(() => null);
      const shopId = await AsyncStorage.getItem(SHOP_ID_KEY).catch(() => null);
      set({ token });
      get().selectShop(token === null ? null : shopId);
    },

    async startSession(token) {
      await tokenStorage.writeToken(token);
      set({ token });
    },

    async endSession() {
      set({ token: null });
      get().selectShop(null);
      await tokenStorage.deleteToken();
    },

    selectShop(shopId) {
      set({ shopId });
      const write =
        shopId === null
          ? AsyncStorage.removeItem(SHOP_ID_KEY)
          : AsyncStorage.setItem(SHOP_ID_KEY, shopId);
      // A failed write only changes where the next launch starts.
      void Promise.allSettled([write]);
    },
  }));
}
