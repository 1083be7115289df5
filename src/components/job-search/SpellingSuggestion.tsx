import type { ReactElement } from 'react';

import { Button } from '../ui';

interface SpellingSuggestionProps {
  suggestion: string;
  onSelect: (suggestion: string) => void;
}

/** Goes at the top of the list, where the keyboard does not cover it. */
export function SpellingSuggestion({ suggestion, onSelect }: SpellingSuggestionProps): ReactElement {
  return (
    <Button
      variant="secondary"
      size="small"
      icon="search"
      label={`Did you mean “${suggestion}”?`}
      onPress={() => onSelect(suggestion)}
    />
  );
}
