import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeFileSharer } from '../../src/services/fileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareFile(fileName: string) {
  await nativeFileSharer.shareJsonFile(fileName, '{}');
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

it('gives the share sheet a file that contains the JSON', async () => {
  let sharedText;
  jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
    sharedText = await new File(uri).text();
  });

  await nativeFileSharer.shareJsonFile('data.json', '{"name":"Zoë"}');

  expect(sharedText).toBe('{"name":"Zoë"}');
});

it('keeps the file for the receiving app after the share sheet closes', async () => {
  const file = await shareFile('data.json');

  expect(file.exists).toBe(true);
});

it('deletes the previous file when another is shared', async () => {
  const previousFile = await shareFile('first.json');

  await shareFile('second.json');

  expect(previousFile.exists).toBe(false);
});

it('deletes the file on deleteSharedFiles', async () => {
  const file = await shareFile('data.json');

  nativeFileSharer.deleteSharedFiles();

  expect(file.exists).toBe(false);
});
