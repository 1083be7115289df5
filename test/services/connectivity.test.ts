import NetInfo from '@react-native-community/netinfo';

import { subscribeToConnectivity } from '../../src/services/connectivity';

const API_URL = 'https://api.example.com';

function getConfiguration(listener = jest.fn()) {
  subscribeToConnectivity(API_URL, listener);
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

it('reports online when the API answers on a network that Android has not validated', async () => {
  const listener = jest.fn();
  const { reachabilityTest } = getConfiguration(listener);
  (NetInfo.addEventListener as jest.Mock).mock.lastCall[0]({ isConnected: true, isInternetReachable: false });

  await reachabilityTest?.(new Response('{}', { headers: { 'Content-Type': 'application/json' } }));

  expect(listener).toHaveBeenLastCalledWith(true);
});
