import { z } from 'zod';
import type { ApiRequest, Schemas } from '../api/types.ts';
import type { Queryable } from '../database/pool.ts';
import { buildPage, decodeCursor, PAGE_SIZE } from '../http/pagination.ts';
import { listQueryAbbreviations } from './abbreviations.ts';
import { createCategorySlug } from './insight-records.ts';
import { findMatchingInsights, insightKeysetSchema } from './search-repository.ts';
import { splitSearchWords } from './search-words.ts';

const ITEM_TYPES_BY_SEGMENT = { interviews: 'interview', blog: 'blog', news: 'news' } as const;
const cursorSchema = z.object({ isTitleMatch: z.boolean(), after: insightKeysetSchema });

/** Lists title matches, then the other matches; each group is newest first. */
export async function searchInsights(
  database: Queryable,
  { q = '', segment, category, cursor }: ApiRequest<'listInsights'>['query'],
): Promise<Schemas['InsightPage']> {
  const words = splitSearchWords(q);
  if (q && words.length === 0) return { items: [], nextCursor: null };

  const filters = {
    words,
    abbreviations: listQueryAbbreviations(q),
    itemType: segment && ITEM_TYPES_BY_SEGMENT[segment],
    category: category && createCategorySlug(category),
  };
  const start = decodeCursor(cursor, cursorSchema) ?? { isTitleMatch: true };
  const startItems = await findMatchingInsights(database, { ...filters, ...start }, PAGE_SIZE + 1);
  const remainingCount = PAGE_SIZE + 1 - startItems.length;
  const nextGroupItems =
    start.isTitleMatch && remainingCount > 0
      ? await findMatchingInsights(database, { ...filters, isTitleMatch: false }, remainingCount)
      : [];

  return buildPage([...startItems, ...nextGroupItems], (lastItem) => ({
    isTitleMatch: start.isTitleMatch && startItems.includes(lastItem),
    after: [lastItem.item.publishedAt, lastItem.itemType, lastItem.itemId],
  }));
}
