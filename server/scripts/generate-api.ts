// Writes the types and input limits of openapi.yaml into each directory named on the command line.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import generateTypes, { astToString } from 'openapi-typescript';
import { parse } from 'yaml';

interface ObjectSchema {
  properties?: Record<string, object>;
}

const HEADER = '// Generated from openapi.yaml by `npm run generate:api`. Do not edit.\n';
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'minItems', 'maxItems'];

function mapNonEmptyValues<Value>(record: Record<string, Value>, mapValue: (value: Value) => object): object {
  const entries = Object.entries(record).map(([name, value]) => [name, mapValue(value)] as const);
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

function pickLimits(propertySchema: object): object {
  return Object.fromEntries(
    Object.entries(propertySchema).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)),
  );
}

const documentUrl = new URL('../openapi.yaml', import.meta.url);
const schemas: Record<string, ObjectSchema> = parse(await readFile(documentUrl, 'utf8')).components.schemas;
const limits = mapNonEmptyValues(schemas, ({ properties = {} }) => mapNonEmptyValues(properties, pickLimits));
const typesSource = astToString(await generateTypes(documentUrl));
const limitsSource = `export const API_LIMITS = ${JSON.stringify(limits, null, 2)} as const;\n`;

for (const outputDirectory of process.argv.slice(2)) {
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(join(outputDirectory, 'schema.generated.ts'), HEADER + typesSource);
  await writeFile(join(outputDirectory, 'limits.generated.ts'), HEADER + limitsSource);
}
