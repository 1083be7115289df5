import { nativePosterGenerator } from '../../src/services/posterGenerator';
import { FakeVideoPlayer } from '../support/fakeVideoPlayer';
import { flushPromises } from '../support/flushPromises';

const VIDEO_URL = 'https://api.example.com/media/video';
const THUMBNAIL = { width: 360, height: 640 };

const mockPlayer = Object.assign(new FakeVideoPlayer(), {
  duration: 45,
  generateThumbnailsAsync: jest.fn(async () => [THUMBNAIL]),
  release: jest.fn(),
});

jest.mock('expo-video', () => ({ createVideoPlayer: () => mockPlayer }));

it('extracts the frame at one second, once the video has loaded', async () => {
  const poster = nativePosterGenerator.generatePoster(VIDEO_URL);
  await flushPromises();
  expect(mockPlayer.replaceAsync).toHaveBeenCalledWith(VIDEO_URL);
  expect(mockPlayer.generateThumbnailsAsync).not.toHaveBeenCalled();

  mockPlayer.emit('statusChange', { status: 'readyToPlay' });

  expect(await poster).toBe(THUMBNAIL);
  expect(mockPlayer.generateThumbnailsAsync).toHaveBeenCalledWith([1], { maxWidth: 360 });
});

it('releases the player when the video fails to load', async () => {
  const poster = nativePosterGenerator.generatePoster(VIDEO_URL);

  mockPlayer.emit('statusChange', { status: 'error', error: { message: 'HTTP 403' } });

  await expect(poster).rejects.toThrow('HTTP 403');
  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
});
