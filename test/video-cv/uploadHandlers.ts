import type { VideoCv } from '../../src/services/api/types';
import { buildProblem, buildVideoCv, type FakeApi, throwNetworkError } from '../support';
import { RECORDING_BYTES } from '../support/fakeVideoServices';

export const MIDPOINT_OFFSET = RECORDING_BYTES / 2;

type ChunkFault = 'lostRequest' | 'lostResponse' | 'duplicateRequest';

/** Adds the upload operations to `api`, with the server's offset rule. */
export function addUploadHandlers(api: FakeApi) {
  let midpointFault: ChunkFault | undefined;
  const findVideo = (id: string) => api.data.videoCvs.find((video) => video.id === id);

  api.setHandler('POST /video-cv', ({ body }) => {
    const video = buildVideoCv({ ...body, state: 'uploading', uploadedBytes: 0, playbackUrl: undefined });
    api.data.videoCvs.unshift(video);
    return { id: video.id, uploadUrl: `https://api.example.com/video-cv/${video.id}/chunk` };
  });

  api.setHandler('PUT /video-cv/{id}/chunk', ({ params, query }) => {
    const video = findVideo(params.id);
    if (!video) return buildProblem(404, 'video_cv_not_found');
    if (Number(query.offset) !== video.uploadedBytes) return buildProblem(409, 'offset_mismatch');

    const fault = video.uploadedBytes === MIDPOINT_OFFSET ? midpointFault : undefined;
    if (fault) midpointFault = undefined;
    if (fault === 'lostRequest') throwNetworkError();
    video.uploadedBytes += Number(query.sizeBytes);
    if (fault === 'lostResponse') throwNetworkError();
    return fault === 'duplicateRequest' ? buildProblem(409, 'offset_mismatch') : video;
  });

  api.setHandler('POST /video-cv/{id}/complete', ({ params }) => {
    const video = findVideo(params.id);
    if (!video) return buildProblem(404, 'video_cv_not_found');
    if (video.uploadedBytes !== video.sizeBytes) return buildProblem(409, 'upload_incomplete');
    if (video.state === 'uploading') video.state = 'processing';
    return video;
  });

  return {
    /** Applies `fault` once, to the chunk that starts at 50%. */
    setMidpointFault: (fault: ChunkFault) => void (midpointFault = fault),
    getSentOffsetsMib: () =>
      api.getRequests('PUT /video-cv/{id}/chunk').map(({ query }) => Number(query.offset) / 1024 ** 2),
    finishProcessing() {
      const [video] = api.data.videoCvs;
      api.data.videoCvs = [
        { ...video, state: 'ready', playbackUrl: `https://api.example.com/media/${video.id}` },
      ];
    },
    failProcessing(failureReason: VideoCv['failureReason']) {
      Object.assign(api.data.videoCvs[0], { state: 'failed', failureReason });
    },
  };
}
