import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { FontScaleLimit, IconButton, Text, TextLink } from '../ui';

interface OnboardingHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
  onSignOut: () => void;
}

export function OnboardingHeader({
  stepIndex,
  stepCount,
  onBack,
  onSignOut,
}: OnboardingHeaderProps): ReactElement {
  const styles = useStyles();
  const position = `${stepIndex + 1} of ${stepCount}`;

  return (
    <FontScaleLimit>
      <View style={styles.header}>
        {stepIndex === 0 ? (
          <TextLink label="Sign out" size="small" style={styles.signOut} onPress={() => onSignOut()} />
        ) : (
          <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        )}
        <View accessible role="progressbar" aria-label={`Step ${position}`} style={styles.progress}>
          {Array.from({ length: stepCount }, (_, index) => (
            <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
          ))}
          <Text variant="caption" color="textSecondary" style={styles.position}>
            {position}
          </Text>
        </View>
      </View>
    </FontScaleLimit>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.gutter,
    paddingTop: spacing.xs,
  },
  signOut: { paddingHorizontal: spacing.md },
  progress: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  segment: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: colors.divider },
  reachedSegment: { backgroundColor: colors.accent },
  position: { marginLeft: spacing.xs },
}));
