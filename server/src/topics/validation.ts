import type { Schemas } from '../api/types.ts';
import { createFieldError } from '../http/errors.ts';

export function assertKnownTopicIds(
  topicIds: string[],
  knownTopics: Schemas['Topic'][],
  fieldPath: string,
): void {
  const unknownTopicId = topicIds.find((topicId) => !knownTopics.some((topic) => topic.id === topicId));
  if (unknownTopicId) throw createFieldError(fieldPath, `contains unknown topic "${unknownTopicId}"`);
}
