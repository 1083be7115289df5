import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ContentScrollView, EmptyState, ErrorState, TextLink } from '../ui';

const ERROR_TITLE = 'We couldn’t load this page';

interface PageErrorStateProps {
  onRetry: () => void;
  onOpenInBrowser: () => void;
}

/** Covers the browser view, which stays mounted to keep its history and cookies. */
export function PageErrorState(props: PageErrorStateProps): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();

  return (
    <ContentScrollView style={[StyleSheet.absoluteFill, styles.overlay]}>
      {isOnline ? <SiteErrorState {...props} /> : <ErrorState isOffline onRetry={props.onRetry} />}
    </ContentScrollView>
  );
}

function SiteErrorState({ onRetry, onOpenInBrowser }: PageErrorStateProps): ReactElement {
  useAnnouncement(ERROR_TITLE);

  return (
    <EmptyState
      icon="globe"
      secondaryIcon="alert"
      tone="danger"
      title={ERROR_TITLE}
      message="Give it another try. Some employers’ sites only work in your browser."
      action={{ label: 'Retry', onPress: onRetry }}
    >
      <TextLink label="Try it in your browser" icon="open-outline" onPress={() => onOpenInBrowser()} />
    </EmptyState>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { backgroundColor: colors.background },
}));
