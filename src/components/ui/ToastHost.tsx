import { resolveValue, useToaster } from '@backpackapp-io/react-native-toast';
import type { ReactElement } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import { dismissToast, getToastAction } from '../../services/toast';
import { radii, sizes, spacing } from '../../theme';
import { FontScaleLimit } from './FontScaleLimit';
import { Text } from './Text';
import { TextLink } from './TextLink';

// Clears both the tab bar and BottomActionBar.
const BOTTOM_OFFSET = 88;

/** Renders the toast from `showToast`. Mount it once, after the navigator. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const currentToast = useToaster().toasts.find(({ visible }) => visible);

  if (!currentToast) {
    return null;
  }

  const action = getToastAction(currentToast.id);
  const bottom = insets.bottom + BOTTOM_OFFSET;

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.container, { bottom }]}>
      <FontScaleLimit>
        <Animated.View
          key={currentToast.id}
          entering={FadeInDown.duration(180)}
          role="status"
          style={styles.toast}
        >
          <Text color="inverseText" style={styles.message}>
            {resolveValue(currentToast.message, currentToast)}
          </Text>
          {action && (
            <TextLink
              label={action.label}
              color="inverseAccent"
              style={styles.action}
              onPress={() => {
                dismissToast();
                action.onPress();
              }}
            />
          )}
        </Animated.View>
      </FontScaleLimit>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    // The border separates the toast from a screen that is dark in both colour schemes.
    borderWidth: 1,
    borderColor: colors.onMediaTint,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.raised,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { justifyContent: 'flex-end' },
}));
