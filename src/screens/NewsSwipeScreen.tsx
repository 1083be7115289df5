import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardStack } from '../components/deck/CardStack';
import { CardStackSkeleton } from '../components/deck/CardStackSkeleton';
import { ContentCard } from '../components/deck/ContentCard';
import { NewsSwipeEndState } from '../components/insights/NewsSwipeEndState';
import { QueryView } from '../components/query';
import { BackHeader, getAlternatingGradients, Screen } from '../components/ui';
import { useNewsSwipe } from '../hooks/useNewsSwipe';
import { useOpenContentItem } from '../hooks/useOpenContentItem';
import type { RootScreenProps } from '../navigation/types';

export function NewsSwipeScreen({ navigation, route }: RootScreenProps<'NewsSwipe'>): ReactElement {
  const q = route.params?.q;
  const { newsQuery, stack } = useNewsSwipe(q);
  const openContentItem = useOpenContentItem();
  const gradientsByItem = getAlternatingGradients(newsQuery.data ?? []);

  return (
    <Screen hasBottomInset>
      <View style={styles.content}>
        <BackHeader
          variant="close"
          title={q === undefined ? 'Headlines' : `Headlines for “${q}”`}
          onBack={navigation.goBack}
        />
        <QueryView
          query={newsQuery}
          contentName="headlines"
          skeleton={<CardStackSkeleton label="Loading headlines" />}
        >
          {() => (
            <CardStack
              {...stack}
              renderCard={(article) => (
                <ContentCard content={article} gradient={gradientsByItem.get(article)} />
              )}
              endState={
                <NewsSwipeEndState
                  query={newsQuery}
                  swipes={stack.swipes}
                  onUndo={stack.onUndo}
                  onClose={navigation.goBack}
                />
              }
              onOpen={(article) => openContentItem(article, { gradient: gradientsByItem.get(article) })}
            />
          )}
        </QueryView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Swiped cards stay mounted beyond the screen's edges.
  content: { flex: 1, overflow: 'hidden' },
});
