import { finished } from 'node:stream/promises';
import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';
import { deleteSessionByToken, findSessionByAccessToken } from '../../src/auth/session-repository.ts';
import type { Queryable } from '../../src/database/pool.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { readBearerToken } from '../../src/http/credentials.ts';

const CHUNK_PATH_PATTERN = /^\/video-cv\/([^/]+)\/chunk$/;

export const faultsSchema = z.strictObject({
  /** Requests whose path starts with this prefix get 500 until it is set to null. "/" fails them all. */
  serverErrorPath: z.string().startsWith('/').nullish(),
  /** The access token of the next request gets 401 from then on; a refreshed token works. */
  shouldRejectAccessToken: z.boolean().optional(),
  /** The session of the next request ends, so its refresh is rejected too. */
  shouldExpireSession: z.boolean().optional(),
  /** The connection drops once, on the chunk that would pass 50% of a video CV. */
  shouldDropUpload: z.boolean().optional(),
});

export type Faults = z.infer<typeof faultsSchema>;
export type FaultsByUserId = Map<string, Faults>;

async function isChunkPastMidpoint(database: Queryable, request: Request): Promise<boolean> {
  const videoCvId = request.path.match(CHUNK_PATH_PATTERN)?.[1];
  if (!videoCvId) return false;

  const { rows } = await database.query<{ sizeBytes: number }>(
    'SELECT size_bytes::int AS "sizeBytes" FROM video_cvs WHERE id::text = $1',
    [videoCvId],
  );
  const endOffset = Number(request.get('Upload-Offset')) + Number(request.get('Content-Length'));
  return rows.some(({ sizeBytes }) => endOffset > sizeBytes / 2);
}

function sendProblem(response: Response, status: number, code: string, detail: string): void {
  response
    .status(status)
    .type('application/problem+json')
    .json({ title: 'Injected fault', status, code, detail });
}

/** Sends headers first, because HTTP clients silently repeat a request whose response never started. */
async function dropConnection(request: Request, response: Response): Promise<void> {
  await finished(request.resume());
  response.writeHead(502, { 'Content-Length': 1 }).flushHeaders();
  request.socket.end();
}

export function createFaultMiddleware(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  faultsByUserId: FaultsByUserId,
): RequestHandler {
  const rejectedTokens = new Set<string>();

  return async (request, response, next) => {
    const accessToken = readBearerToken(request);
    if (!accessToken || faultsByUserId.size === 0) return next();
    // A failed look-up recurs in the production app, which answers it with the right status.
    const session = await findSessionByAccessToken(database, accessToken, clock.getNow()).catch(
      () => undefined,
    );
    const faults = session && faultsByUserId.get(session.userId);
    if (!faults) return next();

    if (faults.shouldExpireSession) {
      faults.shouldExpireSession = false;
      await deleteSessionByToken(database, accessToken);
    }
    if (faults.shouldRejectAccessToken) {
      faults.shouldRejectAccessToken = false;
      rejectedTokens.add(accessToken);
    }
    if (rejectedTokens.has(accessToken)) {
      return sendProblem(response, 401, 'invalid_token', 'shouldRejectAccessToken was set');
    }
    if (faults.serverErrorPath && request.path.startsWith(faults.serverErrorPath)) {
      return sendProblem(response, 500, 'internal_error', `serverErrorPath is ${faults.serverErrorPath}`);
    }
    if (faults.shouldDropUpload && (await isChunkPastMidpoint(database, request))) {
      faults.shouldDropUpload = false;
      return dropConnection(request, response);
    }
    next();
  };
}
