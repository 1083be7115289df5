import type { TokenStorage } from '../../src/services/tokenStorage';
import { STORAGE_KEYS } from '../storageKeys';

export const browserTokenStorage: TokenStorage = {
  loadTokens: async () => JSON.parse(localStorage.getItem(STORAGE_KEYS.tokens) ?? 'null'),
  saveTokens: async (tokens) => localStorage.setItem(STORAGE_KEYS.tokens, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(STORAGE_KEYS.tokens),
  loadUnrevokedToken: async () => localStorage.getItem(STORAGE_KEYS.unrevokedToken),
  saveUnrevokedToken: async (token) => localStorage.setItem(STORAGE_KEYS.unrevokedToken, token),
  clearUnrevokedToken: async () => localStorage.removeItem(STORAGE_KEYS.unrevokedToken),
};
