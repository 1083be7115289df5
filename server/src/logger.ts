import { pino, type DestinationStream, type Logger } from 'pino';

// pino's own serializer copies every property, and a PostgreSQL error's `detail` contains row values.
export function serialiseError(error: Error & { code?: string }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: serialiseError } }, destination);
}
