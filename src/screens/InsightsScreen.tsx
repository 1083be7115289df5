import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BlogPostList } from '../components/insights/BlogPostList';
import { InsightSearchResults } from '../components/insights/InsightSearchResults';
import { InterviewList } from '../components/insights/InterviewList';
import { NewsList } from '../components/insights/NewsList';
import { LargeTitleHeader, Screen, SearchField, type Segment, SegmentedControl } from '../components/ui';
import { type SearchSegment, useInsightSearch } from '../hooks/useInsightSearch';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { API_LIMITS } from '../services/api/limits.generated';
import { spacing } from '../theme';

const BROWSE_SEGMENTS: Segment<SearchSegment>[] = [
  { value: 'interviews', label: 'Interviews' },
  { value: 'blog', label: 'Blog' },
  { value: 'news', label: 'News' },
];
const SEARCH_SEGMENTS: Segment<SearchSegment>[] = [{ value: 'all', label: 'All' }, ...BROWSE_SEGMENTS];

export function InsightsScreen(): ReactElement {
  const { text, setText, q, segment, setSegment } = useInsightSearch();
  const isCompact = useIsCompactLayout();

  return (
    <Screen>
      <LargeTitleHeader title="Insights">
        <SearchField
          label="Search insights"
          placeholder={isCompact ? 'Search insights' : 'Search interviews, blog and news'}
          maxLength={API_LIMITS.JobSearch.q.maxLength}
          value={text}
          onChangeText={setText}
        />
        <SegmentedControl
          label="Insight types"
          segments={q === undefined ? BROWSE_SEGMENTS : SEARCH_SEGMENTS}
          value={segment}
          style={styles.segments}
          onChange={setSegment}
        />
      </LargeTitleHeader>
      {q === undefined ? (
        <>
          {segment === 'interviews' && <InterviewList />}
          {segment === 'blog' && <BlogPostList />}
          {segment === 'news' && <NewsList />}
        </>
      ) : (
        <InsightSearchResults
          q={q}
          segment={segment}
          onSearchAll={() => setSegment('all')}
          onClear={() => setText('')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginBottom: spacing.sm },
});
