import { requireNativeModule } from 'expo';

/** Implemented in modules/web-storage, because react-native-webview has no such call on Android. */
interface WebStorageModule {
  deleteAllData(): Promise<void>;
}

/** Android only. Deletes every site's localStorage and IndexedDB data. */
export function deleteWebStorage(): Promise<void> {
  return requireNativeModule<WebStorageModule>('WebStorage').deleteAllData();
}
