import NetInfo from '@react-native-community/netinfo';

/** A captive portal answers with HTML; a 5xx comes from our server or its proxy, so the device is online. */
async function isApiResponse(response: Response): Promise<boolean> {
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
