import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '../ui';

interface SavedJobFiltersProps {
  totalCount: number;
  closingSoonCount: number;
  isClosingSoon: boolean;
  onChange: (isClosingSoon: boolean) => void;
}

export function SavedJobFilters({
  totalCount,
  closingSoonCount,
  isClosingSoon,
  onChange,
}: SavedJobFiltersProps): ReactElement {
  return (
    <ChipGroup label="Filter saved jobs" role="radiogroup">
      <Chip
        role="radio"
        label={`All · ${totalCount}`}
        isSelected={!isClosingSoon}
        onPress={() => onChange(false)}
      />
      <Chip
        role="radio"
        label={`Closing soon · ${closingSoonCount}`}
        icon="time-outline"
        isSelected={isClosingSoon}
        onPress={() => onChange(true)}
      />
    </ChipGroup>
  );
}
