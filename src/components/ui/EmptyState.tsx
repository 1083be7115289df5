import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button, type Action } from './Button';
import { Illustration, type IllustrationProps } from './Illustration';
import { OptionalArtwork } from './OptionalArtwork';
import { Text } from './Text';

interface EmptyStateProps extends IllustrationProps {
  title: string;
  message: string;
  action?: Action & { isSubmitting?: boolean };
}

/** Centres itself in the available space. Render it in a list or a scroll view, so that enlarged text can scroll. */
export function EmptyState({
  title,
  message,
  action,
  children,
  ...illustrationProps
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  return (
    <View style={styles.container}>
      <OptionalArtwork>
        <Illustration {...illustrationProps} />
      </OptionalArtwork>
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.action} onPress={() => action.onPress()} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.md,
  },
  text: { gap: spacing.sm, width: '100%', maxWidth: 310 },
  action: { minWidth: 160 },
});
