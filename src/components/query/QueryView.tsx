import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { hasQueryFailed, type QueryState } from '../../hooks/queryState';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isNotFoundError } from '../../services/api/apiError';
import { spacing } from '../../theme';
import { ContentScrollView, ErrorState, FontScaleLimit } from '../ui';
import { QueryNotice } from './QueryNotice';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Completes "We couldn’t load …", such as "this job" or "your deck". */
  contentName: string;
  /** Replaces the default text of the offline notice. */
  offlineMessage?: string;
  skeleton: ReactNode;
  /** Replaces the content after a 404. */
  notFoundState?: ReactNode;
  /** False when `children` positions its own `QueryNotice`, such as below a cover image. */
  hasNotice?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's first load, failure, offline and content states. */
export function QueryView<Data>({
  query,
  contentName,
  offlineMessage,
  skeleton,
  notFoundState,
  hasNotice = true,
  children,
}: QueryViewProps<Data>): ReactNode {
  const isOnline = useIsOnline();

  if (notFoundState && isNotFoundError(query.error)) return notFoundState;

  if (query.data === undefined) {
    if (!hasQueryFailed(query)) return skeleton;
    const title = isOnline ? `We couldn’t load ${contentName}` : undefined;
    return (
      <ContentScrollView testID="error-scroll-view">
        <ErrorState title={title} isOffline={!isOnline} onRetry={() => query.refetch()} />
      </ContentScrollView>
    );
  }

  return (
    <>
      {hasNotice && (
        <FontScaleLimit>
          <QueryNotice
            query={query}
            contentName={contentName}
            offlineMessage={offlineMessage}
            style={styles.notice}
          />
        </FontScaleLimit>
      )}
      {children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
