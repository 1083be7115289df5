import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useCardLayout } from '../../hooks/useCardLayout';
import { useFontScale } from '../../hooks/useFontScale';
import { sizes, spacing } from '../../theme';
import { CARD_DEPTH_OFFSET } from './SwipeCard';

const REGULAR_BUTTON_SIZE = 64;
// A scrolling stack is tall enough for a card's longest text.
const CARD_PADDING_HEIGHT = 140;
const CARD_TEXT_HEIGHT = 170;

interface CardStackLayoutProps {
  renderButtons: (buttonSize: number) => ReactNode;
}

/** Gives the cards all the space above the buttons. With enlarged text in a short window, the cards scroll. */
export function CardStackLayout({
  renderButtons,
  children,
}: PropsWithChildren<CardStackLayoutProps>): ReactElement {
  const fontScale = useFontScale();
  const layout = useCardLayout();
  const isCompact = layout !== 'regular';
  const buttonSize = isCompact ? sizes.control : REGULAR_BUTTON_SIZE;
  const cards = <View style={styles.cards}>{children}</View>;

  return (
    <>
      {layout === 'scrolling' ? (
        <ScrollView
          testID="card-stack-scroll-view"
          contentContainerStyle={{
            flexGrow: 1,
            minHeight: CARD_PADDING_HEIGHT + CARD_TEXT_HEIGHT * fontScale,
          }}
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
