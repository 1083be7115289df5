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
  /** The refresh token of a session that the user has ended but the server has not yet revoked. */
  loadUnrevokedToken(): Promise<string | null>;
  saveUnrevokedToken(refreshToken: string): Promise<void>;
  clearUnrevokedToken(): Promise<void>;
}

const TOKENS_KEY = 'tokens';
const UNREVOKED_TOKEN_KEY = 'unrevoked-token';
// A refresh token restored to a second device would be reused, which revokes its session.
const STORAGE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenStorage: TokenStorage = {
  async loadTokens() {
    const json = await SecureStore.getItemAsync(TOKENS_KEY, STORAGE_OPTIONS);
    return json === null ? null : (JSON.parse(json) as Tokens);
  },
  saveTokens: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), STORAGE_OPTIONS),
  clearTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, STORAGE_OPTIONS),
  loadUnrevokedToken: () => SecureStore.getItemAsync(UNREVOKED_TOKEN_KEY, STORAGE_OPTIONS),
  saveUnrevokedToken: (token) => SecureStore.setItemAsync(UNREVOKED_TOKEN_KEY, token, STORAGE_OPTIONS),
  clearUnrevokedToken: () => SecureStore.deleteItemAsync(UNREVOKED_TOKEN_KEY, STORAGE_OPTIONS),
};
