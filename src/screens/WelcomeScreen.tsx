import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Screen, Text } from '../components/ui';
import { WelcomeHero } from '../components/welcome/WelcomeHero';
import { WelcomeMessage } from '../components/welcome/WelcomeMessage';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { useHasSessionExpired } from '../hooks/useSession';
import { useSignIn } from '../hooks/useSignIn';
import { spacing } from '../theme';

export function WelcomeScreen(): ReactElement {
  const { signIn, pendingPrompt, errorMessage } = useSignIn();
  const hasSessionExpired = useHasSessionExpired();
  const isCompact = useIsCompactLayout();

  return (
    <Screen hasTopInset={false} hasBottomInset>
      <StatusBar style="light" />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <WelcomeHero />
        <View style={styles.introduction}>
          <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
            Your career starts with twenty cards a day
          </Text>
          <WelcomeMessage errorMessage={errorMessage} hasSessionExpired={hasSessionExpired} />
        </View>
        <View style={styles.actions}>
          <Button
            label="Create account"
            variant={hasSessionExpired ? 'secondary' : 'primary'}
            isSubmitting={pendingPrompt === 'create'}
            disabled={pendingPrompt === 'login'}
            onPress={() => signIn('create')}
          />
          <Button
            label="Sign in"
            variant={hasSessionExpired ? 'primary' : 'secondary'}
            isSubmitting={pendingPrompt === 'login'}
            disabled={pendingPrompt === 'create'}
            onPress={() => signIn('login')}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xxl, paddingBottom: spacing.lg },
  introduction: { gap: spacing.sm, paddingHorizontal: spacing.xxl },
  actions: { gap: spacing.md, paddingHorizontal: spacing.xxl },
});
