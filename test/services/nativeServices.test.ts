import NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';

import { subscribeToConnectivity } from '../../src/services/connectivity';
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

describe('connectivity', () => {
  function getConfiguration() {
    subscribeToConnectivity(API_URL, jest.fn());
    return jest.mocked(NetInfo.configure).mock.calls[0][0];
  }

  it('checks reachability against our own server', () => {
    expect(getConfiguration().reachabilityUrl).toBe(`${API_URL}/health`);
  });

  it.each([
    [200, 'application/json', true],
    [503, 'application/problem+json', true],
    [502, 'text/html', true],
    [200, 'text/html', false],
    [511, 'text/html', false],
  ])('reads status %d with %s as reachable: %s', async (status, contentType, isReachable) => {
    const response = new Response('', { status, headers: { 'Content-Type': contentType } });

    expect(await getConfiguration().reachabilityTest?.(response)).toBe(isReachable);
  });

  it.each([
    [{ isConnected: true, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('reports %j as online: %s', (networkState, isOnline) => {
    const listener = jest.fn();
    subscribeToConnectivity(API_URL, listener);

    (NetInfo.addEventListener as jest.Mock).mock.lastCall[0](networkState);

    expect(listener).toHaveBeenLastCalledWith(isOnline);
  });
});
