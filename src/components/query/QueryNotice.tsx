import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { hasQueryFailed, type QueryState } from '../../hooks/queryState';
import { useIsOnline } from '../../hooks/useIsOnline';
import { OfflineNotice, RetryBanner } from '../ui';

interface QueryNoticeProps {
  query: QueryState<unknown>;
  /** Completes "We couldn’t refresh …", such as "jobs" or "your deck". */
  contentName: string;
  offlineMessage?: string;
  style?: StyleProp<ViewStyle>;
}

/** Explains why retained content may be out of date: the device is offline, or the last request failed. */
export function QueryNotice({
  query,
  contentName,
  offlineMessage,
  style,
}: QueryNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();

  if (!isOnline) return <OfflineNotice message={offlineMessage} style={style} />;
  if (!hasQueryFailed(query)) return null;
  return (
    <RetryBanner
      message={`We couldn’t refresh ${contentName}`}
      style={style}
      onRetry={() => query.refetch()}
    />
  );
}
