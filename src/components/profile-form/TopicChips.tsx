import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { hasQueryFailed } from '../../hooks/queryState';
import { useTopics } from '../../hooks/useTopics';
import { radii, spacing } from '../../theme';
import { Chip, ChipGroup, getTopicIcon, RetryBanner, Skeleton, SkeletonGroup } from '../ui';

const SKELETON_WIDTHS = [
  180, 102, 96, 116, 110, 80, 186, 90, 122, 120, 72, 158, 116, 118, 96, 132, 84, 128, 110, 154,
];

interface TopicChipsProps {
  selectedIds: string[];
  /** Disables the chips that are not selected. */
  isAtLimit: boolean;
  onChange: (selectedIds: string[]) => void;
}

export function TopicChips({ selectedIds, isAtLimit, onChange }: TopicChipsProps): ReactElement {
  const topicsQuery = useTopics();
  const topics = topicsQuery.data;

  if (!topics && hasQueryFailed(topicsQuery)) {
    return <RetryBanner message="We couldn’t load the topics" onRetry={topicsQuery.refetch} />;
  }

  if (!topics) {
    return (
      <SkeletonGroup label="Loading topics" style={styles.skeletons}>
        {SKELETON_WIDTHS.map((width, index) => (
          <Skeleton key={index} width={width} height={36} radius={radii.full} />
        ))}
      </SkeletonGroup>
    );
  }

  return (
    <ChipGroup label="Topics">
      {topics.map(({ id, name }) => {
        const isSelected = selectedIds.includes(id);
        return (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            icon={getTopicIcon(id)}
            isSelected={isSelected}
            disabled={isAtLimit && !isSelected}
            onPress={() =>
              onChange(
                isSelected ? selectedIds.filter((selectedId) => selectedId !== id) : [...selectedIds, id],
              )
            }
          />
        );
      })}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  skeletons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingVertical: spacing.xs },
});
