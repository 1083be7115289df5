import type { Schemas } from '../api/types.ts';
import type { Queryable } from '../database/pool.ts';
import { NotFoundError } from '../http/errors.ts';
import type { VideoReference } from './video-storage.ts';

export type FailureReason = NonNullable<Schemas['VideoCv']['failureReason']>;

export interface VideoCv extends Omit<Schemas['VideoCv'], 'failureReason' | 'playbackUrl'> {
  userId: string;
  failureReason: FailureReason | null;
  storageKeys: string[];
  processingAttemptCount: number;
}

export interface StoredChunk {
  offset: number;
  sizeBytes: number;
  storageKey: string;
}

export interface ProcessedFile {
  storageKey: string;
  durationSec: number;
}

const VIDEO_COLUMNS_SQL = `
  id, user_id AS "userId", state, failure_reason AS "failureReason", size_bytes AS "sizeBytes",
  uploaded_bytes AS "uploadedBytes", duration_sec AS "durationSec", storage_keys AS "storageKeys",
  processing_attempt_count AS "processingAttemptCount", created_at AS "createdAt"`;

export async function insertVideoCv(
  database: Queryable,
  userId: string,
  { sizeBytes, durationSec }: Schemas['VideoCvInput'],
  now: Date,
): Promise<string> {
  const { rows } = await database.query<{ id: string }>(
    `INSERT INTO video_cvs (user_id, state, size_bytes, duration_sec, created_at, updated_at)
     VALUES ($1, 'uploading', $2, $3, $4, $4)
     RETURNING id`,
    [userId, sizeBytes, durationSec, now],
  );
  return rows[0].id;
}

export async function findVideoCv(
  database: Queryable,
  { id, userId }: VideoReference,
): Promise<VideoCv | undefined> {
  const { rows } = await database.query<VideoCv>(
    `SELECT ${VIDEO_COLUMNS_SQL} FROM video_cvs WHERE id = $1 AND user_id = $2`,
    [id, userId],
  );
  return rows[0];
}

export async function getVideoCv(database: Queryable, reference: VideoReference): Promise<VideoCv> {
  const video = await findVideoCv(database, reference);
  if (!video)
    throw new NotFoundError('video_cv_not_found', `The user has no video CV with id ${reference.id}`);
  return video;
}

/** Newest first. */
export async function listVideoCvs(database: Queryable, userId: string): Promise<VideoCv[]> {
  const { rows } = await database.query<VideoCv>(
    `SELECT ${VIDEO_COLUMNS_SQL} FROM video_cvs WHERE user_id = $1 ORDER BY sequence_number DESC`,
    [userId],
  );
  return rows;
}

export async function lockIdleVideoCvs(
  database: Queryable,
  states: VideoCv['state'][],
  idleSince: Date,
): Promise<VideoReference[]> {
  const { rows } = await database.query<VideoReference>(
    `SELECT id, user_id AS "userId"
     FROM video_cvs
     WHERE state <> 'ready' AND state = ANY($1) AND updated_at <= $2
     FOR UPDATE SKIP LOCKED`,
    [states, idleSince],
  );
  return rows;
}

export async function findPlayableStorageKey(database: Queryable, id: string): Promise<string | undefined> {
  const { rows } = await database.query<{ storageKey: string }>(
    `SELECT storage_keys[1] AS "storageKey"
     FROM video_cvs
     JOIN users ON users.id = video_cvs.user_id
     WHERE video_cvs.id = $1 AND state = 'ready' AND users.deleted_at IS NULL`,
    [id],
  );
  return rows.at(0)?.storageKey;
}

/** Returns undefined unless the chunk starts at `uploaded_bytes`, so one of several concurrent writers succeeds. */
export async function appendChunk(
  database: Queryable,
  id: string,
  chunk: StoredChunk,
  now: Date,
): Promise<VideoCv | undefined> {
  const { rows } = await database.query<VideoCv>(
    `UPDATE video_cvs
     SET uploaded_bytes = uploaded_bytes + $3, storage_keys = array_append(storage_keys, $4), updated_at = $5
     WHERE id = $1 AND state = 'uploading' AND uploaded_bytes = $2
     RETURNING ${VIDEO_COLUMNS_SQL}`,
    [id, chunk.offset, chunk.sizeBytes, chunk.storageKey, now],
  );
  return rows[0];
}

export async function markProcessing(database: Queryable, id: string, now: Date): Promise<void> {
  await database.query(`UPDATE video_cvs SET state = 'processing', updated_at = $2 WHERE id = $1`, [id, now]);
}

export async function startProcessingAttempt(
  database: Queryable,
  id: string,
  now: Date,
): Promise<VideoCv | undefined> {
  const { rows } = await database.query<VideoCv>(
    `UPDATE video_cvs
     SET processing_attempt_count = processing_attempt_count + 1, updated_at = $2
     WHERE id = $1 AND state = 'processing'
     RETURNING ${VIDEO_COLUMNS_SQL}`,
    [id, now],
  );
  return rows[0];
}

export async function markReady(
  database: Queryable,
  id: string,
  { storageKey, durationSec }: ProcessedFile,
  now: Date,
): Promise<void> {
  await database.query(
    `UPDATE video_cvs SET state = 'ready', storage_keys = ARRAY[$2], duration_sec = $3, updated_at = $4 WHERE id = $1`,
    [id, storageKey, durationSec, now],
  );
}

export async function markFailed(
  database: Queryable,
  id: string,
  failureReason: FailureReason,
  now: Date,
): Promise<void> {
  await database.query(
    `UPDATE video_cvs
     SET state = 'failed', failure_reason = $2, storage_keys = '{}', updated_at = $3
     WHERE id = $1 AND state = 'processing'`,
    [id, failureReason, now],
  );
}

export async function deleteVideoCvRow(database: Queryable, { id, userId }: VideoReference): Promise<void> {
  await database.query('DELETE FROM video_cvs WHERE id = $1 AND user_id = $2', [id, userId]);
}
