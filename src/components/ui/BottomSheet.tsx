import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles } from '../../context/ThemeContext';
import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '../../theme';
import { BottomActionBar } from './BottomActionBar';
import { IconButton } from './IconButton';
import { ModalOverlay } from './ModalOverlay';
import { Text } from './Text';

const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;
const MODAL_FADE_DURATION_MS = 400;
const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Buttons that stay below the scrolling content. */
  actions?: ReactNode;
  children?: ReactNode;
  onClose: () => void;
}

/** iOS cannot present a modal while another is closing, so a flow with several steps swaps one sheet's content. */
export function BottomSheet({ isVisible, ...panelProps }: BottomSheetProps): ReactElement {
  return (
    <ModalOverlay
      position="bottom"
      label={panelProps.title}
      isVisible={isVisible}
      onClose={panelProps.onClose}
    >
      <SheetPanel {...panelProps} />
    </ModalOverlay>
  );
}

function SheetPanel({
  title,
  actions,
  children,
  onClose,
}: Omit<BottomSheetProps, 'isVisible'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, SLIDE_TIMING));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .withTestId('bottom-sheet-drag')
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
        // The sheet returns only if onClose leaves it open beyond the modal's fade.
        offsetY.set(withDelay(MODAL_FADE_DURATION_MS, withTiming(0, SLIDE_TIMING)));
      } else {
        offsetY.set(withTiming(0, SLIDE_TIMING));
      }
    });

  return (
    <Animated.View style={[styles.sheet, { marginTop: insets.top + spacing.xxl }, slideStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <Text role="heading" variant="heading" maxFontScale={COMPACT_MAX_FONT_SCALE} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" color="textSecondary" onPress={() => onClose()} />
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.xl + (actions ? 0 : insets.bottom) },
        ]}
      >
        {children}
      </ScrollView>
      {actions && <BottomActionBar>{actions}</BottomActionBar>}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.divider,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
}));
