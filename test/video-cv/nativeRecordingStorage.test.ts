import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { nativeRecordingStorage } from '../../src/services/recordingStorage';

jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

function createCameraFile() {
  const file = new File(Paths.cache, 'take.mov');
  file.write('12345');
  return file.uri;
}

afterEach(() => nativeRecordingStorage.deleteAllFiles());

it('returns the saved file’s name and size', async () => {
  expect(await nativeRecordingStorage.saveFile(createCameraFile())).toEqual({
    fileName: 'take.mov',
    sizeBytes: 5,
  });
});

it('moves the file from the cache to the document directory', async () => {
  const temporaryUri = createCameraFile();

  const { fileName } = await nativeRecordingStorage.saveFile(temporaryUri);

  expect(new File(temporaryUri).exists).toBe(false);
  expect(nativeRecordingStorage.hasFile(fileName)).toBe(true);
  expect(nativeRecordingStorage.getFileUri(fileName)).toContain(Paths.document.uri);
});

it('excludes the directory of the saved file from backups, on iOS only', async () => {
  const { fileName } = await nativeRecordingStorage.saveFile(createCameraFile());

  const directoryUri = new File(nativeRecordingStorage.getFileUri(fileName)).parentDirectory.uri;
  const excludedUris = jest
    .mocked(BlobUtil.ios.excludeFromBackupKey)
    .mock.calls.map(([path]) => `file://${path}`);
  expect(excludedUris).toEqual(Platform.OS === 'ios' ? [directoryUri] : []);
});

it('deletes every saved file', async () => {
  const { fileName } = await nativeRecordingStorage.saveFile(createCameraFile());

  nativeRecordingStorage.deleteAllFiles();

  expect(nativeRecordingStorage.hasFile(fileName)).toBe(false);
});

it('accepts a deletion before the first recording', () => {
  expect(() => nativeRecordingStorage.deleteAllFiles()).not.toThrow();
});
