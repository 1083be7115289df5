import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { darkColors, radii, sizes, spacing } from '../../src/theme';
import type { DevServices } from '../FakePushService';
import { PANEL_ACTIONS } from './panelActions';

/** A strip in its own row below the app, which expands to the controls of the stand-ins. */
export function DeveloperPanel({ services }: { services: DevServices }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [statusText, setStatusText] = useState(`API: ${services.apiUrl}`);

  return (
    <SafeAreaView edges={['bottom']} style={styles.panel}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        style={styles.strip}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Text style={styles.caption}>{isExpanded ? 'Hide developer tools' : 'Developer tools'}</Text>
      </Pressable>
      {isExpanded && (
        <View style={styles.actions}>
          {PANEL_ACTIONS.map(({ label, runAction }) => (
            <Pressable
              key={label}
              role="button"
              style={({ pressed }) => [styles.action, pressed && styles.pressedAction]}
              onPress={() =>
                runAction(services).then(setStatusText, (error: Error) => setStatusText(error.message))
              }
            >
              <Text style={styles.actionLabel}>{label}</Text>
            </Pressable>
          ))}
          <Text role="status" style={[styles.caption, styles.status]}>
            {statusText}
          </Text>
        </View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: darkColors.mediaBackground },
  strip: { paddingVertical: spacing.xs },
  caption: { color: darkColors.textSecondary, fontSize: 12, lineHeight: 16, textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, padding: spacing.sm },
  action: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.badge,
    backgroundColor: darkColors.surfaceSubtle,
  },
  pressedAction: { backgroundColor: darkColors.surfaceRaised },
  actionLabel: { color: darkColors.textPrimary, fontSize: 13, textAlign: 'center' },
  status: { width: '100%', marginTop: spacing.xs },
});
