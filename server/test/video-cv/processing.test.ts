import { BufferSource, Input, MP4 } from 'mediabunny';
import { describe, expect, it } from 'vitest';
import { requestAs } from '../support/client.ts';
import { runTasks, videoStorage } from '../support/server.ts';
import {
  getSignedUrl,
  getVideo,
  listVideos,
  postCompletion,
  putChunk,
  readSample,
  RECORDING,
  startUpload,
  uploadAndProcessVideo,
  uploadReadyVideo,
  uploadVideo,
} from '../support/videos.ts';
import { user } from './setup.ts';

async function downloadVideo(id: string): Promise<Buffer> {
  const { playbackUrl } = await getVideo(user, id);
  return (await getSignedUrl(playbackUrl).expect(200)).body;
}

async function remuxSample(fileName: string) {
  const { id } = await uploadReadyVideo(user, readSample(fileName));
  return downloadVideo(id);
}

function openMp4(content: Buffer) {
  return new Input({ source: new BufferSource(content), formats: [MP4] });
}

async function getProfileVideoId() {
  return (await requestAs(user).get('/me/profile')).body.videoCvId;
}

describe('remuxing', () => {
  it('puts the index before the media', async () => {
    const content = await remuxSample('recording.mp4');

    expect(content.toString('latin1').match(/moov|mdat/g)).toEqual(['moov', 'mdat']);
  });

  it('keeps the video and audio tracks', async () => {
    const tracks = await openMp4(await remuxSample('recording.mp4')).getTracks();

    expect(tracks.map((track) => track.type)).toEqual(['video', 'audio']);
  });

  it('keeps the rotation of a portrait recording', async () => {
    const track = await openMp4(await remuxSample('portrait-with-location.mov')).getPrimaryVideoTrack();

    expect(await track?.getRotation()).toBe(270);
  });

  it.each([
    ['portrait-with-location.mov', '+51.5074'],
    ['recording.mp4', 'loci'],
  ])('removes the location from %s', async (fileName, locationTag) => {
    expect(readSample(fileName).includes(locationTag)).toBe(true);
    expect((await remuxSample(fileName)).includes(locationTag)).toBe(false);
  });

  it('gives the same media for many chunks as for one', async () => {
    const getMedia = (content: Buffer) => content.subarray(content.indexOf('mdat'));
    const expected = await remuxSample('recording.mp4');
    const id = await startUpload(user);

    for (let offset = 0; offset < RECORDING.length; offset += 999) {
      await putChunk(user, id, offset, RECORDING.subarray(offset, offset + 999)).expect(200);
    }
    await postCompletion(user, id);
    await runTasks();

    expect(getMedia(await downloadVideo(id))).toEqual(getMedia(expected));
  });
});

describe('validation', () => {
  it('replaces the declared duration with the measured one', async () => {
    expect((await uploadReadyVideo(user)).durationSec).toBe(2);
  });

  it('accepts 61 seconds as 60', async () => {
    expect(await uploadAndProcessVideo(user, readSample('61-seconds.mp4'))).toMatchObject({
      state: 'ready',
      durationSec: 60,
    });
  });

  it.each([
    ['62 seconds', 'too_long', readSample('62-seconds.mp4')],
    ['text', 'not_a_video', Buffer.from('<html>This is not a video</html>')],
    ['audio alone', 'not_a_video', readSample('audio-only.mp4')],
    [
      'an unsupported audio codec',
      'not_a_video',
      Buffer.from(RECORDING.toString('latin1').replace(/mp4a|esds/g, 'zzzz'), 'latin1'),
    ],
    ['another container', 'not_a_video', readSample('matroska.mkv')],
    ['a file without its index', 'not_a_video', RECORDING.subarray(0, 4000)],
    ['a file without its last frames', 'not_a_video', readSample('61-seconds.mp4').subarray(0, -200)],
  ])('rejects %s as %s', async (_description, failureReason, content) => {
    expect(await uploadAndProcessVideo(user, content)).toMatchObject({ state: 'failed', failureReason });
  });

  it('deletes the chunks of a rejected file', async () => {
    await uploadAndProcessVideo(user, readSample('62-seconds.mp4'));

    expect(videoStorage.listKeys(user.id)).toEqual([]);
  });
});

describe('replacement', () => {
  it('keeps the old video while the new one is processing', async () => {
    const oldVideo = await uploadReadyVideo(user);

    await uploadVideo(user);

    expect(await getProfileVideoId()).toBe(oldVideo.id);
  });

  it('keeps the old video when the new one is rejected', async () => {
    const oldVideo = await uploadReadyVideo(user);

    await uploadAndProcessVideo(user, readSample('62-seconds.mp4'));

    expect((await getSignedUrl(oldVideo.playbackUrl)).status).toBe(200);
  });

  it('keeps only the new video once it is ready', async () => {
    await uploadReadyVideo(user);

    const newVideo = await uploadReadyVideo(user);

    expect(await getProfileVideoId()).toBe(newVideo.id);
    expect(videoStorage.listKeys(user.id)).toEqual([expect.stringContaining(newVideo.id)]);
  });

  it('keeps an upload that started later', async () => {
    const firstId = await uploadVideo(user);
    const secondId = await startUpload(user);

    await runTasks();

    expect(await listVideos(user)).toMatchObject([
      { id: secondId, state: 'uploading' },
      { id: firstId, state: 'ready' },
    ]);
  });
});

describe('DELETE /video-cv/:id', () => {
  it('removes the video and its file', async () => {
    const video = await uploadReadyVideo(user);

    await requestAs(user).delete(`/video-cv/${video.id}`).expect(204);
    await runTasks();

    expect(await getProfileVideoId()).toBeNull();
    expect(videoStorage.listKeys(user.id)).toEqual([]);
  });
});
