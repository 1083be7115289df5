import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { createThemedStyles } from '../../context/ThemeContext';
import { MAX_FONT_SCALE } from '../../theme';
import { FontScaleLimit } from './FontScaleLimit';

interface ModalOverlayProps {
  /** The accessible name. */
  label: string;
  position: 'bottom' | 'center';
  isVisible: boolean;
  /** Called for a backdrop press, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
}

/** The native modal and backdrop that BottomSheet and ConfirmDialog share. */
export function ModalOverlay({
  label,
  position,
  isVisible,
  onClose,
  children,
}: PropsWithChildren<ModalOverlayProps>): ReactElement {
  const styles = useStyles();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={isVisible}
      onRequestClose={() => onClose()}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.overlay} onAccessibilityEscape={onClose}>
        <KeyboardAvoidingView behavior="padding" style={styles[position]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            testID="modal-backdrop"
            style={StyleSheet.absoluteFill}
            onPress={() => onClose()}
          />
          {/* A sheet opened from a fixed area does not inherit that area's limit. */}
          <FontScaleLimit maximum={MAX_FONT_SCALE}>{children}</FontScaleLimit>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { flex: 1, backgroundColor: colors.backdrop },
  bottom: { flex: 1, justifyContent: 'flex-end' },
  center: { flex: 1, justifyContent: 'center' },
}));
