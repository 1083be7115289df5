import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { FontScaleLimit } from './FontScaleLimit';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ModalOverlay } from './ModalOverlay';
import { OptionalArtwork } from './OptionalArtwork';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  icon?: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** While `true`, the dialog cannot be cancelled. */
  isSubmitting?: boolean;
  /** The reason that `onConfirm` failed. A toast would be hidden behind the dialog. */
  errorMessage?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isSubmitting = false,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();

  function requestCancel(): void {
    if (!isSubmitting) {
      onCancel();
    }
  }

  return (
    <ModalOverlay position="center" label={title} isVisible={isVisible} onClose={requestCancel}>
      <View style={styles.dialog}>
        <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {icon && (
            <OptionalArtwork>
              <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} size={48} />
            </OptionalArtwork>
          )}
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </ScrollView>
        <FontScaleLimit>
          <View style={styles.actions}>
            {errorMessage !== undefined && <FieldError message={errorMessage} />}
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isSubmitting={isSubmitting}
              onPress={() => onConfirm()}
            />
            <Button label={cancelLabel} variant="neutral" disabled={isSubmitting} onPress={requestCancel} />
          </View>
        </FontScaleLimit>
      </View>
    </ModalOverlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    overflow: 'hidden',
    maxHeight: '85%',
    marginHorizontal: spacing.xxl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xxl, paddingBottom: 0 },
  actions: { gap: spacing.sm, padding: spacing.xxl, paddingTop: spacing.xl },
}));
