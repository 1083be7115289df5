import { Directory, File, Paths } from 'expo-file-system';

export interface RecordingFile {
  /** Not a path, because iOS moves the app's container during an update. */
  fileName: string;
  sizeBytes: number;
}

export interface RecordingStorage {
  /** Moves the camera's file out of the cache, which the system can purge. */
  saveFile(temporaryUri: string): Promise<RecordingFile>;
  getFileUri(fileName: string): string;
  hasFile(fileName: string): boolean;
  deleteAllFiles(): void;
}

function getDirectory(): Directory {
  return new Directory(Paths.document, 'recordings');
}

export const nativeRecordingStorage: RecordingStorage = {
  async saveFile(temporaryUri) {
    const file = new File(temporaryUri);
    const recordingFile = { fileName: file.name, sizeBytes: file.size };
    const directory = getDirectory();
    directory.create({ idempotent: true });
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
