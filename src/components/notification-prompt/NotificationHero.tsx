import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemeScope } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { FontScaleLimit, GradientBackdrop } from '../ui';
import { NotificationPreview } from './NotificationPreview';

/** An illustration that takes the height left over by the rest of the screen. */
export function NotificationHero({ isCompact }: { isCompact: boolean }): ReactElement {
  return (
    <View aria-hidden style={styles.hero}>
      <GradientBackdrop gradient="blue" focusY={0.5} />
      <FontScaleLimit maximum={1}>
        <ThemeScope colorScheme="light">
          <NotificationPreview
            title="Profile unlocked"
            body="See which company it was"
            time="now"
            style={styles.tiltedLeft}
          />
          {!isCompact && (
            <NotificationPreview
              title="Your daily deck is ready"
              body="Jobs and advice, picked for you"
              time="9:00"
              style={styles.tiltedRight}
            />
          )}
        </ThemeScope>
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  tiltedLeft: { transform: [{ rotate: '-3deg' }] },
  tiltedRight: { transform: [{ rotate: '2deg' }] },
});
