import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileSharer {
  /** Opens the system share sheet, and resolves when it closes. No copy of the file remains in the app. */
  shareJsonFile(fileName: string, json: string): Promise<void>;
}

export const nativeFileSharer: FileSharer = {
  async shareJsonFile(fileName, json) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    try {
      file.write(json);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    } finally {
      file.delete();
    }
  },
};
