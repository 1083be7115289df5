import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileSharer {
  /**
   * Opens the system share sheet, and resolves when it closes. The file remains until the next call or
   * `deleteSharedFiles`, because on Android the receiving app reads it after the sheet has closed.
   */
  shareJsonFile(fileName: string, json: string): Promise<void>;
  deleteSharedFiles(): void;
}

function getDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

function deleteSharedFiles(): void {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}

export const nativeFileSharer: FileSharer = {
  async shareJsonFile(fileName, json) {
    deleteSharedFiles();
    const directory = getDirectory();
    directory.create();
    const file = new File(directory, fileName);
    file.create();
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  deleteSharedFiles,
};
