import type { Queryable } from '../database/pool.ts';
import { BadRequestError } from '../http/errors.ts';
import { listTopics } from '../topics/repository.ts';

/** Names the item and its field in the same form as the OpenAPI validator. */
export function createItemError(index: number, fieldName: string, problem: string): BadRequestError {
  return new BadRequestError('invalid_request', `request/body/items/${index}/${fieldName} ${problem}`);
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
  const topicIds = new Set((await listTopics(database)).map((topic) => topic.id));
  for (const [index, item] of items.entries()) {
    const unknownTopicId = item.topics.find((topicId) => !topicIds.has(topicId));
    if (unknownTopicId) throw createItemError(index, 'topics', `contains unknown topic "${unknownTopicId}"`);
  }
}
