import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { getActiveFilterNames } from '../components/job-search/jobFilters';
import { JobSearchHeader } from '../components/job-search/JobSearchHeader';
import { NoMatchesState } from '../components/job-search/NoMatchesState';
import { RecentSearchList } from '../components/job-search/RecentSearchList';
import { SearchResultsHeader } from '../components/job-search/SearchResultsHeader';
import { SpellingSuggestion } from '../components/job-search/SpellingSuggestion';
import { JobList } from '../components/jobs/JobList';
import { Screen } from '../components/ui';
import { type JobFilters, useJobSearch } from '../hooks/useJobSearch';
import { useRecentSearches } from '../hooks/useRecentSearches';

export function JobsScreen(): ReactElement {
  const { text, setText, filters, setFilters, search, jobsQuery, isReplacingResults, suggestion } =
    useJobSearch();
  const recentSearches = useRecentSearches(jobsQuery.data?.length ? search.q : undefined);
  const [isEditing, setIsEditing] = useState(false);
  const isHistoryVisible = isEditing && text === '' && recentSearches.queries.length > 0;

  function stopEditing(): void {
    Keyboard.dismiss();
    setIsEditing(false);
  }

  function submitQuery(query: string): void {
    setText(query);
    recentSearches.addQuery(query);
    stopEditing();
  }

  function applyFilters(newFilters: JobFilters): void {
    setFilters(newFilters);
    stopEditing();
  }

  return (
    <Screen>
      <JobSearchHeader
        text={text}
        filters={filters}
        onTextChange={setText}
        onFiltersChange={applyFilters}
        onFocus={() => setIsEditing(true)}
        onSubmit={() => submitQuery(text)}
        onCancel={isHistoryVisible ? stopEditing : undefined}
      />
      {isHistoryVisible ? (
        <RecentSearchList
          queries={recentSearches.queries}
          onSelect={submitQuery}
          onClear={recentSearches.clearQueries}
        />
      ) : (
        <JobList
          testID="job-list"
          offlineMessage="You're offline"
          query={jobsQuery}
          scrollResetKey={JSON.stringify(search)}
          header={
            suggestion && !isReplacingResults ? (
              <SpellingSuggestion suggestion={suggestion} onSelect={submitQuery} />
            ) : (
              <SearchResultsHeader
                search={search}
                isEmpty={jobsQuery.data?.length === 0}
                isSearching={isReplacingResults}
              />
            )
          }
          emptyState={
            <NoMatchesState
              hasFilters={getActiveFilterNames(filters).length > 0}
              onClearFilters={() => applyFilters({})}
            />
          }
        />
      )}
    </Screen>
  );
}
