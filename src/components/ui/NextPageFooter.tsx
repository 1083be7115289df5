import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { RetryBanner } from './RetryBanner';
import { Spinner } from './Spinner';

interface NextPageFooterProps {
  isLoading: boolean;
  hasError: boolean;
  onRetry: () => void;
}

export function NextPageFooter({ isLoading, hasError, onRetry }: NextPageFooterProps): ReactElement | null {
  if (isLoading) {
    return (
      <View style={styles.loading}>
        <Spinner label="Loading more" />
      </View>
    );
  }

  return hasError ? <RetryBanner message="We couldn’t load more" onRetry={onRetry} /> : null;
}

const styles = StyleSheet.create({
  loading: { padding: spacing.lg },
});
