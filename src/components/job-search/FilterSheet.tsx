import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JobFilters } from '../../hooks/useJobSearch';
import { sizes, spacing } from '../../theme';
import { SUGGESTIONS_BOTTOM_OFFSET } from '../locations/LocationSuggestionList';
import { BottomSheet, Button, ButtonRow } from '../ui';
import { AllFilters } from './AllFilters';
import { ChoiceFilter } from './ChoiceFilter';
import { type ChoiceFilterName, FILTER_TITLES } from './jobFilters';
import { LocationFilter } from './LocationFilter';

export type FilterSheetScope = ChoiceFilterName | 'location' | 'all';

interface FilterSheetProps {
  isVisible: boolean;
  scope: FilterSheetScope;
  /** The filters as edited in the sheet, before they are applied. */
  draft: JobFilters;
  onDraftChange: (draft: JobFilters) => void;
  onApply: (filters: JobFilters) => void;
  onClose: () => void;
}

/** A sheet for one filter applies a choice at once; the sheet for all filters waits for "Show jobs". */
export function FilterSheet({
  scope,
  draft,
  onDraftChange,
  onApply,
  ...sheetProps
}: FilterSheetProps): ReactElement {
  function applyFilters(filters: JobFilters): void {
    onApply({ ...filters, location: filters.location?.trim() || undefined });
  }

  const applyButton = <Button label="Show jobs" onPress={() => applyFilters(draft)} />;

  if (scope === 'all') {
    const actions = (
      <ButtonRow>
        <Button label="Reset" variant="neutral" onPress={() => onDraftChange({})} />
        {applyButton}
      </ButtonRow>
    );
    return (
      <BottomSheet {...sheetProps} title="Filters" actions={actions}>
        <AllFilters filters={draft} onChange={onDraftChange} />
      </BottomSheet>
    );
  }

  if (scope === 'location') {
    return (
      <BottomSheet {...sheetProps} title={FILTER_TITLES.location}>
        <View style={styles.location}>
          <LocationFilter
            label="City, region or country"
            value={draft.location}
            onChangeText={(location) => onDraftChange({ ...draft, location })}
            onSelect={(location) => applyFilters({ ...draft, location })}
          />
        </View>
        {/* In the fixed action bar, the button would cover the suggestions while the keyboard is open. */}
        {applyButton}
      </BottomSheet>
    );
  }

  return (
    <BottomSheet {...sheetProps} title={FILTER_TITLES[scope]}>
      <ChoiceFilter
        name={scope}
        layout={scope === 'topic' ? 'chips' : 'cards'}
        filters={draft}
        onChange={applyFilters}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Space is reserved for the suggestions, so that the field does not move while the user types.
  location: { minHeight: spacing.xl + sizes.control + SUGGESTIONS_BOTTOM_OFFSET },
});
