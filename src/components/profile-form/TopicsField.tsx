import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { ProfileFieldProps } from '../../hooks/useProfileForm';
import { API_LIMITS } from '../../services/api/limits.generated';
import { spacing } from '../../theme';
import { FieldError, Text } from '../ui';
import { validateTopics } from './profileValidation';
import { TopicChips } from './TopicChips';

const MAX_TOPIC_COUNT = API_LIMITS.ProfileInput.topics.maxItems;

interface TopicsFieldProps extends ProfileFieldProps {
  /** Set to `false` when the form shows the message beside its submit button. */
  hasInlineError?: boolean;
}

export function TopicsField({ control, hasInlineError = true }: TopicsFieldProps): ReactElement {
  const { field, fieldState } = useController({
    control,
    name: 'topics',
    rules: { validate: validateTopics },
  });
  const topicCount = field.value.length;

  return (
    <View style={styles.field}>
      <Text color="textSecondary">
        Pick up to {MAX_TOPIC_COUNT} topics.{topicCount > 0 && ` ${topicCount} chosen.`}
      </Text>
      {hasInlineError && fieldState.error?.message && <FieldError message={fieldState.error.message} />}
      <TopicChips
        selectedIds={field.value}
        isAtLimit={topicCount >= MAX_TOPIC_COUNT}
        onChange={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
});
