import type { TokenStore } from '../../core/services';

export const PREVIEW_TOKEN_KEY = 'preview/sessionToken';

export const browserTokenStore: TokenStore = {
  read: async () => localStorage.getItem(PREVIEW_TOKEN_KEY),
  write: async (token) => localStorage.setItem(PREVIEW_TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(PREVIEW_TOKEN_KEY),
};
