import { z } from 'zod';
import { isStorableText } from '../text/storable-text.ts';
import { BadRequestError } from './errors.ts';
import { timestampSchema } from './date-schemas.ts';

export const PAGE_SIZE = 20;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The keyset of a list that is ordered by a timestamp, then a UUID. */
export const timestampCursorSchema = z.tuple([timestampSchema, z.guid()]);
export type TimestampCursor = z.infer<typeof timestampCursorSchema>;

export function encodeCursor(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export function decodeCursor<Value>(cursor: string | undefined, schema: z.ZodType<Value>): Value | undefined {
  if (cursor === undefined) return undefined;
  try {
    const json = Buffer.from(cursor, 'base64url').toString();
    // Dropping an unstorable string makes the schema reject the cursor.
    return schema.parse(
      JSON.parse(json, (_key, value) =>
        typeof value === 'string' && !isStorableText(value) ? undefined : value,
      ),
    );
  } catch {
    throw new BadRequestError('invalid_cursor', 'cursor must be a nextCursor value from this endpoint');
  }
}

/** `rows` come from a query with `LIMIT PAGE_SIZE + 1`; the extra row shows that another page exists. */
export function buildPage<Row>(rows: Row[], getCursorValue: (lastRow: Row) => unknown): Page<Row> {
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextCursor: rows.length > PAGE_SIZE ? encodeCursor(getCursorValue(rows[PAGE_SIZE - 1])) : null,
  };
}
