import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactElement } from 'react';

interface RemoteImageProps extends Omit<ImageProps, 'source' | 'onError'> {
  url: string | null | undefined;
  /** Rendered when `url` is absent or fails to load. */
  fallback: ReactElement | null;
}

/** Decorative unless it is given an `accessibilityLabel`. */
export function RemoteImage({ url, fallback, ...imageProps }: RemoteImageProps): ReactElement | null {
  const [failedUrl, setFailedUrl] = useState<string>();

  if (!url || url === failedUrl) {
    return fallback;
  }

  return (
    <Image
      testID="remote-image"
      accessibilityLabel=""
      source={url}
      recyclingKey={url}
      transition={150}
      onError={() => setFailedUrl(url)}
      {...imageProps}
    />
  );
}
