import request from 'supertest';
import { START_TIME } from '../support/clock.ts';
import { AUTHORIZATION_QUERY, EMAIL } from '../support/hosted-flow.ts';
import { app } from '../support/server.ts';
import type { Operation, Schema } from './operations.ts';

/** The value of every ID in a sample request. It is also the ID of a topic. */
export const SAMPLE_ID = 'finance';

const SAMPLES_BY_FIELD_NAME: Record<string, string> = {
  ...AUTHORIZATION_QUERY,
  email: EMAIL,
  cursor: '',
  timeZone: 'Europe/London',
  country: 'GB',
  currency: 'GBP',
  passwordHash: `$2b$10$${'a'.repeat(53)}`,
};

interface RequestOptions {
  headers?: Record<string, string>;
  uuid?: string;
  /** Replaces one field of the otherwise valid request. */
  override?: { path: string[]; value: unknown };
}

function buildSample(schema: Schema, path: string[], options: RequestOptions): unknown {
  const { override, uuid = '00000000-0000-4000-8000-000000000000' } = options;
  const fieldName = path.at(-1) ?? '';
  if (override && path.join() === override.path.join()) return override.value;
  if (schema.properties) {
    const entries = Object.entries(schema.properties);
    return Object.fromEntries(
      entries.map(([name, child]) => [name, buildSample(child, [...path, name], options)]),
    );
  }
  if (schema.items) return [buildSample(schema.items, [...path, '0'], options)];
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'boolean') return true;
  if (schema.type !== 'string') return schema.minimum;
  if (schema.format === 'uuid') return uuid;
  if (schema.format === 'date-time') return START_TIME;
  if (schema.format === 'date') return '2027-03-01';
  if (fieldName.endsWith('Url')) return 'https://example.com/';
  return SAMPLES_BY_FIELD_NAME[fieldName] ?? SAMPLE_ID.padEnd(schema.minLength ?? 0, 'a');
}

function formatParameter(value: unknown) {
  return (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();
}

function encodeForm(fields: object) {
  const entries = Object.entries(fields).map(([name, value]) => [name, formatParameter(value)]);
  return new URLSearchParams(entries).toString();
}

export function sendSampleRequest(operation: Operation, options: RequestOptions = {}) {
  const input = buildSample(operation.inputSchema, [], options) as Record<string, Record<string, unknown>>;
  const path = operation.path.replace(/{(\w+)}/g, (_match, name) =>
    encodeURIComponent(formatParameter(input.path[name])),
  );
  const test = request(app)[operation.method](`${path}?${encodeForm(input.query)}`);
  test.set(options.headers ?? {});
  if (!operation.contentType) return test;

  const isForm = operation.contentType === 'application/x-www-form-urlencoded';
  return test
    .set({ 'Content-Type': operation.contentType, 'Upload-Offset': '0' })
    .send(isForm ? encodeForm(input.body ?? {}) : JSON.stringify(input.body));
}
