import type { ReactElement } from 'react';
import { Banner, type BannerProps } from './Banner';

interface RetryBannerProps extends Pick<BannerProps, 'message' | 'style'> {
  onRetry: () => void;
}

/** Reports a failed request above retained content. */
export function RetryBanner({ onRetry, ...bannerProps }: RetryBannerProps): ReactElement {
  return <Banner tone="danger" action={{ label: 'Retry', onPress: onRetry }} {...bannerProps} />;
}
