import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ContentScrollView, MenuGroup, MenuRow, SectionHeading } from '../ui';

interface RecentSearchListProps {
  queries: string[];
  onSelect: (query: string) => void;
  onClear: () => void;
}

export function RecentSearchList({ queries, onSelect, onClear }: RecentSearchListProps): ReactElement {
  return (
    <ContentScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
      <SectionHeading title="Recent searches" action={{ label: 'Clear', onPress: onClear }} />
      <MenuGroup>
        {queries.map((query) => (
          <MenuRow
            key={query}
            label={query}
            icon="time-outline"
            tone="neutral"
            onPress={() => onSelect(query)}
          />
        ))}
      </MenuGroup>
    </ContentScrollView>
  );
}

const styles = StyleSheet.create({
  // The heading's 44-point action supplies the space around it.
  content: { gap: 0, paddingTop: 0 },
});
