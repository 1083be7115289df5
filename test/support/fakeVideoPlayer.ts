import { EventEmitter } from 'node:events';

/** What the mocked `useVideoPlayer` returns. A test raises expo-video's events with `emit`. */
export class FakeVideoPlayer {
  status = 'readyToPlay';
  playing = false;
  currentTime = 0;
  duration = 0;
  play = jest.fn(() => this.setPlaying(true));
  pause = jest.fn(() => this.setPlaying(false));
  replaceAsync = jest.fn(async () => undefined);

  private readonly events = new EventEmitter();

  addListener(eventName: string, listener: (payload: unknown) => void) {
    this.events.on(eventName, listener);
    return { remove: () => void this.events.off(eventName, listener) };
  }

  emit(eventName: string, payload?: unknown) {
    this.events.emit(eventName, payload);
  }

  private setPlaying(isPlaying: boolean) {
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }
}

/** The `ref` of every mocked `VideoView`. */
export const fakeVideoView = { exitFullscreen: jest.fn(async () => undefined) };
