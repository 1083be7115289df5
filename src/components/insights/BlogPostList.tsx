import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useInsightList } from '../../hooks/useInsightList';
import { useListBlogCategoriesQuery } from '../../store/api/insightEndpoints';
import { spacing } from '../../theme';
import { formatBlogCategory } from '../../utils/insightFormatting';
import { Chip, ChipGroup, FontScaleLimit } from '../ui';
import { InsightList } from './InsightList';
import { InsightRowSkeleton } from './InsightRowSkeleton';

/** Category chips above the posts of the chosen category. */
export function BlogPostList(): ReactElement {
  const [selectedCategory, setSelectedCategory] = useState<string>();
  const categoriesQuery = useListBlogCategoriesQuery();
  const postsQuery = useInsightList({ segment: 'blog', category: selectedCategory });

  return (
    <>
      <View style={styles.chips}>
        <FontScaleLimit>
          <ChipGroup label="Blog categories" role="radiogroup" layout="scroll">
            {[undefined, ...(categoriesQuery.data ?? [])].map((category) => (
              <Chip
                key={category ?? ''}
                role="radio"
                label={category === undefined ? 'All posts' : formatBlogCategory(category)}
                isSelected={category === selectedCategory}
                onPress={() => setSelectedCategory(category)}
              />
            ))}
          </ChipGroup>
        </FontScaleLimit>
      </View>
      <InsightList
        query={{
          ...postsQuery,
          refetch: () => Promise.all([postsQuery.refetch(), categoriesQuery.refetch()]),
        }}
        contentName="posts"
        emptyIcon="create"
        skeleton={<InsightRowSkeleton coverPosition="end" />}
        scrollResetKey={selectedCategory}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingBottom: spacing.xs },
});
