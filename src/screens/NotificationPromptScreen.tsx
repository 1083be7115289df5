import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NotificationHero } from '../components/notification-prompt/NotificationHero';
import { InfoRow } from '../components/profile/InfoRow';
import { Button, ContentScrollView, Screen, Text, TextLink } from '../components/ui';
import { useServices } from '../context/ServicesContext';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { notificationPromptAnswered } from '../store/cache/profileSlice';
import { useAppDispatch } from '../store/hooks';
import { spacing } from '../theme';

export function NotificationPromptScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { pushService } = useServices();
  const isCompact = useIsCompactLayout();
  const [isRequesting, setIsRequesting] = useState(false);
  const closePrompt = (): void => void dispatch(notificationPromptAnswered());

  function requestPermission(): void {
    setIsRequesting(true);
    void pushService.requestPermission().finally(closePrompt);
  }

  return (
    <Screen
      actions={
        <>
          <Button label="Continue" isSubmitting={isRequesting} onPress={requestPermission} />
          <TextLink label="Not now" disabled={isRequesting} style={styles.skipLink} onPress={closePrompt} />
        </>
      }
    >
      <ContentScrollView contentContainerStyle={styles.content}>
        <NotificationHero isCompact={isCompact} />
        <View>
          <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
            Be the first to know
          </Text>
          <Text color="textSecondary" style={styles.subtitle}>
            Allow notifications, then choose the ones you want in Settings.
          </Text>
          <InfoRow
            icon="lock-open"
            tone="success"
            label="Unlock alerts"
            description="When a company unlocks your profile"
          />
          <InfoRow icon="albums" label="Your daily deck" description="New cards every morning at 9:00" />
          <InfoRow
            icon="time"
            tone="warning"
            label="Deadline reminders"
            description="Before a job you saved closes"
          />
        </View>
      </ContentScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingBottom: spacing.sm },
  subtitle: { marginTop: spacing.xs, marginBottom: spacing.xs },
  skipLink: { justifyContent: 'center' },
});
