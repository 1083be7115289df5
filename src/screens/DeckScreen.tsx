import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DeckProgress } from '../components/deck/DeckProgress';
import { DeckStack } from '../components/deck/DeckStack';
import { FeedList } from '../components/feed/FeedList';
import { NearMeChip } from '../components/feed/NearMeChip';
import { LargeTitleHeader, Screen, SegmentedControl } from '../components/ui';
import { useDailyDeck } from '../hooks/useDailyDeck';
import { useNow } from '../hooks/useNow';
import { useProfile } from '../hooks/useProfile';
import type { TabScreenProps } from '../navigation/types';
import { spacing } from '../theme';
import { formatGreeting } from '../utils/formatGreeting';

const SEGMENTS = [
  { value: 'deck', label: 'Deck' },
  { value: 'feed', label: 'Feed' },
] as const;

/** The segment is a route parameter, so that a notification can select it. */
export function DeckScreen({ navigation, route }: TabScreenProps<'Deck'>): ReactElement {
  const { segment = 'deck' } = route.params ?? {};
  const { data: profile } = useProfile();
  const deck = useDailyDeck();
  const now = useNow();
  const isFeed = segment === 'feed';

  return (
    <Screen>
      <LargeTitleHeader
        overline={formatGreeting(profile?.displayName, now)}
        title={isFeed ? 'Your feed' : 'Today’s deck'}
        accessory={isFeed ? <NearMeChip /> : <DeckProgress {...deck.query.data} />}
      >
        <SegmentedControl
          label="View"
          segments={SEGMENTS}
          value={segment}
          style={styles.segments}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      </LargeTitleHeader>
      {isFeed ? (
        <FeedList />
      ) : (
        <DeckStack deck={deck} onOpenFeed={() => navigation.setParams({ segment: 'feed' })} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginBottom: spacing.sm },
});
