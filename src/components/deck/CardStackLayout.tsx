import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsCardCompact } from '../../hooks/useIsCardCompact';
import { sizes, spacing } from '../../theme';
import { CARD_DEPTH_OFFSET } from './SwipeCard';

const REGULAR_BUTTON_SIZE = 64;
// Both heights are at the default text size, and grow with it.
const MIN_WINDOW_HEIGHT = 540;
const MIN_STACK_HEIGHT = 240;

interface CardStackLayoutProps {
  renderButtons: (buttonSize: number) => ReactNode;
}

/** Gives the cards all the space above the buttons. With enlarged text in a short window, the cards scroll. */
export function CardStackLayout({
  renderButtons,
  children,
}: PropsWithChildren<CardStackLayoutProps>): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = useIsCardCompact();
  const buttonSize = isCompact ? sizes.control : REGULAR_BUTTON_SIZE;
  const cards = <View style={styles.cards}>{children}</View>;

  return (
    <>
      {height < MIN_WINDOW_HEIGHT * fontScale ? (
        <ScrollView
          testID="card-stack-scroll-view"
          contentContainerStyle={{ flexGrow: 1, minHeight: MIN_STACK_HEIGHT * fontScale }}
        >
          {cards}
        </ScrollView>
      ) : (
        cards
      )}
      <View style={{ height: buttonSize, marginVertical: isCompact ? spacing.sm : spacing.lg }}>
        {renderButtons(buttonSize)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: {
    flex: 1,
    zIndex: 1,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.xs,
    marginBottom: 2 * CARD_DEPTH_OFFSET,
  },
});
