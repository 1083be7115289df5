import type { ValidateResult } from 'react-hook-form';
import { API_LIMITS } from '../../services/api/limits.generated';
import type { ProfileLocation } from '../../services/api/types';

const LIMITS = API_LIMITS.ProfileInput;

export const NO_TOPICS_MESSAGE = 'Pick at least one topic';

function validateLength(text: string, maxLength: number): ValidateResult {
  // The server counts code points, not UTF-16 units.
  return [...text.trim()].length <= maxLength || `Use ${maxLength} characters or fewer`;
}

export function validateDisplayName(displayName: string): ValidateResult {
  return displayName.trim() === ''
    ? 'Enter your name'
    : validateLength(displayName, LIMITS.displayName.maxLength);
}

export function validateUniversity(university: string): ValidateResult {
  return validateLength(university, LIMITS.university.maxLength);
}

export function validateGraduationYear(text: string): ValidateResult {
  const { minimum, maximum } = LIMITS.graduationYear;
  const year = Number(text);
  return (
    (Number.isInteger(year) && year >= minimum && year <= maximum) ||
    `Enter a year from ${minimum} to ${maximum}`
  );
}

export function hasEnoughTopics(topicIds: string[]): boolean {
  return topicIds.length >= LIMITS.topics.minItems;
}

export function validateTopics(topicIds: string[]): ValidateResult {
  return hasEnoughTopics(topicIds) || NO_TOPICS_MESSAGE;
}

export function validateLocation({ label }: ProfileLocation): ValidateResult {
  return label.trim() !== '' || 'Enter a city or country';
}
