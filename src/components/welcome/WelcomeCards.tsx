import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { Badge, CompanyLogo, CONTENT_TYPES, GradientBackdrop, Icon, Text } from '../ui';

export const WELCOME_CARDS_SIZE = { width: 372, height: 300 };

/** A fixed-size illustration of two deck cards. */
export function WelcomeCards(): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={WELCOME_CARDS_SIZE}>
      <View style={[styles.card, styles.interviewCard]}>
        <View style={styles.portraitFrame}>
          <GradientBackdrop gradient="orange" />
          <Image
            accessibilityLabel=""
            source={require('../../../assets/welcome-portrait.png')}
            style={styles.portrait}
          />
        </View>
        <View style={styles.interviewText}>
          <Badge {...CONTENT_TYPES.interview} />
          <Text variant="captionStrong">{'What I look for\nin a first hire'}</Text>
        </View>
      </View>
      <View style={[styles.card, styles.jobCard]}>
        <CompanyLogo name="Halden Capital" size={44} />
        <View>
          <Text variant="cardTitle">Graduate Data Analyst</Text>
          <Text variant="caption" color="textSecondary">
            Halden Capital
          </Text>
        </View>
        <Badge label="£38–42k a year" tone="success" />
      </View>
      <View style={[styles.card, styles.heart]}>
        <Icon name="heart" size={26} color="danger" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    position: 'absolute',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  interviewCard: { left: 24, top: 20, width: 172, padding: spacing.sm, transform: [{ rotate: '-8deg' }] },
  portraitFrame: { borderRadius: radii.card, overflow: 'hidden' },
  portrait: { width: '100%', aspectRatio: 1 },
  interviewText: { gap: spacing.sm, padding: spacing.sm },
  jobCard: {
    left: 180,
    top: 82,
    width: 168,
    gap: spacing.md,
    padding: spacing.lg,
    transform: [{ rotate: '7deg' }],
  },
  heart: {
    left: 300,
    top: 64,
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
}));
