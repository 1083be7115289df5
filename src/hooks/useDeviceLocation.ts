import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { useRef, useState } from 'react';
import type { ProfileLocation } from '../services/api/types';
import { useLazyListLocationsQuery } from '../store/api/locationEndpoints';

type DeviceLocationStatus = 'idle' | 'locating' | 'denied' | 'failed';

interface LookupResult {
  status: DeviceLocationStatus;
  location?: ProfileLocation;
}

interface DeviceLocation {
  status: DeviceLocationStatus;
  requestLocation: () => Promise<void>;
  /** Discards the pending request's result, so that it cannot replace newer input. */
  cancelRequest: () => void;
}

/** Two decimals are about 1 km, the most precise position that leaves the device. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

export function useDeviceLocation(onLocate: (location: ProfileLocation) => void): DeviceLocation {
  const [status, setStatus] = useState<DeviceLocationStatus>('idle');
  const [listLocations] = useLazyListLocationsQuery();
  const latestRequestId = useRef(0);

  async function findNearestCity(): Promise<LookupResult> {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) {
      return { status: 'denied' };
    }
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
    const coordinates = { lat: roundCoordinate(coords.latitude), lng: roundCoordinate(coords.longitude) };
    const [city] = await listLocations(coordinates).unwrap();
    return city ? { status: 'idle', location: { label: city.label, ...coordinates } } : { status: 'failed' };
  }

  async function requestLocation(): Promise<void> {
    latestRequestId.current += 1;
    const requestId = latestRequestId.current;
    setStatus('locating');
    const result = await findNearestCity().catch((): LookupResult => ({ status: 'failed' }));
    if (requestId !== latestRequestId.current) {
      return;
    }
    setStatus(result.status);
    if (result.location) {
      onLocate(result.location);
    }
  }

  function cancelRequest(): void {
    latestRequestId.current += 1;
    setStatus('idle');
  }

  return { status, requestLocation, cancelRequest };
}
