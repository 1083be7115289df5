import assert from 'node:assert';
import { readFileSync } from 'node:fs';
import request from 'supertest';
import type { Schemas } from '../../src/api/types.ts';
import { app, runTasks } from './server.ts';
import type { TestUser } from './users.ts';

type Uploader = Pick<TestUser, 'authHeaders'>;

/** The samples are test patterns generated with ffmpeg. */
export function readSample(fileName: string) {
  return readFileSync(new URL(`../video-cv/samples/${fileName}`, import.meta.url));
}

/** Two seconds of H.264 and AAC, with a location tag and the index at the end, as a phone records it. */
export const RECORDING = readSample('recording.mp4');

export async function startUpload(user: Uploader, sizeBytes = RECORDING.length): Promise<string> {
  const response = await request(app)
    .post('/video-cv')
    .set(user.authHeaders)
    .send({ sizeBytes, durationSec: 30 })
    .expect(201);
  return response.body.id;
}

export function putChunk(user: Uploader, id: string, offset: number, content: Buffer) {
  return request(app)
    .put(`/video-cv/${id}/chunk`)
    .set({ ...user.authHeaders, 'Upload-Offset': String(offset) })
    .type('application/octet-stream')
    .send(content);
}

export function postCompletion(user: Uploader, id: string) {
  return request(app).post(`/video-cv/${id}/complete`).set(user.authHeaders);
}

export async function getVideo(user: Uploader, id: string): Promise<Schemas['VideoCv']> {
  return (await request(app).get(`/video-cv/${id}`).set(user.authHeaders).expect(200)).body;
}

export async function listVideos(user: Uploader): Promise<Schemas['VideoCv'][]> {
  return (await request(app).get('/video-cv').set(user.authHeaders).expect(200)).body.items;
}

export function getSignedUrl(url: string | undefined) {
  assert(url, 'url is undefined');
  const { pathname, search } = new URL(url);
  return request(app).get(pathname + search);
}

/** Uploads `content` and leaves its processing task in the queue. Returns the video's ID. */
export async function uploadVideo(user: Uploader, content: Buffer = RECORDING) {
  const id = await startUpload(user, content.length);
  await putChunk(user, id, 0, content).expect(200);
  await postCompletion(user, id).expect(200);
  return id;
}

export async function uploadAndProcessVideo(user: Uploader, content: Buffer) {
  const id = await uploadVideo(user, content);
  assert.deepEqual(await runTasks(), []);
  return getVideo(user, id);
}

export async function uploadReadyVideo(user: Uploader, content: Buffer = RECORDING) {
  const video = await uploadAndProcessVideo(user, content);
  assert.equal(video.state, 'ready');
  return video;
}
