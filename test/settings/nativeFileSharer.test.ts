import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeFileSharer } from '../../src/services/fileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('gives the share sheet a file that contains the JSON', async () => {
  let sharedText;
  jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
    sharedText = await new File(uri).text();
  });

  await nativeFileSharer.shareJsonFile('data.json', '{"name":"Zoë"}');

  expect(sharedText).toBe('{"name":"Zoë"}');
});

it('deletes the file when the share sheet closes', async () => {
  await nativeFileSharer.shareJsonFile('data.json', '{}');

  expect(new File(Paths.cache, 'data.json').exists).toBe(false);
});

it('deletes the file when sharing fails', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Sharing failed'));

  await expect(nativeFileSharer.shareJsonFile('data.json', '{}')).rejects.toThrow('Sharing failed');

  expect(new File(Paths.cache, 'data.json').exists).toBe(false);
});
