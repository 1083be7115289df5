import * as SecureStore from 'expo-secure-store';

export interface Tokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  loadTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}

const STORAGE_KEY = 'tokens';
// A refresh token restored to a second device would be reused, which revokes its session.
const STORAGE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenStorage: TokenStorage = {
  async loadTokens() {
    const json = await SecureStore.getItemAsync(STORAGE_KEY, STORAGE_OPTIONS);
    return json === null ? null : (JSON.parse(json) as Tokens);
  },
  saveTokens: (tokens) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), STORAGE_OPTIONS),
  clearTokens: () => SecureStore.deleteItemAsync(STORAGE_KEY, STORAGE_OPTIONS),
};
