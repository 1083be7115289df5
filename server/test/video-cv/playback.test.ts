import { beforeEach, expect, it } from 'vitest';
import type { Schemas } from '../../src/api/types.ts';
import { HOUR_MS } from '../../src/clock.ts';
import { requestAs } from '../support/client.ts';
import { clock } from '../support/server.ts';
import { createUser } from '../support/users.ts';
import { getSignedUrl, uploadReadyVideo } from '../support/videos.ts';
import { user } from './setup.ts';

let video: Schemas['VideoCv'];

beforeEach(async () => {
  video = await uploadReadyVideo(user);
});

it('serves the whole video without an access token', async () => {
  expect(await getSignedUrl(video.playbackUrl)).toMatchObject({
    status: 200,
    type: 'video/mp4',
    headers: { 'accept-ranges': 'bytes' },
  });
});

it('serves a range', async () => {
  const { body: content } = await getSignedUrl(video.playbackUrl);

  const response = await getSignedUrl(video.playbackUrl).set('Range', 'bytes=100-199').expect(206);

  expect(response.headers['content-range']).toBe(`bytes 100-199/${content.length}`);
  expect(response.body).toEqual(content.subarray(100, 200));
});

it('returns 416 for a range beyond the end', async () => {
  expect((await getSignedUrl(video.playbackUrl).set('Range', 'bytes=999999-')).status).toBe(416);
});

it.each([
  ['a later expiry', 'expires=', 'expires=9'],
  ['an altered signature', 'signature=', 'signature=A'],
  ['no signature', 'signature=', 'other='],
])('returns 403 for %s', async (_description, original, replacement) => {
  const response = await getSignedUrl(video.playbackUrl?.replace(original, replacement));

  expect(response.body).toMatchObject({ status: 403, code: 'invalid_signature' });
});

it("returns 403 for another video's signature", async () => {
  const otherVideo = await uploadReadyVideo(await createUser());

  expect((await getSignedUrl(video.playbackUrl?.replace(video.id, otherVideo.id))).status).toBe(403);
});

it('returns 403 after an hour', async () => {
  clock.advance(HOUR_MS);

  expect((await getSignedUrl(video.playbackUrl)).body).toMatchObject({ status: 403, code: 'url_expired' });
});

it('returns 404 as soon as the account is deleted', async () => {
  await requestAs(user).delete('/me');

  expect((await getSignedUrl(video.playbackUrl)).status).toBe(404);
});
