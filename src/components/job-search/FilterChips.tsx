import type { ReactElement } from 'react';

import type { JobFilters } from '../../hooks/useJobSearch';
import { useTopics } from '../../hooks/useTopics';
import { Chip, ChipGroup } from '../ui';
import type { FilterSheetScope } from './FilterSheet';
import { FILTER_NAMES, FILTER_TITLES, formatFilterValue, getActiveFilterNames } from './jobFilters';

interface FilterChipsProps {
  filters: JobFilters;
  onChange: (filters: JobFilters) => void;
  onOpenSheet: (scope: FilterSheetScope) => void;
}

/** The active filters, each removable, and then the others. */
export function FilterChips({ filters, onChange, onOpenSheet }: FilterChipsProps): ReactElement {
  const { data: topics = [] } = useTopics();
  const activeNames = getActiveFilterNames(filters);
  const inactiveNames = FILTER_NAMES.filter((name) => !activeNames.includes(name));

  return (
    // A new key scrolls the row back to its start, where a new filter appears.
    <ChipGroup key={activeNames.join()} label="Job filters" layout="scroll">
      {activeNames.map((name) => (
        <Chip
          key={name}
          label={formatFilterValue(name, filters, topics)}
          accessory="remove"
          onPress={() => onChange({ ...filters, [name]: undefined })}
        />
      ))}
      {inactiveNames.map((name) =>
        name === 'visaSponsorship' ? (
          <Chip
            key={name}
            label={FILTER_TITLES[name]}
            onPress={() => onChange({ ...filters, [name]: true })}
          />
        ) : (
          <Chip
            key={name}
            label={FILTER_TITLES[name]}
            accessory="dropdown"
            onPress={() => onOpenSheet(name)}
          />
        ),
      )}
    </ChipGroup>
  );
}
