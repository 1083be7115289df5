import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '../../theme';
import { Divider, Icon, IconButton, ProgressBar, Text } from '../ui';

/** Shows that loading has begun before the first progress event. */
const MIN_PROGRESS = 0.08;

interface BrowserHeaderProps {
  url: string;
  /** A fraction from 0 to 1; the bar is hidden at 1. */
  progress: number;
  canGoBack: boolean;
  onGoBack: () => void;
  onOpenInBrowser: () => void;
  onClose: () => void;
}

function getHostname(url: string): string {
  try {
    return new URL(url).hostname;
  } catch {
    // A job's applyUrl can have an invalid host or port.
    return url;
  }
}

export function BrowserHeader({
  url,
  progress,
  canGoBack,
  onGoBack,
  onOpenInBrowser,
  onClose,
}: BrowserHeaderProps): ReactElement {
  const styles = useStyles();
  const hostname = getHostname(url);
  const isSecure = /^https:/i.test(url);

  return (
    <View>
      <View style={styles.toolbar}>
        <IconButton icon="close" label="Close" onPress={() => onClose()} />
        <View style={styles.address}>
          <Icon
            name={isSecure ? 'lock-closed' : 'warning'}
            size={13}
            color={isSecure ? 'textSecondary' : 'warning'}
          />
          {/* The end of a host name identifies its owner, so a long one loses its start. */}
          <Text
            role="heading"
            aria-label={isSecure ? hostname : `${hostname}, not secure`}
            variant="captionStrong"
            numberOfLines={1}
            ellipsizeMode="head"
            maxFontScale={COMPACT_MAX_FONT_SCALE}
            style={styles.hostname}
          >
            {hostname}
          </Text>
        </View>
        <IconButton
          icon="arrow-back"
          label="Previous page"
          disabled={!canGoBack}
          onPress={() => onGoBack()}
        />
        <IconButton icon="open-outline" label="Open in browser" onPress={() => onOpenInBrowser()} />
      </View>
      <Divider />
      {progress < 1 && (
        <ProgressBar
          label="Loading the page"
          progress={Math.max(progress, MIN_PROGRESS)}
          height={3}
          isRounded={false}
          style={styles.progress}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  address: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceSubtle,
  },
  hostname: { flexShrink: 1 },
  progress: { position: 'absolute', right: 0, bottom: 0, left: 0 },
}));
