import { getCalendars } from 'expo-localization';

/** Returns the device's IANA time zone name, if the system reports one. */
export function getDeviceTimeZone(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}
