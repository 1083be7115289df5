import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { Poster } from '../services/posterGenerator';

/** Keeps the first poster that loads, because a signed `videoUrl` changes with every response. */
export function useVideoPoster(videoUrl: string | undefined): Poster {
  const { posterGenerator } = useServices();
  const [poster, setPoster] = useState<Poster>();

  useEffect(() => {
    if (poster || videoUrl === undefined) return;
    // The poster is decorative; after a failure, the caller's artwork stays.
    posterGenerator.generatePoster(videoUrl).then(setPoster, () => undefined);
  }, [posterGenerator, poster, videoUrl]);

  return poster;
}
