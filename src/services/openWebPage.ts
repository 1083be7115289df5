import { openBrowserAsync } from 'expo-web-browser';

import { showToast } from './toast';

/** Opens `url` in the system's browser sheet. */
export function openWebPage(url: string): void {
  // Android rejects when the device has no browser.
  openBrowserAsync(url).catch(() => showToast('We couldn’t open this page in a browser.'));
}
