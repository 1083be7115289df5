import AsyncStorage from '@react-native-async-storage/async-storage';
import type { NotificationPermissions } from '../src/services/notificationPermissions';
import type { PushListener, PushMessage, PushService } from '../src/services/pushService';
import type { Services } from '../src/services/services';
import { devSettings } from './settings';
import { STORAGE_KEYS } from './storageKeys';

const RECONNECT_DELAY_MS = 2000;

export type PushPermissions = NotificationPermissions & Pick<PushService, 'requestPermission'>;
export type DevServices = Services & { pushService: FakePushService };

function addListener(listeners: Set<PushListener>, listener: PushListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Has a fixed token, and receives its messages from the development server's push relay. */
export class FakePushService implements PushService {
  private readonly receiveListeners = new Set<PushListener>();
  private readonly tapListeners = new Set<PushListener>();
  private unhandledTap: PushMessage | null = null;

  constructor(private readonly permissions: PushPermissions) {}

  requestPermission(): Promise<boolean> {
    return this.permissions.requestPermission();
  }

  async getToken(): Promise<string> {
    return devSettings.pushToken;
  }

  onReceive(listener: PushListener): () => void {
    return addListener(this.receiveListeners, listener);
  }

  onTap(listener: PushListener): () => void {
    const message = this.unhandledTap;
    this.unhandledTap = null;
    if (message) listener(message);
    return addListener(this.tapListeners, listener);
  }

  /** As on a phone, a message that arrives without permission is discarded. */
  async receiveMessage(message: PushMessage): Promise<void> {
    if ((await this.permissions.getStatus()) !== 'granted') return;
    this.receiveListeners.forEach((listener) => listener(message));
  }

  /** A tap without a listener is a cold start: the first listener gets it. */
  tapMessage(message: PushMessage): void {
    if (this.tapListeners.size === 0) this.unhandledTap = message;
    this.tapListeners.forEach((listener) => listener(message));
  }

  /** Makes the next launch behave as if a tap on `message` had started it. */
  saveLaunchMessage(message: PushMessage): Promise<void> {
    return AsyncStorage.setItem(STORAGE_KEYS.launchMessage, JSON.stringify(message));
  }

  async tapLaunchMessage(): Promise<void> {
    const json = await AsyncStorage.getItem(STORAGE_KEYS.launchMessage);
    await AsyncStorage.removeItem(STORAGE_KEYS.launchMessage);
    if (json) this.tapMessage(JSON.parse(json));
  }

  /** Runs until the app ends. The relay holds each request open until it has a message. */
  async listenToRelay(): Promise<never> {
    for (;;) {
      try {
        const response = await fetch(`${devSettings.apiUrl}/dev/push/${devSettings.pushToken}`, {
          method: 'POST',
        });
        const { items }: { items: PushMessage[] } = await response.json();
        for (const { title, body, data } of items) await this.receiveMessage({ title, body, data });
      } catch {
        await new Promise((resolve) => setTimeout(resolve, RECONNECT_DELAY_MS));
      }
    }
  }
}
