import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DeckProgress } from '../components/deck/DeckProgress';
import { DeckStack } from '../components/deck/DeckStack';
import { FeedList } from '../components/feed/FeedList';
import { NearMeChip } from '../components/feed/NearMeChip';
import { LargeTitleHeader, Screen, type Segment, SegmentedControl } from '../components/ui';
import { useDailyDeck } from '../hooks/useDailyDeck';
import { useNow } from '../hooks/useNow';
import { useProfile } from '../hooks/useProfile';
import { spacing } from '../theme';
import { formatGreeting } from '../utils/formatGreeting';

type DeckSegment = 'deck' | 'feed';

const SEGMENTS: Segment<DeckSegment>[] = [
  { value: 'deck', label: 'Deck' },
  { value: 'feed', label: 'Feed' },
];

export function DeckScreen(): ReactElement {
  const [segment, setSegment] = useState<DeckSegment>('deck');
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
          onChange={setSegment}
        />
      </LargeTitleHeader>
      {isFeed ? <FeedList /> : <DeckStack deck={deck} onOpenFeed={() => setSegment('feed')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginBottom: spacing.sm },
});
