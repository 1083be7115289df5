import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

export interface RecordingFile {
  /** Not a path, because iOS moves the app's container during an update. */
  fileName: string;
  sizeBytes: number;
}

export interface RecordingStorage {
  /** Moves the camera's file out of the cache, which the system can purge, to a directory that it does not back up. */
  saveFile(temporaryUri: string): Promise<RecordingFile>;
  getFileUri(fileName: string): string;
  hasFile(fileName: string): boolean;
  deleteAllFiles(): void;
}

function getDirectory(): Directory {
  return new Directory(Paths.document, 'recordings');
}

/** Android needs no call, because app.json turns its backups off. */
async function excludeFromBackups({ uri }: Directory): Promise<void> {
  // The library prefixes `file://` and parses the result as a URL, so the path stays percent-encoded.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(uri.replace('file://', ''));
}

export const nativeRecordingStorage: RecordingStorage = {
  async saveFile(temporaryUri) {
    const file = new File(temporaryUri);
    const recordingFile = { fileName: file.name, sizeBytes: file.size };
    const directory = getDirectory();
    directory.create({ idempotent: true });
    await excludeFromBackups(directory);
    await file.move(directory);
    return recordingFile;
  },
  getFileUri: (fileName) => new File(getDirectory(), fileName).uri,
  hasFile: (fileName) => new File(getDirectory(), fileName).exists,
  deleteAllFiles() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
