import type { ImageProps } from 'expo-image';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

/** In the first frame, the speaker is often still looking at the controls. */
const POSTER_TIME_SEC = 1;
const POSTER_WIDTH_PX = 360;

export type Poster = ImageProps['source'];

export interface PosterGenerator {
  /** Extracts one frame from the video at a web or file URL. */
  generatePoster(videoUrl: string): Promise<Poster>;
}

function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(`The video failed to load: ${error?.message}`));
    });
  });
}

export const nativePosterGenerator: PosterGenerator = {
  async generatePoster(videoUrl) {
    const player = createVideoPlayer(null);
    try {
      // iOS generates no thumbnail until the player has loaded its source.
      await Promise.all([waitUntilLoaded(player), player.replaceAsync(videoUrl)]);
      const timeSec = Math.min(POSTER_TIME_SEC, player.duration / 2);
      const [thumbnail] = await player.generateThumbnailsAsync([timeSec], { maxWidth: POSTER_WIDTH_PX });
      return thumbnail;
    } finally {
      player.release();
    }
  },
};
