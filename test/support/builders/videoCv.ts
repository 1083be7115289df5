import type { VideoCv } from '../../../src/services/api/types';
import { createId } from './ids';
import { getRelativeTimestamp } from './timestamps';

export function buildVideoCv(overrides: Partial<VideoCv> = {}): VideoCv {
  return {
    id: createId('video'),
    state: 'ready',
    sizeBytes: 1000,
    uploadedBytes: 1000,
    durationSec: 45,
    createdAt: getRelativeTimestamp(-1),
    playbackUrl: 'https://api.example.com/media/video.mp4',
    ...overrides,
  };
}
