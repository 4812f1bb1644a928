import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import type { TokenStorage } from '@/services/dependencies';

const SHOP_ID_KEY = 'current-shop-id';

export interface SessionState {
  /** False until the previous launch's session has been read. */
  isRestored: boolean;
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
    isRestored: false,
    token: null,
    shopId: null,

    async restoreSession() {
      try {
        const token = await tokenStorage.readToken();
        const shopId = token && (await AsyncStorage.getItem(SHOP_ID_KEY));
        set({ isRestored: true, token, shopId });
      } catch {
        // An unreadable keystore, as after a restore to a new phone, means signed out.
        set({ isRestored: true });
      }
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
      if (shopId === null) {
        void AsyncStorage.removeItem(SHOP_ID_KEY);
      } else {
        void AsyncStorage.setItem(SHOP_ID_KEY, shopId);
      }
    },
  }));
}
