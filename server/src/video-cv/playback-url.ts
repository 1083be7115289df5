import { createHmac } from 'node:crypto';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { areSecretsEqual } from '../http/credentials.ts';
import { ForbiddenError } from '../http/errors.ts';

export type PlaybackUrlDependencies = Pick<Dependencies, 'clock' | 'publicUrl' | 'signingSecret'>;

const querySchema = z.object({ expires: z.string().regex(/^\d+$/), signature: z.string() });

function computeSignature(signingSecret: string, videoCvId: string, expires: string): string {
  return createHmac('sha256', signingSecret).update(`video-cv:${videoCvId}:${expires}`).digest('base64url');
}

export function createPlaybackUrl(
  { clock, publicUrl, signingSecret }: PlaybackUrlDependencies,
  videoCvId: string,
  lifetimeMs: number,
): string {
  const expires = String(Math.floor((clock.getNow().getTime() + lifetimeMs) / 1000));
  const signature = computeSignature(signingSecret, videoCvId, expires);
  return `${publicUrl}/media/video-cv/${videoCvId}?${new URLSearchParams({ expires, signature })}`;
}

export function verifyPlaybackUrl(
  { clock, signingSecret }: PlaybackUrlDependencies,
  videoCvId: string,
  rawQuery: unknown,
): void {
  const query = querySchema.safeParse(rawQuery).data;
  if (
    !query ||
    !areSecretsEqual(query.signature, computeSignature(signingSecret, videoCvId, query.expires))
  ) {
    throw new ForbiddenError('invalid_signature', 'signature does not match id and expires');
  }
  if (Number(query.expires) * 1000 <= clock.getNow().getTime()) {
    throw new ForbiddenError(
      'url_expired',
      `expires is ${query.expires}, which has passed; request a new URL`,
    );
  }
}
