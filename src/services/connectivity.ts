import NetInfo from '@react-native-community/netinfo';

import { isServerErrorStatus } from './api/parseResponse';

/** A captive portal answers with HTML or 511. */
function isApiResponse(response: Response): boolean {
  if (response.status >= 500) return isServerErrorStatus(response.status);
  return (response.headers.get('content-type') ?? '').includes('json');
}

/** Reports whether the API at `apiUrl` is reachable. Returns the unsubscribe function. */
export function subscribeToConnectivity(apiUrl: string, listener: (isOnline: boolean) => void): () => void {
  async function testResponse(response: Response): Promise<boolean> {
    const isReachable = isApiResponse(response);
    // On Android, each network event carries the system's own verdict, and NetInfo does not emit an unchanged
    // test result after it. A network that blocks Android's validation request would stay offline.
    if (isReachable) listener(true);
    return isReachable;
  }

  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: testResponse,
    useNativeReachability: false,
  });

  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // null means unknown, and a request is then worth attempting.
    listener(isConnected !== false && isInternetReachable !== false);
  });
}

/** iOS reports no network change that happens while the app is in the background. */
export function refreshConnectivity(): void {
  void NetInfo.refresh();
}
