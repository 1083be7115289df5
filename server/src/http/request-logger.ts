import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serialiseError } from '../logger.ts';

/** Logs no header or query string: they contain tokens, e-mail addresses and search text. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    quietReqLogger: true,
    genReqId: (_request, response) => {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    customAttributeKeys: { reqId: 'requestId' },
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ method: request.method, path: request.originalUrl.split('?')[0] }),
      res: (response: Response) => ({ statusCode: response.statusCode }),
      err: serialiseError,
    },
  });
}
