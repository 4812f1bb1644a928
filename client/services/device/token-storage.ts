import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { TokenStorage } from '../dependencies';

const TOKEN_KEY = 'session-token';

export const tokenStorage: TokenStorage = {
  readToken: () => getItemAsync(TOKEN_KEY),
  writeToken: (token) => setItemAsync(TOKEN_KEY, token),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
