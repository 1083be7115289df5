import { File, Paths } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';

import { type ChunkRequest, nativeChunkUploader } from '../../src/services/chunkUploader';
import { flushPromises } from '../support/flushPromises';

const CHUNK_URL = 'https://api.example.com/video-cv/1/chunk';
const HEADERS = { 'Upload-Offset': '100' };

/** Like the library's, only this promise has `uploadProgress` and `cancel`. */
function createTask() {
  let resolveTask = (_response: object) => {};
  let rejectTask = (_error: Error) => {};
  const promise = new Promise<object>((resolve, reject) => {
    resolveTask = resolve;
    rejectTask = reject;
  });
  return Object.assign(promise, {
    uploadProgress: jest.fn((_listener: (sentBytes: number, totalBytes: number) => void) => promise),
    cancel: jest.fn(() => rejectTask(new Error('canceled'))),
    sendResponse: (status: number, text: string) =>
      resolveTask({ info: () => ({ status }), text: () => text }),
    dropConnection: () => rejectTask(new Error('The network connection was lost')),
  });
}

async function startUpload(overrides?: Partial<ChunkRequest>) {
  const task = createTask();
  const sendRequest = jest.fn(() => task);
  const sliceFile = jest.mocked(BlobUtil.fs.slice);
  (BlobUtil.config as jest.Mock).mockReturnValue({ fetch: sendRequest });
  jest.mocked(BlobUtil.wrap).mockImplementation((path) => `wrapped:${path}`);
  sliceFile.mockImplementation(async (_sourcePath, path) =>
    new File(`file://${encodeURI(path)}`).write('bytes'),
  );

  const result = nativeChunkUploader.uploadChunk({
    url: CHUNK_URL,
    headers: HEADERS,
    fileUri: new File(Paths.document, 'first take.mov').uri,
    startOffset: 100,
    endOffset: 200,
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  });
  await flushPromises();
  return { task, sendRequest, result, chunkPath: sliceFile.mock.calls[0][1] };
}

it('slices the byte range from a plain, decoded path', async () => {
  const { chunkPath } = await startUpload();

  expect(BlobUtil.fs.slice).toHaveBeenCalledWith(
    expect.stringMatching(/^\/.*first take\.mov$/),
    chunkPath,
    100,
    200,
  );
});

it('sends the slice as the request body', async () => {
  const { sendRequest, chunkPath } = await startUpload();

  expect(sendRequest).toHaveBeenCalledWith('PUT', CHUNK_URL, HEADERS, `wrapped:${chunkPath}`);
});

it('resolves with the status and body of an error response', async () => {
  const { task, result } = await startUpload();

  task.sendResponse(401, '{"code":"invalid_token"}');

  expect(await result).toEqual({ status: 401, bodyText: '{"code":"invalid_token"}' });
});

it('reports progress within the chunk', async () => {
  const onProgress = jest.fn();
  const { task } = await startUpload({ onProgress });

  task.uploadProgress.mock.calls[0][0](40, 100);

  expect(onProgress).toHaveBeenCalledWith(40);
});

it('rejects with a network error when the connection drops', async () => {
  const { task, result } = await startUpload();

  task.dropConnection();

  await expect(result).rejects.toMatchObject({ kind: 'network' });
});

it('cancels the request when the signal aborts', async () => {
  const controller = new AbortController();
  const { result } = await startUpload({ signal: controller.signal });

  controller.abort();

  await expect(result).rejects.toThrow('canceled');
});

it('rejects with a network error after 30 seconds without progress', async () => {
  const { task, result } = await startUpload();

  jest.advanceTimersByTime(30_000);

  expect(task.cancel).toHaveBeenCalled();
  await expect(result).rejects.toMatchObject({ kind: 'network' });
});

it('does not cancel a slow request that is making progress', async () => {
  const { task } = await startUpload();

  jest.advanceTimersByTime(29_000);
  task.uploadProgress.mock.calls[0][0](40, 100);
  jest.advanceTimersByTime(29_000);

  expect(task.cancel).not.toHaveBeenCalled();
});

it('deletes the slice after the request', async () => {
  const { task, result, chunkPath } = await startUpload();
  const chunkFile = new File(`file://${encodeURI(chunkPath)}`);
  expect(chunkFile.exists).toBe(true);

  task.sendResponse(200, '{}');
  await result;

  expect(chunkFile.exists).toBe(false);
});
