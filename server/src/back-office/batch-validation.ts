import type { Queryable } from '../database/pool.ts';
import { createFieldError, type BadRequestError } from '../http/errors.ts';
import { listTopics } from '../topics/repository.ts';
import { assertKnownTopicIds } from '../topics/validation.ts';

export function createItemError(index: number, fieldName: string, problem: string): BadRequestError {
  return createFieldError(`body/items/${index}/${fieldName}`, problem);
}

export function assertUniqueValues<FieldName extends string>(
  items: Record<FieldName, string>[],
  fieldName: FieldName,
): void {
  const indexesByValue = new Map<string, number>();
  for (const [index, item] of items.entries()) {
    const firstIndex = indexesByValue.get(item[fieldName]);
    if (firstIndex !== undefined) throw createItemError(index, fieldName, `duplicates item ${firstIndex}`);
    indexesByValue.set(item[fieldName], index);
  }
}

export async function assertKnownTopics(database: Queryable, items: { topics: string[] }[]): Promise<void> {
  const knownTopics = await listTopics(database);
  for (const [index, item] of items.entries()) {
    assertKnownTopicIds(item.topics, knownTopics, `body/items/${index}/topics`);
  }
}
