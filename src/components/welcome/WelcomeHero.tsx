import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { FontScaleLimit, GradientBackdrop, Icon, Text } from '../ui';
import { WELCOME_CARDS_SIZE, WelcomeCards } from './WelcomeCards';

const CORNER_RADIUS = 32;

/** The brand and an illustration that is scaled to the height left over by the rest of the screen. */
export function WelcomeHero(): ReactElement {
  const insets = useSafeAreaInsets();
  const [scale, setScale] = useState<number>();

  function updateScale({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(layout.width / WELCOME_CARDS_SIZE.width, layout.height / WELCOME_CARDS_SIZE.height));
  }

  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.md }]}>
      <GradientBackdrop gradient="blue" focusY={0.6} />
      <View style={styles.brand}>
        <Icon name="school" size={28} color="highlight" />
        <Text variant="heading" color="onMedia" maxFontScale={1}>
          GradDeck
        </Text>
      </View>
      <View style={styles.illustration} onLayout={updateScale}>
        {scale !== undefined && (
          <View style={[styles.cards, { transform: [{ scale }] }]}>
            <ThemeScope colorScheme="light">
              <FontScaleLimit maximum={1}>
                <WelcomeCards />
              </FontScaleLimit>
            </ThemeScope>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    paddingBottom: spacing.md,
    borderBottomLeftRadius: CORNER_RADIUS,
    borderBottomRightRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xxl },
  illustration: { flexGrow: 1, minHeight: 120, alignItems: 'center', justifyContent: 'center' },
  cards: { position: 'absolute' },
});
