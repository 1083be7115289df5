import type { Camera } from './camera';
import type { ChunkUploader } from './chunkUploader';
import type { FileSharer } from './fileSharer';
import type { InAppBrowser } from './inAppBrowser';
import type { PosterGenerator } from './posterGenerator';
import type { RecordingStorage } from './recordingStorage';
import type { Haptics } from './haptics';
import type { NotificationPermissions } from './notificationPermissions';
import type { PushService } from './pushService';
import type { ReminderScheduler } from './reminderScheduler';
import type { TokenStorage } from './tokenStorage';

/** Everything that an entry point or a test supplies to the app. */
export interface Services {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  /** The OAuth redirect URI; the server accepts only an exact match. */
  redirectUri: string;
  tokenStorage: TokenStorage;
  haptics: Haptics;
  pushService: PushService;
  notificationPermissions: NotificationPermissions;
  reminderScheduler: ReminderScheduler;
  fileSharer: FileSharer;
  inAppBrowser: InAppBrowser;
  camera: Camera;
  chunkUploader: ChunkUploader;
  posterGenerator: PosterGenerator;
  recordingStorage: RecordingStorage;
}
