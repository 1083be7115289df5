import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JobSearch } from '../../services/api/types';
import { sizes, spacing } from '../../theme';
import { JobAlertButton } from '../job-alerts/JobAlertButton';
import { Spinner, Text } from '../ui';
import { getActiveFilterNames } from './jobFilters';

interface SearchResultsHeaderProps {
  search: JobSearch;
  isEmpty: boolean;
  isSearching: boolean;
}

/** The order of the results and, once the search is narrower than every job, "Alert me". */
export function SearchResultsHeader({
  search,
  isEmpty,
  isSearching,
}: SearchResultsHeaderProps): ReactElement {
  const hasCriteria = search.q !== undefined || getActiveFilterNames(search).length > 0;
  const orderLabel = search.q === undefined ? 'Newest first' : 'Best match';

  return (
    <View style={styles.header}>
      <View style={styles.order}>
        <Text variant="caption" color="textSecondary">
          {isEmpty ? '0 jobs' : orderLabel}
        </Text>
        {isSearching && <Spinner label="Searching" />}
      </View>
      {hasCriteria && <JobAlertButton search={search} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
    // The touch target's height replaces the list's own spacing.
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  order: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
