import * as Haptics from 'expo-haptics';

import { createNativeServices } from '../../src/services/nativeServices';

jest.mock('expo-haptics');
jest.mock('expo-secure-store', () => {
  const valuesByKey = new Map();
  return {
    getItemAsync: async (key: string) => valuesByKey.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => valuesByKey.set(key, value),
    deleteItemAsync: async (key: string) => valuesByKey.delete(key),
  };
});

const API_URL = 'https://api.example.com';

it('removes a trailing slash from the API URL', () => {
  expect(createNativeServices(`${API_URL}/`).apiUrl).toBe(API_URL);
});

it.each([
  ['playSelection', Haptics.selectionAsync],
  ['playImpact', Haptics.impactAsync],
  ['playSuccess', Haptics.notificationAsync],
] as const)('plays the system haptic for %s', (method, nativeFunction) => {
  createNativeServices(API_URL).haptics[method]();

  expect(nativeFunction).toHaveBeenCalledTimes(1);
});

describe('the token storage', () => {
  const tokens = { userId: 'user', accessToken: 'access', refreshToken: 'refresh' };
  const { tokenStorage } = createNativeServices(API_URL);

  it('loads the tokens that it saved', async () => {
    await tokenStorage.saveTokens(tokens);

    expect(await tokenStorage.loadTokens()).toEqual(tokens);
  });

  it('loads null after it is cleared', async () => {
    await tokenStorage.saveTokens(tokens);

    await tokenStorage.clearTokens();

    expect(await tokenStorage.loadTokens()).toBeNull();
  });
});
