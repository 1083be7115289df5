import { useEffect, useState, type ReactElement } from 'react';
import { Image, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PushMessage } from '../src/services/pushService';
import { darkColors, radii, spacing, themes } from '../src/theme';
import type { FakePushService } from './FakePushService';

const DISPLAY_DURATION_MS = 10_000;

/** Draws an arriving message as the system's notification banner would. */
export function PushBanner({ pushService }: { pushService: FakePushService }): ReactElement | null {
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<PushMessage | null>(null);

  useEffect(() => pushService.onReceive(setMessage), [pushService]);
  useEffect(() => {
    const timer = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  return (
    <Pressable
      testID="push-banner"
      role="button"
      style={[styles.banner, { top: insets.top + spacing.sm }]}
      onPress={() => {
        setMessage(null);
        pushService.tapMessage(message);
      }}
    >
      <Image source={require('../assets/icon.png')} style={styles.icon} />
      <View style={styles.content}>
        <Text style={[styles.text, styles.title]}>{message.title}</Text>
        <Text style={styles.text}>{message.body}</Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: darkColors.surfaceSubtle,
    boxShadow: themes.dark.shadows.raised,
  },
  icon: { width: 38, height: 38, borderRadius: radii.badge },
  content: { flex: 1 },
  text: { color: darkColors.textPrimary, fontSize: 15, lineHeight: 20 },
  title: { fontWeight: '600' },
});
