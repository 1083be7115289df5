import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { spacing } from '../../theme';
import { FormScrollView, Text } from '../ui';

interface OnboardingStepProps {
  title: string;
  /** Omit it when the first field begins with its own line of text. It is hidden on small phones. */
  subtitle?: string;
  bottomOffset?: number;
}

export function OnboardingStep({
  title,
  subtitle,
  bottomOffset,
  children,
}: PropsWithChildren<OnboardingStepProps>): ReactElement {
  const isCompact = useIsCompactLayout();
  useAnnouncement(title);

  return (
    <FormScrollView bottomOffset={bottomOffset} contentContainerStyle={styles.content}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {subtitle !== undefined && !isCompact && <Text color="textSecondary">{subtitle}</Text>}
      <View style={[styles.fields, subtitle !== undefined && styles.separatedFields]}>{children}</View>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  fields: { gap: spacing.xl },
  separatedFields: { marginTop: spacing.md },
});
