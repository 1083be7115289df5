import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

export interface Schema {
  type?: string;
  format?: string;
  pattern?: string;
  enum?: unknown[];
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  maxItems?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
}

interface OperationObject {
  operationId: string;
  security?: object[];
  parameters?: { name: string; in: string; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

const document = parse(readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'));

function resolveReference(_key: string, value: { $ref?: string } | null) {
  if (!value?.$ref) return value;
  const [section, name] = value.$ref.split('/').slice(-2);
  return document.components[section][name];
}

function buildOperation(path: string, method: string, definition: OperationObject) {
  const { operationId, security = document.security, parameters = [], requestBody } = definition;
  const [contentType, content] = Object.entries(requestBody?.content ?? {}).at(0) ?? [];
  const buildParameterSchema = (location: string): Schema => ({
    type: 'object',
    properties: Object.fromEntries(
      parameters.filter((parameter) => parameter.in === location).map(({ name, schema }) => [name, schema]),
    ),
  });
  const inputSchema: Schema = {
    properties: {
      path: buildParameterSchema('path'),
      query: buildParameterSchema('query'),
      ...(content && { body: content.schema }),
    },
  };
  const securityScheme = Object.keys(security[0] ?? {}).at(0);
  return {
    operationId,
    path,
    method: method as 'get' | 'put' | 'post' | 'delete',
    securityScheme,
    contentType,
    inputSchema,
  };
}

const paths: Record<string, Record<string, OperationObject>> = JSON.parse(
  JSON.stringify(document.paths, resolveReference),
);

export const OPERATIONS = Object.entries(paths).flatMap(([path, definitions]) =>
  Object.entries(definitions).map(([method, definition]) => buildOperation(path, method, definition)),
);

export type Operation = (typeof OPERATIONS)[number];

/** Lists every field below `schema`, with its path. An array contributes its first item. */
export function listFields(schema: Schema, parentPath: string[] = []): { path: string[]; schema: Schema }[] {
  const children = schema.items ? { 0: schema.items } : (schema.properties ?? {});
  return Object.entries(children).flatMap(([name, child]) => {
    const path = [...parentPath, name];
    return [{ path, schema: child }, ...listFields(child, path)];
  });
}
