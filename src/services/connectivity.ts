import NetInfo from '@react-native-community/netinfo';

const CAPTIVE_PORTAL_STATUS = 511;

/** A captive portal answers with HTML or 511. Any other 5xx comes from our server or its proxy. */
async function isApiResponse(response: Response): Promise<boolean> {
  if (response.status === CAPTIVE_PORTAL_STATUS) return false;
  return response.status >= 500 || (response.headers.get('content-type') ?? '').includes('json');
}

/** Reports whether the API at `apiUrl` is reachable. Returns the unsubscribe function. */
export function subscribeToConnectivity(apiUrl: string, listener: (isOnline: boolean) => void): () => void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: isApiResponse,
    useNativeReachability: false,
  });

  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // null means unknown, and a request is then worth attempting.
    listener(isConnected !== false && isInternetReachable !== false);
  });
}
