import { pipeline } from 'node:stream/promises';
import { Router, type Request, type Response } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { HttpError, NotFoundError } from '../http/errors.ts';
import { verifyPlaybackUrl, type PlaybackUrlDependencies } from './playback-url.ts';
import { findPlayableStorageKey } from './repository.ts';
import type { ByteRange } from './video-storage.ts';

/** Sets the status and Content-Range. As RFC 9110 allows, a malformed or multiple range gets the whole file. */
function negotiateRange(request: Request, response: Response, sizeBytes: number): ByteRange {
  const ranges = request.range(sizeBytes, { combine: true });
  if (ranges === -1) {
    response.set('Content-Range', `bytes */${sizeBytes}`);
    throw new HttpError(
      416,
      'range_not_satisfiable',
      `Range must start within the video's ${sizeBytes} bytes`,
    );
  }
  if (!Array.isArray(ranges) || ranges.type !== 'bytes' || ranges.length > 1)
    return { start: 0, end: sizeBytes - 1 };

  const [{ start, end }] = ranges;
  response.status(206).set('Content-Range', `bytes ${start}-${end}/${sizeBytes}`);
  return { start, end };
}

/** A player closes the connection whenever it seeks. */
function ignorePrematureClose(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
}

export function createPlaybackRouter(
  dependencies: Pick<Dependencies, 'database' | 'videoStorage'> & PlaybackUrlDependencies,
): Router {
  const { database, videoStorage } = dependencies;
  const router = Router();

  router.get('/media/video-cv/:id', async (request, response) => {
    const { id } = request.params;
    verifyPlaybackUrl(dependencies, id, request.query);
    const storageKey = await findPlayableStorageKey(database, id);
    if (!storageKey) throw new NotFoundError('video_cv_not_found', `No ready video CV has id ${id}`);

    const range = negotiateRange(request, response, await videoStorage.getFileSize(storageKey));
    const content = await videoStorage.readFile(storageKey, range);
    response.set({
      'Content-Type': 'video/mp4',
      'Content-Length': String(range.end - range.start + 1),
      'Accept-Ranges': 'bytes',
      // The back office plays the video in a page of another origin.
      'Cross-Origin-Resource-Policy': 'cross-origin',
    });
    await pipeline(content, response).catch(ignorePrematureClose);
  });

  return router;
}
