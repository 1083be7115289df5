import assert from 'node:assert';
import { readFileSync } from 'node:fs';
import request from 'supertest';
import type { Schemas } from '../../src/api/types.ts';
import { requestAs, type SignedInUser } from './client.ts';
import { app, runTasks } from './server.ts';

/** The samples are test patterns generated with ffmpeg. */
export function readSample(fileName: string) {
  return readFileSync(new URL(`../video-cv/samples/${fileName}`, import.meta.url));
}

/** Two seconds of H.264 and AAC, with a location tag and the index at the end, as a phone records it. */
export const RECORDING = readSample('recording.mp4');

export async function startUpload(user: SignedInUser, sizeBytes = RECORDING.length): Promise<string> {
  const response = await requestAs(user).post('/video-cv').send({ sizeBytes, durationSec: 30 }).expect(201);
  return response.body.id;
}

export function putChunk(user: SignedInUser, id: string, offset: number, content: Buffer) {
  return requestAs(user)
    .put(`/video-cv/${id}/chunk`)
    .set('Upload-Offset', String(offset))
    .type('application/octet-stream')
    .send(content);
}

export function postCompletion(user: SignedInUser, id: string) {
  return requestAs(user).post(`/video-cv/${id}/complete`);
}

export async function getVideo(user: SignedInUser, id: string): Promise<Schemas['VideoCv']> {
  return (await requestAs(user).get(`/video-cv/${id}`).expect(200)).body;
}

export async function listVideos(user: SignedInUser): Promise<Schemas['VideoCv'][]> {
  return (await requestAs(user).get('/video-cv').expect(200)).body.items;
}

export function getSignedUrl(url: string | undefined) {
  assert(url, 'url is undefined');
  const { pathname, search } = new URL(url);
  return request(app).get(pathname + search);
}

/** Uploads `content` and leaves its processing task in the queue. Returns the video's ID. */
export async function uploadVideo(user: SignedInUser, content: Buffer = RECORDING) {
  const id = await startUpload(user, content.length);
  await putChunk(user, id, 0, content).expect(200);
  await postCompletion(user, id).expect(200);
  return id;
}

export async function uploadAndProcessVideo(user: SignedInUser, content: Buffer) {
  const id = await uploadVideo(user, content);
  assert.deepEqual(await runTasks(), []);
  return getVideo(user, id);
}

export async function uploadReadyVideo(user: SignedInUser, content: Buffer = RECORDING) {
  const video = await uploadAndProcessVideo(user, content);
  assert.equal(video.state, 'ready');
  return video;
}
