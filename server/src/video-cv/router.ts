import type { IncomingMessage } from 'node:http';
import { Router } from 'express';
import type { ApiRequest, ApiResponse, Schemas } from '../api/types.ts';
import { HOUR_MS } from '../clock.ts';
import { BadRequestError } from '../http/errors.ts';
import { getIpAddress } from '../http/ip-address.ts';
import { deleteVideoCv } from './deletion-service.ts';
import { createPlaybackUrl, type PlaybackUrlDependencies } from './playback-url.ts';
import type { VideoDependencies } from './processing-service.ts';
import { getVideoCv, listVideoCvs, type VideoCv } from './repository.ts';
import { completeUpload, startUpload, storeChunk } from './upload-service.ts';

const OWNER_URL_LIFETIME_MS = HOUR_MS;

async function* readBody(request: IncomingMessage): AsyncGenerator<Uint8Array> {
  try {
    yield* request.iterator({ destroyOnReturn: false });
  } catch (error) {
    if (!request.readableAborted) throw error;
    throw new BadRequestError('request_aborted', 'The connection closed before the end of request/body');
  } finally {
    // Discards the rest of a rejected chunk, so that the client can finish sending and read the error.
    request.resume();
  }
}

export function createVideoCvRouter(dependencies: VideoDependencies & PlaybackUrlDependencies): Router {
  const { database, publicUrl } = dependencies;
  const router = Router();

  function serialiseVideo(video: VideoCv): Schemas['VideoCv'] {
    const { id, state, sizeBytes, uploadedBytes, durationSec, createdAt, failureReason } = video;
    return {
      id,
      state,
      sizeBytes,
      uploadedBytes,
      durationSec,
      createdAt,
      ...(failureReason && { failureReason }),
      ...(state === 'ready' && { playbackUrl: createPlaybackUrl(dependencies, id, OWNER_URL_LIFETIME_MS) }),
    };
  }

  router.get('/video-cv', async (_request, response: ApiResponse<'listVideoCvs'>) => {
    const videos = await listVideoCvs(database, response.locals.userId);
    response.json({ items: videos.map(serialiseVideo) });
  });

  router.post(
    '/video-cv',
    async (request: ApiRequest<'createVideoCv'>, response: ApiResponse<'createVideoCv'>) => {
      const id = await startUpload(dependencies, response.locals.userId, request.body, getIpAddress(request));
      response.status(201).json({ id, uploadUrl: `${publicUrl}/video-cv/${id}/chunk` });
    },
  );

  router.get(
    '/video-cv/:id',
    async (request: ApiRequest<'getVideoCv'>, response: ApiResponse<'getVideoCv'>) => {
      const reference = { id: request.params.id, userId: response.locals.userId };
      response.json(serialiseVideo(await getVideoCv(database, reference)));
    },
  );

  router.delete(
    '/video-cv/:id',
    async (request: ApiRequest<'deleteVideoCv'>, response: ApiResponse<'deleteVideoCv'>) => {
      await deleteVideoCv(database, { id: request.params.id, userId: response.locals.userId });
      response.sendStatus(204);
    },
  );

  router.put(
    '/video-cv/:id/chunk',
    async (request: ApiRequest<'uploadVideoCvChunk'>, response: ApiResponse<'uploadVideoCvChunk'>) => {
      const reference = { id: request.params.id, userId: response.locals.userId };
      const offset = Number(request.get('Upload-Offset'));
      response.json(serialiseVideo(await storeChunk(dependencies, reference, offset, readBody(request))));
    },
  );

  router.post(
    '/video-cv/:id/complete',
    async (request: ApiRequest<'completeVideoCv'>, response: ApiResponse<'completeVideoCv'>) => {
      const reference = { id: request.params.id, userId: response.locals.userId };
      response.json(serialiseVideo(await completeUpload(dependencies, reference)));
    },
  );

  return router;
}
