import type { Request } from 'express';

/** `request.ip` is undefined after the client disconnects. */
export function getIpAddress(request: Pick<Request, 'ip'>): string {
  return request.ip ?? 'disconnected';
}
