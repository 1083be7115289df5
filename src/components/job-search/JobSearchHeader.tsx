import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { JobFilters } from '../../hooks/useJobSearch';
import { API_LIMITS } from '../../services/api/limits.generated';
import { spacing } from '../../theme';
import { FontScaleLimit, IconButton, LargeTitleHeader, SearchField, TextLink } from '../ui';
import { FilterChips } from './FilterChips';
import { FilterSheet, type FilterSheetScope } from './FilterSheet';
import { getActiveFilterNames } from './jobFilters';

interface JobSearchHeaderProps {
  text: string;
  filters: JobFilters;
  onTextChange: (text: string) => void;
  onFiltersChange: (filters: JobFilters) => void;
  onFocus: () => void;
  onSubmit: () => void;
  /** When given, Cancel replaces the filter button. */
  onCancel?: () => void;
}

/** The Jobs tab's title, search field, filter button and filter chips, with the sheet that they open. */
export function JobSearchHeader({
  text,
  filters,
  onTextChange,
  onFiltersChange,
  onFocus,
  onSubmit,
  onCancel,
}: JobSearchHeaderProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [sheetScope, setSheetScope] = useState<FilterSheetScope>('all');
  const [draft, setDraft] = useState(filters);
  const activeFilterCount = getActiveFilterNames(filters).length;

  function openSheet(scope: FilterSheetScope): void {
    Keyboard.dismiss();
    setSheetScope(scope);
    setDraft(filters);
    setIsSheetVisible(true);
  }

  function applyFilters(newFilters: JobFilters): void {
    // The sheet shows the choice while it fades out.
    setDraft(newFilters);
    setIsSheetVisible(false);
    onFiltersChange(newFilters);
  }

  return (
    <View style={styles.header}>
      <LargeTitleHeader title="Jobs">
        <View style={styles.searchRow}>
          <SearchField
            label="Search jobs"
            placeholder="Title, company or skill"
            maxLength={API_LIMITS.JobSearch.q.maxLength}
            value={text}
            style={styles.searchField}
            onChangeText={onTextChange}
            onFocus={onFocus}
            onSubmitEditing={onSubmit}
          />
          {onCancel ? (
            <TextLink label="Cancel" onPress={onCancel} />
          ) : (
            <IconButton
              icon="options-outline"
              label={activeFilterCount === 0 ? 'All filters' : `All filters, ${activeFilterCount} active`}
              variant={activeFilterCount === 0 ? 'field' : 'fieldActive'}
              onPress={() => openSheet('all')}
            />
          )}
        </View>
      </LargeTitleHeader>
      <FontScaleLimit>
        <FilterChips filters={filters} onChange={onFiltersChange} onOpenSheet={openSheet} />
      </FontScaleLimit>
      <FilterSheet
        isVisible={isSheetVisible}
        scope={sheetScope}
        draft={draft}
        onDraftChange={setDraft}
        onApply={applyFilters}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  searchField: { flex: 1 },
});
