import type { TokenStore } from '../../src/services/token-store';

const KEY = 'token';

export const browserTokenStore: TokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (secret) => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY),
};
